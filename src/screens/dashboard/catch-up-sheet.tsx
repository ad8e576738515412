import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '@/domain/subscription';
import { useRenewalActions } from '@/features/renew/use-renewal-actions';
import { ConfirmSheet } from '@/shared/ui/confirm-sheet';

interface CatchUpSheetProps {
  isOpen: boolean;
  onClose: () => void;
  subscriptions: readonly Subscription[];
}

export function CatchUpSheet({ isOpen, onClose, subscriptions }: CatchUpSheetProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { catchUpRecords } = useRenewalActions();

  function handleConfirm(): void {
    onClose();
    catchUpRecords(subscriptions);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('catchUp.title', { count: subscriptions.length })}
      message={t('catchUp.message')}
      cancelLabel={t('catchUp.dismiss')}
      confirmLabel={t('catchUp.confirm')}
      confirmVariant="primary"
      onConfirm={handleConfirm}
    />
  );
}
