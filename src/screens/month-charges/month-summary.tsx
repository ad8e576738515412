import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import type { BillingEvent } from '@/domain/calendar/billing-events';
import { hasSharedCharge, sumCharges } from '@/domain/calendar/charge-totals';
import type { CurrencyCode } from '@/domain/currency';
import { addMonths, type IsoDate } from '@/domain/iso-date';
import { getForecastRange } from '@/domain/spending/forecast';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { GradientCard } from '@/shared/ui/gradient-card';
import { IconButton } from '@/shared/ui/icon-button';
import { SharedChargeNotice } from '@/widgets/billing-event-row/shared-charge-notice';

interface MonthSummaryProps {
  monthStart: IsoDate;
  onMonthChange: (monthStart: IsoDate) => void;
  charges: readonly BillingEvent[];
  currency: CurrencyCode;
  today: IsoDate;
}

export function MonthSummary({
  monthStart,
  onMonthChange,
  charges,
  currency,
  today,
}: MonthSummaryProps): ReactElement {
  const { t } = useTranslation(['spending', 'ui']);
  const { formatMonthYear } = useFormatters();
  const { start, end } = getForecastRange(today);

  function stepMonth(monthCount: number): void {
    const targetMonth = addMonths(monthStart, monthCount);
    onMonthChange(targetMonth);
    AccessibilityInfo.announceForAccessibility(formatMonthYear(targetMonth));
  }

  return (
    <View className="items-center gap-2 pb-3">
      <GradientCard className="w-full">
        <View className="-mx-3 -mt-3 flex-row items-center">
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t('ui:calendar.previousMonth')}
            isDisabled={monthStart <= start}
            onPress={() => stepMonth(-1)}
          />
          <AppText role="heading" variant="control" className="flex-1 text-center">
            {formatMonthYear(monthStart)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={t('ui:calendar.nextMonth')}
            isDisabled={addMonths(monthStart, 1) > end}
            onPress={() => stepMonth(1)}
          />
        </View>
        <View accessible className="items-center">
          <Amount
            amountMinor={sumCharges(charges)}
            currency={currency}
            size="large"
            tone="accent"
          />
          <AppText variant="caption" tone="muted">
            {t('monthCharges.chargeCount', { count: charges.length })}
          </AppText>
        </View>
      </GradientCard>
      {hasSharedCharge(charges) && <SharedChargeNotice />}
    </View>
  );
}
