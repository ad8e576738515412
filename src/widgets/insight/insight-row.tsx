import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameCycle } from '@/domain/billing-cycle';
import type { InsightItem, InsightKind } from '@/domain/spending/insights';
import type { PriceTerms } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { RecordLinkRow } from '@/widgets/record-link-row';
import { useBilledPriceText } from '@/widgets/use-billed-price-text';

interface InsightRowProps {
  kind: InsightKind;
  item: InsightItem;
}

export function InsightRow({ kind, item }: InsightRowProps): ReactElement {
  const { subscription, previousPrice, yearlyMinor } = item;
  const { t } = useTranslation('spending');
  const { formatAmount } = useFormatters();
  const { getCycleLabel } = useLabels();
  const billedPrice = useBilledPriceText(subscription);

  function describeRise(previous: PriceTerms): string {
    const hasSameCycle = isSameCycle(previous.cycle, subscription.cycle);
    const describePrice = ({ priceMinor, currency, cycle }: PriceTerms): string => {
      const amount = formatAmount(priceMinor, currency);
      return hasSameCycle
        ? amount
        : t('insights.priceWithCycle', { amount, cycle: getCycleLabel(cycle) });
    };
    return t('insights.priceChange', {
      previousPrice: describePrice(previous),
      price: describePrice(subscription),
    });
  }

  const { currency, shareCount } = subscription;

  return (
    <RecordLinkRow
      subscription={subscription}
      subtitle={previousPrice ? describeRise(previousPrice) : billedPrice}
      price={{ priceMinor: yearlyMinor, currency }}
      caption={t(`insights.${kind}.${shareCount > 1 ? 'sharePerYear' : 'perYear'}`)}
    />
  );
}
