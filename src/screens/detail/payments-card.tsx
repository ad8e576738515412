import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sortPayments } from '@/domain/payments';
import { canRenew } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { useDeletePayment } from '@/features/delete-payment/use-delete-payment';
import { Button } from '@/shared/ui/button';
import { PaidSoFar } from '@/widgets/paid-so-far';
import { PaymentRow } from '@/widgets/payment-row';

import { NoticeCard } from './notice-card';
import { TitledCard } from './titled-card';

interface PaymentsCardProps {
  subscription: Subscription;
}

const MAX_ROW_COUNT = 3;

export function PaymentsCard({ subscription }: PaymentsCardProps): ReactElement | null {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const deletePayment = useDeletePayment(subscription);
  const payments = sortPayments(subscription.payments);

  if (payments.length === 0) {
    return canRenew(subscription) ? (
      <NoticeCard
        icon="receipt"
        tone="muted"
        title={t('payments.emptyTitle')}
        message={t('payments.emptyMessage')}
      />
    ) : null;
  }

  return (
    <TitledCard
      title={t('payments.title')}
      accessory={
        payments.length > MAX_ROW_COUNT && (
          <Button
            variant="text"
            size="compact"
            label={t('payments.seeAll')}
            aria-label={t('payments.seeAllLabel')}
            onPress={() => navigation.navigate('Payments', { subscriptionId: subscription.id })}
            className="-my-3"
          />
        )
      }
    >
      <View className="pb-3">
        <PaidSoFar subscription={subscription} size="secondary" />
      </View>
      {payments.slice(0, MAX_ROW_COUNT).map((payment, index) => (
        <PaymentRow key={index} payment={payment} onRemove={deletePayment} />
      ))}
    </TitledCard>
  );
}
