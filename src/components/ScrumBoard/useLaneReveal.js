import { useCallback, useRef } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';

/**
 * Keeps one lane's bottom edge in view while the lane grows and the keyboard opens, until the user
 * touches the list. Spread `listProps` on the DragList of `lanes`.
 */
export function useLaneReveal(lanes) {
  const scrollRef = useAnimatedRef();
  const revealedLaneId = useRef(null);
  const revealLane = useCallback((laneId) => {
    revealedLaneId.current = laneId;
  }, []);

  function scrollToRevealedLane() {
    const index = lanes.findIndex((lane) => lane.id === revealedLaneId.current);
    if (index !== -1) scrollRef.current.scrollToIndex({ index, viewPosition: 1, animated: false });
  }

  const listProps = {
    scrollRef,
    onLayout: scrollToRevealedLane,
    onContentSizeChange: scrollToRevealedLane,
    // The lane is not measured yet. Scrolling mounts more lanes, which changes the content size.
    onScrollToIndexFailed: () => scrollRef.current.scrollToEnd({ animated: false }),
    onTouchStart: () => revealLane(null),
  };
  return { revealLane, listProps };
}
