import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, so it can stay open when the action fails. */
  onConfirm: () => void;
  confirmVariant?: 'danger' | 'primary';
  isLoading?: boolean;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  confirmVariant = 'danger',
  isLoading,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} message={message}>
      {children}
      <View className="flex-row flex-wrap gap-3 pt-1">
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          onPress={onClose}
          className="min-w-[47%] grow"
        />
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          onPress={onConfirm}
          isLoading={isLoading}
          className="min-w-[47%] grow"
        />
      </View>
    </Sheet>
  );
}
