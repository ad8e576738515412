import { useTranslation } from 'react-i18next';

import { deletePayment } from '@/domain/payments';
import type { Payment, Subscription } from '@/domain/subscription';
import { useRecordChange } from '@/features/record-change/use-record-change';

/** Call it once per list: after a removal, the second tap of a double tap presses the next row. */
export function useDeletePayment(subscription: Subscription): (payment: Payment) => void {
  const { t } = useTranslation('actions');
  const { applyChange } = useRecordChange();

  return (payment) =>
    applyChange({
      subscriptions: [subscription],
      transition: (stored, context) => deletePayment(stored, payment, context),
      haptic: 'warning',
      getMessage: () => t('deletePayment.done'),
    });
}
