import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface StackHeaderProps {
  onBack: () => void;
  backKind?: 'back' | 'close';
  title?: string;
  right?: ReactNode;
}

/** The header does not scroll, and a form needs the height while the keyboard is open. */
const MAX_TITLE_SCALE = 1.3;

export function StackHeader({
  onBack,
  backKind = 'back',
  title,
  right,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <View className="flex-row items-center gap-2 px-gutter pb-3 pt-2">
      <IconButton
        icon={backKind === 'back' ? 'chevron-back' : 'close'}
        label={t(backKind)}
        onPress={onBack}
      />
      <View className="flex-1">
        {title !== undefined && (
          <AppText
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            className="text-center"
          >
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-touch flex-row items-center justify-end gap-2">{right}</View>
    </View>
  );
}
