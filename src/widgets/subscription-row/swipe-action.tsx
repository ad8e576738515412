import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { AppText } from '@/shared/ui/app-text';
import { joinClassNames } from '@/shared/ui/class-names';
import { Icon, type IconName } from '@/shared/ui/icon';
import type { LabeledAction } from '@/shared/ui/labeled-action';

export interface RowAction extends LabeledAction {
  /** Identifies the action to screen readers. */
  name: string;
  icon: IconName;
  tone: keyof typeof TINT_CLASSES;
}

interface SwipeActionProps {
  action: RowAction;
  onPress: () => void;
}

const TINT_CLASSES = { success: 'bg-success/15', danger: 'bg-danger/15' };
/** The button's width is fixed, so larger text would break inside words. */
const MAX_FONT_SCALE = 1.3;

export function SwipeAction({ action, onPress }: SwipeActionProps): ReactElement {
  const { label, icon, tone } = action;

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={onPress}
      style={{ flex: 1 }}
    >
      {({ pressed }) => (
        <View
          collapsable={false}
          className={joinClassNames(
            'flex-1 items-center justify-center gap-0.5 rounded-row px-1',
            TINT_CLASSES[tone],
            pressed ? 'opacity-60' : 'opacity-100',
          )}
        >
          <Icon name={icon} size={22} tone={tone} />
          <AppText
            variant="micro"
            weight="semibold"
            tone={tone}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
