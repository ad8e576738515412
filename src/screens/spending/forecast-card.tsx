import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrencyCode } from '@/domain/currency';
import { findHighestMonth, type Forecast } from '@/domain/spending/forecast';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { SharedChargeNotice } from '@/widgets/billing-event-row/shared-charge-notice';

import { ForecastBar } from './forecast-bar';

interface ForecastCardProps {
  /** Undefined when nothing is charged in `currency` in the next 12 months. */
  forecast: Forecast | undefined;
  currency: CurrencyCode;
}

export function ForecastCard({ forecast, currency }: ForecastCardProps): ReactElement {
  const { t } = useTranslation('spending');
  const { formatMoney, formatMonth, formatMonthYear } = useFormatters();
  const title = (
    <AppText role="heading" weight="semibold" className="shrink">
      {t('forecast.title')}
    </AppText>
  );

  if (!forecast) {
    return (
      <Card className="gap-1">
        {title}
        <AppText variant="caption" tone="muted">
          {t('forecast.empty')}
        </AppText>
      </Card>
    );
  }

  const highestMonth = findHighestMonth(forecast);
  const { monthStart, totalMinor } = highestMonth;
  const amount = formatMoney(totalMinor, currency);

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        {title}
        <AppText
          variant="caption"
          tone="muted"
          aria-label={t('forecast.highestLabel', { month: formatMonthYear(monthStart), amount })}
          className="shrink"
        >
          {t('forecast.highest', { month: formatMonth(monthStart, 'short'), amount })}
        </AppText>
      </View>
      <View className="-mx-[3px] flex-row">
        {forecast.months.map((month) => (
          <ForecastBar
            key={month.monthStart}
            month={month}
            highestMonth={highestMonth}
            currency={currency}
          />
        ))}
      </View>
      {forecast.hasSharedCharge && <SharedChargeNotice />}
    </Card>
  );
}
