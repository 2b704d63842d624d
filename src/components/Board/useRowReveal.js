import { useEffect, useMemo, useRef } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';

import { useLatestCallback } from '../ui';

const LAYOUT_DELAY_MS = 50;

/**
 * Keeps one row's bottom edge in view while the row grows and the keyboard opens, until the user
 * touches the list. Spread `listProps` on the DragList of `rows`. The result is stable.
 */
export function useRowReveal(rows) {
  const scrollRef = useAnimatedRef();
  const revealedRowId = useRef(null);
  const scrollTimeout = useRef(null);
  useEffect(() => () => clearTimeout(scrollTimeout.current), []);

  const scrollToRevealedRow = useLatestCallback(() => {
    const index = rows.findIndex((row) => row.id === revealedRowId.current);
    if (index !== -1) scrollRef.current.scrollToIndex({ index, viewPosition: 1, animated: false });
  });

  return useMemo(() => {
    function scheduleScroll() {
      if (revealedRowId.current === null) return;
      clearTimeout(scrollTimeout.current);
      scrollTimeout.current = setTimeout(scrollToRevealedRow, LAYOUT_DELAY_MS);
    }

    function revealRow(rowId) {
      revealedRowId.current = rowId;
      scheduleScroll();
    }

    // Rows differ in height, so the list reaches a distant row only by mounting those before it.
    function handleScrollToIndexFailed() {
      scrollRef.current.scrollToEnd({ animated: false });
      scheduleScroll();
    }

    const listProps = {
      scrollRef,
      onLayout: scrollToRevealedRow,
      onContentSizeChange: scheduleScroll,
      onScrollToIndexFailed: handleScrollToIndexFailed,
      onTouchStart: () => revealRow(null),
    };
    return { revealRow, listProps };
  }, [scrollRef, scrollToRevealedRow]);
}
