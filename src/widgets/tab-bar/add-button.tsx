import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import { playHaptic } from '@/shared/theme/haptics';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/icon';

interface AddButtonProps {
  onPress: () => void;
}

export function AddButton({ onPress }: AddButtonProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();

  function handlePress(): void {
    playHaptic('medium');
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('addSubscription')}
      onPress={handlePress}
      className="absolute top-0 h-add-button w-add-button items-center justify-center self-center rounded-full bg-accent active:opacity-80"
      style={{ boxShadow: `0 6px 20px ${applyOpacity(colors.accent, 0.35)}` }}
    >
      <Icon name="add" size={32} tone="onAccent" />
    </Pressable>
  );
}
