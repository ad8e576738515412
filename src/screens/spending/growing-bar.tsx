import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { GROW_CONFIG } from '@/shared/theme/motion';

interface GrowingBarProps {
  direction: 'up' | 'right';
  width: `${number}%`;
  height: number;
  radius: number;
  color: string;
}

/** Grows once, when it mounts. */
export function GrowingBar({
  direction,
  width,
  height,
  radius,
  color,
}: GrowingBarProps): ReactElement {
  const growsUp = direction === 'up';
  const scale = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [growsUp ? { scaleY: scale.get() } : { scaleX: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withTiming(1, GROW_CONFIG));
  }, [scale]);

  return (
    <Animated.View
      style={[
        { width, minWidth: radius * 2, transformOrigin: growsUp ? 'bottom' : 'left' },
        growthStyle,
      ]}
    >
      {/* The native views cache a percentage-sized path, so a new width needs a new `Svg`. */}
      <Svg key={width} width="100%" height={height}>
        <Rect width="100%" height={height} rx={Math.min(radius, height / 2)} fill={color} />
      </Svg>
    </Animated.View>
  );
}
