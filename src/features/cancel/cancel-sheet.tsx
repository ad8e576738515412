import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelSubscription } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { useRecordChange } from '@/features/record-change/use-record-change';
import { ConfirmSheet } from '@/shared/ui/confirm-sheet';

import { CancelInstructions } from './cancel-instructions';

interface CancelSheetProps {
  /** Null while the sheet is closed. */
  subscription: Subscription | null;
  onClose: () => void;
}

interface OpenCancelSheetProps extends CancelSheetProps {
  subscription: Subscription;
}

export function CancelSheet({ subscription, onClose }: CancelSheetProps): ReactElement | null {
  return subscription && <OpenCancelSheet subscription={subscription} onClose={onClose} />;
}

function OpenCancelSheet({ subscription, onClose }: OpenCancelSheetProps): ReactElement {
  const { t } = useTranslation('actions');
  const { applyChange } = useRecordChange();
  const { name } = subscription;

  function handleConfirm(): void {
    applyChange(
      {
        subscriptions: [subscription],
        transition: cancelSubscription,
        haptic: 'warning',
        getMessage: () => t('cancel.done', { name }),
      },
      onClose,
    );
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('cancel.title', { name })}
      message={t('cancel.message', { name })}
      cancelLabel={t('cancel.keep')}
      confirmLabel={t('cancel.confirm')}
      onConfirm={handleConfirm}
    >
      <CancelInstructions subscription={subscription} />
    </ConfirmSheet>
  );
}
