import { createContext, use, type ComponentProps, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/shared/theme/motion';

interface AnimatedCellProps extends Pick<
  ComponentProps<typeof Animated.View>,
  'ref' | 'onLayout' | 'children'
> {
  style: ViewStyle;
}

const FADE_IN = FadeIn.duration(250);
const FADE_OUT = FadeOut.duration(120);
const LAYOUT_TRANSITION = LinearTransition.springify()
  .mass(SPRING_CONFIG.mass)
  .damping(SPRING_CONFIG.damping)
  .stiffness(SPRING_CONFIG.stiffness);

/** True just after the records have changed. */
export const CellAnimationContext = createContext(false);

/** Scrolling also mounts and moves cells, but never unmounts one, so only `exiting` is always on. */
export function AnimatedCell({ ref, style, onLayout, children }: AnimatedCellProps): ReactElement {
  const isAnimated = use(CellAnimationContext);
  // FlashList sets `opacity` only for sticky headers, and it would conflict with the fades.
  const { opacity, ...frameStyle } = style;

  return (
    <Animated.View
      ref={ref}
      style={frameStyle}
      onLayout={onLayout}
      entering={isAnimated ? FADE_IN : undefined}
      layout={isAnimated ? LAYOUT_TRANSITION : undefined}
      exiting={FADE_OUT}
    >
      {children}
    </Animated.View>
  );
}
