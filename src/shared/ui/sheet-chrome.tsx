import {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

// These replace the library's defaults, whose accessibility labels are fixed English text.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation('ui');
  const { close } = useBottomSheet();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    >
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        onPress={() => close()}
        // VoiceOver would otherwise tap the backdrop's center, which a tall sheet covers.
        onAccessibilityTap={() => close()}
        className="flex-1"
      />
    </BottomSheetBackdrop>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View style={[style, { pointerEvents: 'none' }]}>
      <View className="flex-1 rounded-t-sheet bg-card" />
    </View>
  );
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-muted/35" />
    </View>
  );
}
