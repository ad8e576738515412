import { useTranslation } from 'react-i18next';

import {
  cancelSubscription,
  catchUpRenewals,
  convertTrial,
  markRenewed,
  type PrimaryAction,
} from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { useRecordChange } from '@/features/record-change/use-record-change';
import type { RecordChange } from '@/features/record-change/use-undoable-change';

import { useRenewedMessage } from './use-renewed-message';

interface RenewalActions {
  runPrimaryAction: (subscription: Subscription, action: PrimaryAction) => void;
  /** Skips the records that are not overdue or cannot renew. One Undo restores all the others. */
  catchUpRecords: (subscriptions: readonly Subscription[]) => void;
  /** True while both functions drop calls, which includes a short time after a write. */
  isBusy: boolean;
}

/** The functions keep their identity across writes, so rows that receive them do not re-render. */
export function useRenewalActions(): RenewalActions {
  const { t } = useTranslation('actions');
  const getRenewedMessage = useRenewedMessage();
  const { applyChange, isBusy } = useRecordChange();

  function runPrimaryAction(subscription: Subscription, action: PrimaryAction): void {
    const { name } = subscription;
    const changes: Record<PrimaryAction, Omit<RecordChange, 'subscriptions'>> = {
      renew: { transition: markRenewed, haptic: 'success', getMessage: getRenewedMessage },
      convert: {
        transition: convertTrial,
        haptic: 'success',
        getMessage: () => t('converted', { name }),
      },
      end: {
        transition: cancelSubscription,
        haptic: 'warning',
        getMessage: () => t('ended', { name }),
      },
    };
    applyChange({ subscriptions: [subscription], ...changes[action] });
  }

  function catchUpRecords(subscriptions: readonly Subscription[]): void {
    applyChange({
      subscriptions,
      transition: catchUpRenewals,
      haptic: 'success',
      getMessage: (renewed, count) =>
        count === 1 ? getRenewedMessage(renewed) : t('caughtUp', { count }),
    });
  }

  return { runPrimaryAction, catchUpRecords, isBusy };
}
