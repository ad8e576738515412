import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/shared/theme/motion';

import { joinClassNames } from './class-names';

interface ToggleProps {
  isOn: boolean;
}

const THUMB_TRAVEL = 20;

/** Draws a switch. The row around it is the control: see `ListSwitchRow` and `SwitchField`. */
export function Toggle({ isOn }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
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
