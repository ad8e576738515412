import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addBillingCycle, isRecurringCycle } from '@/domain/billing-cycle';
import { getDayOfMonth, type IsoDate } from '@/domain/iso-date';
import { getNextBillingDate } from '@/domain/key-date';
import { reactivateSubscription } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { useRecordChange } from '@/features/record-change/use-record-change';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { DatePickerSheet } from '@/shared/ui/date-picker-sheet';
import { useData } from '@/stores/app-context';

interface ReactivateSheetProps {
  subscription: Subscription;
  isOpen: boolean;
  onClose: () => void;
}

export function ReactivateSheet({
  subscription,
  isOpen,
  onClose,
}: ReactivateSheetProps): ReactElement {
  const { t } = useTranslation('actions');
  const { formatShortDate } = useFormatters();
  const today = useData((state) => state.today);
  const { applyChange } = useRecordChange();
  const { name, cycle } = subscription;
  const storedDate = getNextBillingDate(subscription);
  const storedDateChoice = {
    label: t('reactivate.previousDate', { date: formatShortDate(storedDate, today) }),
    date: storedDate,
  };
  const cycleChoices = isRecurringCycle(cycle)
    ? [
        {
          label: t('reactivate.nextCycle'),
          date: addBillingCycle(today, cycle, getDayOfMonth(today)),
        },
      ]
    : [];

  function handleChange(nextRenewal: IsoDate): void {
    applyChange({
      subscriptions: [subscription],
      transition: (canceled, context) => reactivateSubscription(canceled, nextRenewal, context),
      haptic: 'success',
      getMessage: () => t('reactivate.done', { name }),
    });
  }

  return (
    <DatePickerSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('reactivate.title', { name })}
      message={t(
        isRecurringCycle(cycle) ? 'reactivate.renewalMessage' : 'reactivate.expiryMessage',
      )}
      value={null}
      today={today}
      minDate={today}
      quickChoices={[storedDateChoice, ...cycleChoices]}
      onChange={handleChange}
    />
  );
}
