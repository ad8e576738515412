import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/shared/ui/confirm-sheet';

export interface DiscardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardSheet(sheetProps: DiscardSheetProps): ReactElement {
  const { t } = useTranslation('form');

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
