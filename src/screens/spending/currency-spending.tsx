import type { ReactElement } from 'react';

import type { CurrencyCode } from '@/domain/currency';
import type { IsoDate } from '@/domain/iso-date';
import { calculateCostBreakdown } from '@/domain/spending/cost-breakdown';
import { calculateInsight } from '@/domain/spending/insights';
import type { SpendingOverview } from '@/domain/spending/spending-overview';
import type { Subscription } from '@/domain/subscription';

import { BudgetCard } from './budget-card';
import { CategoryCard } from './category-card';
import { ForecastCard } from './forecast-card';
import { InsightSection } from './insight-section';
import { TopCostsSection } from './top-costs-section';

interface CurrencySpendingProps {
  currency: CurrencyCode;
  overview: SpendingOverview;
  subscriptions: readonly Subscription[];
  today: IsoDate;
}

/** The sections that show one currency at a time. */
export function CurrencySpending({
  currency,
  overview,
  subscriptions,
  today,
}: CurrencySpendingProps): ReactElement {
  const total = overview.totals.find((currencyTotal) => currencyTotal.currency === currency);
  const forecast = overview.forecasts.get(currency);
  const { categoryCosts, topCosts } = calculateCostBreakdown(subscriptions, currency);

  return (
    <>
      {total && <BudgetCard total={total} />}
      {(total ?? forecast) && <ForecastCard forecast={forecast} currency={currency} />}
      {total && <CategoryCard costs={categoryCosts} currency={currency} />}
      {total && <TopCostsSection costs={topCosts} />}
      <InsightSection insight={calculateInsight('priceRises', subscriptions, currency, today)} />
      <InsightSection insight={calculateInsight('savings', subscriptions, currency, today)} />
    </>
  );
}
