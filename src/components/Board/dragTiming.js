export const LONG_PRESS_DURATION_MS = 250;

// Reanimated skips these animations when the system asks for reduced motion.
export const GAP_TIMING = { duration: 140 };
export const DROP_SPRING = { duration: 110, dampingRatio: 1 };
export const RETURN_SPRING = { duration: 240, dampingRatio: 0.8 };
