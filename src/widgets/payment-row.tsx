import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';

import { AmountEntryRow } from './amount-entry-row';

interface PaymentRowProps {
  payment: Payment;
  onRemove: (payment: Payment) => void;
}

export function PaymentRow({ payment, onRemove }: PaymentRowProps): ReactElement {
  const { t } = useTranslation('actions');
  const { formatDate, formatMoney } = useFormatters();
  const { billingDate, amountMinor, currency } = payment;
  const removeLabel = t('deletePayment.label', {
    amount: formatMoney(amountMinor, currency),
    date: formatDate(billingDate),
  });

  return (
    <AmountEntryRow
      date={billingDate}
      amountMinor={amountMinor}
      currency={currency}
      removeAction={{ label: removeLabel, onPress: () => onRemove(payment) }}
    />
  );
}
