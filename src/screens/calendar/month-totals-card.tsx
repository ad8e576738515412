import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillingEvent } from '@/domain/calendar/billing-events';
import { calculateChargeTotals, hasSharedCharge } from '@/domain/calendar/charge-totals';
import type { IsoDate } from '@/domain/iso-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { GradientCard } from '@/shared/ui/gradient-card';
import { useData } from '@/stores/app-context';
import { SharedChargeNotice } from '@/widgets/billing-event-row/shared-charge-notice';

interface MonthTotalsCardProps {
  monthStart: IsoDate;
  events: readonly BillingEvent[];
}

export function MonthTotalsCard({ monthStart, events }: MonthTotalsCardProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatMonth } = useFormatters();
  const defaultCurrency = useData((state) => state.settings.defaultCurrency);
  const totals = calculateChargeTotals(events, defaultCurrency);

  return (
    <GradientCard accessible>
      <View className="-my-1 gap-1">
        <AppText variant="label">
          {t('monthTotal', { month: formatMonth(monthStart, 'long') })}
        </AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-5">
          {totals.map(({ currency, totalMinor }) => (
            <Amount
              key={currency}
              amountMinor={totalMinor}
              currency={currency}
              size="secondary"
              tone="accent"
            />
          ))}
          {totals.length === 0 && <AppText variant="headline">{t('noCharges')}</AppText>}
        </View>
        {hasSharedCharge(events) && <SharedChargeNotice />}
      </View>
    </GradientCard>
  );
}
