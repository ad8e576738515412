import { useTranslation } from 'react-i18next';

import { deletePriceChange } from '@/domain/price-history';
import type { Subscription } from '@/domain/subscription';
import { useRecordChange } from '@/features/record-change/use-record-change';

export function useDeletePrice(
  subscription: Subscription,
): (priceChangeId: string, onDone?: () => void) => void {
  const { t } = useTranslation('actions');
  const { applyChange } = useRecordChange();

  return (priceChangeId, onDone) =>
    applyChange(
      {
        subscriptions: [subscription],
        transition: (stored, context) => deletePriceChange(stored, priceChangeId, context),
        haptic: 'warning',
        getMessage: () => t('deletePrice.done'),
      },
      onDone,
    );
}
