import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPriceOn } from '@/domain/price-history';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { ConfirmSheet } from '@/shared/ui/confirm-sheet';
import { useData } from '@/stores/app-context';

import { useDeletePrice } from './use-delete-price';

interface DeleteCurrentPriceSheetProps {
  /** The record as it was when the sheet opened, with at least two history entries. */
  subscription: Subscription;
  onClose: () => void;
}

/** Open while it is mounted. */
export function DeleteCurrentPriceSheet({
  subscription,
  onClose,
}: DeleteCurrentPriceSheetProps): ReactElement {
  const { t } = useTranslation('actions');
  const { formatMoney } = useFormatters();
  const { getCycleLabel } = useLabels();
  const today = useData((state) => state.today);
  const deletePrice = useDeletePrice(subscription);
  const current = getPriceOn(subscription.priceHistory, today);
  const remainingEntries = subscription.priceHistory.filter((entry) => entry !== current);
  const replacement = getPriceOn(remainingEntries, today);

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('deletePrice.title')}
      message={t('deletePrice.message', {
        name: subscription.name,
        price: formatMoney(replacement.priceMinor, replacement.currency),
        cycle: getCycleLabel(replacement.cycle),
      })}
      cancelLabel={t('deletePrice.keep')}
      confirmLabel={t('deletePrice.confirm')}
      onConfirm={() => deletePrice(current.id, onClose)}
    />
  );
}
