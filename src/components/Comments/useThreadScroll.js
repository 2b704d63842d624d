import { useRef } from 'react';

import { spacing } from '../../theme';

/**
 * Keeps a linked comment, or the end of the thread, in view while the list's size changes: pages
 * load, the keyboard opens, comments arrive. A touch on the list ends it.
 * @param {import('react').RefObject<import('react-native').FlatList>} listRef
 */
export function useThreadScroll(listRef) {
  const frameRef = useRef(null);
  const targetRef = useRef(null);
  const anchorRef = useRef('target');

  function scrollToAnchor() {
    // FlatList's own `scrollToEnd` does nothing while the list has no rows.
    if (anchorRef.current === 'end') listRef.current?.getScrollResponder()?.scrollToEnd();
    if (anchorRef.current !== 'target') return;
    // `measureLayout` ignores the scroll position, so `y` is an offset in the content.
    targetRef.current?.measureLayout(frameRef.current, (x, y) =>
      listRef.current?.scrollToOffset({ offset: Math.max(0, y - spacing.xxl), animated: false })
    );
  }

  return {
    targetRef,
    scrollToAnchor,

    followEnd() {
      anchorRef.current = 'end';
      scrollToAnchor();
    },

    /** Props of the View around the list. */
    frameProps: {
      ref: frameRef,
      collapsable: false,
      onStartShouldSetResponderCapture() {
        anchorRef.current = null;
        return false;
      },
    },
  };
}
