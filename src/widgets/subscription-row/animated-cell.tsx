import { createContext, use, type ComponentProps, type ReactElement } from 'react';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/shared/theme/motion';

type AnimatedCellProps = Pick<
  ComponentProps<typeof Animated.View>,
  'ref' | 'style' | 'onLayout' | 'children'
>;

const FADE_IN = FadeIn.duration(250);
const FADE_OUT = FadeOut.duration(120);
const MOVE = LinearTransition.springify()
  .mass(SPRING_CONFIG.mass)
  .damping(SPRING_CONFIG.damping)
  .stiffness(SPRING_CONFIG.stiffness);

/** True just after the records have changed. */
export const CellAnimationContext = createContext(false);

/** Scrolling also mounts and moves cells, but never unmounts one, so only `exiting` is always on. */
export function AnimatedCell({ ref, style, onLayout, children }: AnimatedCellProps): ReactElement {
  const isAnimated = use(CellAnimationContext);

  return (
    <Animated.View
      ref={ref}
      style={style}
      onLayout={onLayout}
      entering={isAnimated ? FADE_IN : undefined}
      layout={isAnimated ? MOVE : undefined}
      exiting={FADE_OUT}
    >
      {children}
    </Animated.View>
  );
}
