import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';

import { GAP_TIMING } from './dragTiming';

/**
 * Returns a shared value that animates to each new result of `getDistance`.
 *
 * @param {() => number | null} getDistance A worklet. It returns null outside a drag, which resets
 *   the value at once, because by then the new order is laid out.
 */
export function useGapAnimation(getDistance) {
  const distance = useSharedValue(0);
  useAnimatedReaction(getDistance, (next, previous) => {
    if (next !== previous) distance.set(next === null ? 0 : withTiming(next, GAP_TIMING));
  });
  return distance;
}
