import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculatePaymentTotals } from '@/domain/payments';
import type { Subscription } from '@/domain/subscription';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';

interface PaidSoFarProps {
  subscription: Subscription;
  size: 'secondary' | 'hero';
}

export function PaidSoFar({ subscription, size }: PaidSoFarProps): ReactElement {
  const { t } = useTranslation('detail');
  const { payments, shareCount } = subscription;

  return (
    <View accessible className="gap-1">
      <AppText variant="label">{t('payments.paidSoFar')}</AppText>
      {calculatePaymentTotals(payments).map((total) => (
        <Amount key={total.currency} {...total} size={size} tone="accent" />
      ))}
      <AppText variant="caption" tone="muted">
        {t(shareCount > 1 ? 'payments.sharedCount' : 'payments.count', { count: payments.length })}
      </AppText>
    </View>
  );
}
