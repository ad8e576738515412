import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { TYPE_SCALE } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { AppText } from '@/shared/ui/app-text';

interface TabButtonProps {
  title: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  isSelected: boolean;
  width: number;
  onPress: () => void;
}

const ICON_SIZE = 23;
/** The width of a 13-letter title, such as "Subscriptions", in multiples of its font size. */
const LONGEST_TITLE_EMS = 7;

export function TabButton({
  title,
  renderIcon,
  isSelected,
  width,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const tone = isSelected ? 'accent' : 'muted';

  return (
    <Pressable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      className="min-h-field flex-1 items-center gap-0.5 pt-2.5 active:opacity-60"
    >
      {renderIcon?.({ focused: isSelected, color: colors[tone], size: ICON_SIZE })}
      <AppText
        variant="micro"
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: Math.min(TYPE_SCALE.micro.fontSize, width / LONGEST_TITLE_EMS) }}
      >
        {title}
      </AppText>
    </Pressable>
  );
}
