import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { GROW_CONFIG } from '@/shared/theme/motion';
import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  const animatedPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, GROW_CONFIG));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full bg-raised"
    >
      <Animated.View style={fillStyle}>
        <View className="h-2 rounded-full" style={{ backgroundColor: colors[tone] }} />
      </Animated.View>
    </View>
  );
}
