import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Swatch } from '@/features/categories/category-colors';
import { playHaptic } from '@/shared/theme/haptics';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { joinClassNames } from '@/shared/ui/class-names';
import { Icon } from '@/shared/ui/icon';

interface ColorPickerProps {
  swatches: readonly Swatch[];
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ swatches, value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation('settings');
  const selectedName = swatches.find(({ color }) => color === value)?.name ?? 'custom';

  function selectColor(color: string): void {
    playHaptic('light');
    onChange(color);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" weight="medium" tone="muted">
          {t('categoryForm.color')}
        </AppText>
        <AppText variant="caption" weight="medium">
          {t(`categoryForm.colors.${selectedName}`)}
        </AppText>
      </View>
      <Card
        role="radiogroup"
        aria-label={t('categoryForm.color')}
        hasPadding={false}
        className="flex-row flex-wrap px-1.5 py-2"
      >
        {swatches.map(({ name, color }) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`categoryForm.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => selectColor(color)}
            className="w-[16.6%] items-center py-1 active:opacity-60"
          >
            <View
              className={joinClassNames(
                'h-touch w-touch rounded-full border-2 p-0.5',
                color === value ? 'border-foreground' : 'border-transparent',
              )}
            >
              <View
                className="flex-1 items-center justify-center rounded-full"
                style={{ backgroundColor: color }}
              >
                {color === value && <Icon name="checkmark" tone="white" />}
              </View>
            </View>
          </Pressable>
        ))}
      </Card>
    </View>
  );
}
