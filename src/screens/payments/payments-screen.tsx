import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortPayments } from '@/domain/payments';
import type { Subscription } from '@/domain/subscription';
import { useDeletePayment } from '@/features/delete-payment/use-delete-payment';
import { useCloseScreen } from '@/features/use-close-screen';
import type { ScreenProps } from '@/screens/screen-props';
import { SIZES } from '@/shared/theme/tokens';
import { AppText } from '@/shared/ui/app-text';
import { GradientCard } from '@/shared/ui/gradient-card';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { StatusPage } from '@/shared/ui/status-page';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';
import { useSubscription } from '@/stores/app-context';
import { PaidSoFar } from '@/widgets/paid-so-far';
import { PaymentRow } from '@/widgets/payment-row';
import { RecordNotFound } from '@/widgets/record-not-found';

interface PaymentListProps {
  subscription: Subscription;
}

export function PaymentsScreen({ route }: ScreenProps<'Payments'>): ReactElement {
  const { t } = useTranslation('detail');
  const closeScreen = useCloseScreen();
  const subscription = useSubscription(route.params.subscriptionId);
  if (!subscription) return <RecordNotFound />;

  return (
    <Screen>
      <StackHeader title={t('payments.title')} onBack={closeScreen} />
      <PaymentList subscription={subscription} />
    </Screen>
  );
}

function PaymentList({ subscription }: PaymentListProps): ReactElement {
  const { t } = useTranslation('detail');
  const paddingBottom = useBottomPadding();
  const deletePayment = useDeletePayment(subscription);

  if (subscription.payments.length === 0) {
    return (
      <StatusPage
        icon="receipt"
        title={t('payments.emptyTitle')}
        message={t('payments.emptyMessage')}
      />
    );
  }

  return (
    <FlashList
      data={sortPayments(subscription.payments)}
      renderItem={({ item }) => <PaymentRow payment={item} onRemove={deletePayment} />}
      ListHeaderComponent={
        <GradientCard className="mb-4 gap-3">
          <AppText variant="section">{subscription.name}</AppText>
          <PaidSoFar subscription={subscription} size="hero" />
        </GradientCard>
      }
      contentContainerStyle={{ paddingHorizontal: SIZES.gutter, paddingBottom }}
    />
  );
}
