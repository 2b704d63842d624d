import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Larger than the height that a banner gives up, or collapsing would scroll back and expand it.
const COLLAPSE_OFFSET = 80;
const EXPAND_OFFSET = 4;

/**
 * Returns whether a banner above a list is collapsed. It renders only when that changes.
 * @param {import('react-native-reanimated').SharedValue<number>} scrollOffset
 */
export function useCollapseOnScroll(scrollOffset) {
  const [isCollapsed, setIsCollapsed] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() > (isCollapsed ? EXPAND_OFFSET : COLLAPSE_OFFSET),
    (shouldCollapse, previous) => {
      if (shouldCollapse !== previous) scheduleOnRN(setIsCollapsed, shouldCollapse);
    }
  );
  return isCollapsed;
}
