import { useEffect, useRef } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';

import { useLatestCallback } from '../ui';

const LAYOUT_DELAY_MS = 50;

/**
 * Keeps one lane's bottom edge in view while the lane grows and the keyboard opens, until the user
 * touches the list. Spread `listProps` on the DragList of `lanes`.
 */
export function useLaneReveal(lanes) {
  const scrollRef = useAnimatedRef();
  const revealedLaneId = useRef(null);
  const scrollTimeout = useRef(null);
  useEffect(() => () => clearTimeout(scrollTimeout.current), []);

  const scrollToRevealedLane = useLatestCallback(() => {
    const index = lanes.findIndex((lane) => lane.id === revealedLaneId.current);
    if (index !== -1) scrollRef.current.scrollToIndex({ index, viewPosition: 1, animated: false });
  });

  function scheduleScroll() {
    if (revealedLaneId.current === null) return;
    clearTimeout(scrollTimeout.current);
    scrollTimeout.current = setTimeout(scrollToRevealedLane, LAYOUT_DELAY_MS);
  }

  function revealLane(laneId) {
    revealedLaneId.current = laneId;
    scheduleScroll();
  }

  // Lanes differ in height, so the list reaches a distant lane only by mounting those before it.
  function handleScrollToIndexFailed() {
    scrollRef.current.scrollToEnd({ animated: false });
    scheduleScroll();
  }

  const listProps = {
    scrollRef,
    onLayout: scrollToRevealedLane,
    onContentSizeChange: scheduleScroll,
    onScrollToIndexFailed: handleScrollToIndexFailed,
    onTouchStart: () => revealLane(null),
  };
  return { revealLane, listProps };
}
