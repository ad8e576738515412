import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useFormatters } from '@/shared/i18n/use-formatters';
import { GROW_CONFIG } from '@/shared/theme/motion';
import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { AppText } from '@/shared/ui/app-text';

interface CountdownRingProps {
  /** Negative once the key date has passed. */
  dayCount: number;
  /** From 0 to 1. */
  progress: number;
  tone: Tone;
}

const SIZE = 88;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Two half circles, clockwise from the top. */
const RING_PATH = `M ${CENTER} ${CENTER - RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;
/** Keeps the ring's color visible at the start of a period. */
const MIN_PROGRESS = 0.01;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Decorative: the adjacent countdown text has the same value and follows the font scale. */
export function CountdownRing({ dayCount, progress, tone }: CountdownRingProps): ReactElement {
  const { t } = useTranslation('detail');
  const { formatInteger } = useFormatters();
  const { colors } = useTheme();
  const animatedProgress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
  }));
  const count = Math.abs(dayCount);

  useEffect(() => {
    animatedProgress.set(withTiming(Math.max(progress, MIN_PROGRESS), GROW_CONFIG));
  }, [animatedProgress, progress]);

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={colors.border}
          strokeWidth={STROKE_WIDTH}
        />
        <AnimatedPath
          d={RING_PATH}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText
          variant={count === 0 || count > 999 ? 'body' : 'headline'}
          weight="bold"
          maxFontSizeMultiplier={1}
        >
          {count === 0 ? t('ring.today') : formatInteger(count)}
        </AppText>
        {count > 0 && (
          <AppText variant="micro" tone="muted" maxFontSizeMultiplier={1} className="-mt-0.5">
            {t(dayCount > 0 ? 'ring.days' : 'ring.daysAgo', { count })}
          </AppText>
        )}
      </View>
    </View>
  );
}
