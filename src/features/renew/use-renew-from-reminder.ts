import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/iso-date';
import { getNextBillingDate } from '@/domain/key-date';
import { canRenew, renewThrough } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { useUndoableChange } from '@/features/record-change/use-undoable-change';
import { useWriteErrorToast } from '@/features/use-write-error-toast';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { showToast } from '@/shared/ui/toast';

import { useRenewedMessage } from './use-renewed-message';

/** Returns the handler of a notification's "Mark renewed", which may be stale or repeated. */
export function useRenewFromReminder(): (subscription: Subscription, billingDate: IsoDate) => void {
  const { t } = useTranslation('actions');
  const { formatDate } = useFormatters();
  const getRenewedMessage = useRenewedMessage();
  const commitChange = useUndoableChange();
  const showWriteError = useWriteErrorToast();

  return (subscription, billingDate) => {
    const { name } = subscription;
    if (!canRenew(subscription)) {
      showToast({ tone: 'info', message: t('notification.notRenewable', { name }) });
    } else if (getNextBillingDate(subscription) > billingDate) {
      const date = formatDate(billingDate);
      showToast({ tone: 'info', message: t('notification.alreadyRenewed', { name, date }) });
    } else {
      commitChange({
        subscriptions: [subscription],
        transition: (stored, context) => renewThrough(stored, billingDate, context),
        haptic: 'success',
        getMessage: getRenewedMessage,
      }).catch(showWriteError);
    }
  };
}
