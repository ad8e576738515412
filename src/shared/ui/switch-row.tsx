import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { playHaptic } from '@/shared/theme/haptics';
import { SPRING_CONFIG } from '@/shared/theme/motion';

import { joinClassNames } from './class-names';

interface ToggleProps {
  isOn: boolean;
}

interface SwitchRowProps extends ToggleProps {
  /** Read by screen readers. */
  label: string;
  onChange: (isOn: boolean) => void;
  className: string;
  children: ReactNode;
}

const THUMB_OFFSET = 20;

function Toggle({ isOn }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_OFFSET : 0, SPRING_CONFIG) }],
  }));

  return (
    <View
      aria-hidden
      className={joinClassNames(
        'w-[50px] items-start rounded-full p-[3px]',
        isOn ? 'bg-accent' : 'bg-muted/35',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

/** The whole row is the control: `children`, followed by a drawn switch. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  className,
  children,
}: SwitchRowProps): ReactElement {
  function handlePress(): void {
    playHaptic('light');
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={handlePress}
      className={className}
    >
      {children}
      <Toggle isOn={isOn} />
    </Pressable>
  );
}
