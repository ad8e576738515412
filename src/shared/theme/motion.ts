import { Easing } from 'react-native-reanimated';

// Reanimated skips these animations when the system's reduce-motion setting is on.

export const SPRING_CONFIG = { mass: 1, damping: 20, stiffness: 200 };

/** Bars and rings grow once with this timing. */
export const GROW_CONFIG = { duration: 500, easing: Easing.out(Easing.cubic) };

/** A fixed duration, because a sheet counts as closed only when its animation has ended. */
export const SHEET_ANIMATION_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };
