import { useMemo, useRef } from 'react';

import { sizes, spacing } from '../../theme';

/**
 * Keeps the last touched point, where a tap puts the caret, in view while the keyboard shrinks the
 * list. iOS scrolls to the caret only when the text or the selection changes.
 * @param {import('react').RefObject<import('react-native').FlatList>} listRef
 * @param {import('react').RefObject<import('react-native').View>} frameRef The View around the list.
 */
export function useCaretScroll(listRef, frameRef) {
  const scrollOffsetRef = useRef(0);
  const touchOffsetRef = useRef(0);
  const listHeightRef = useRef(0);
  const errorRef = useRef(null);

  return useMemo(() => {
    function scrollDownTo(contentOffset) {
      const offset = contentOffset - listHeightRef.current;
      if (offset > scrollOffsetRef.current)
        listRef.current?.scrollToOffset({ offset, animated: false });
    }

    return {
      errorRef,

      setListHeight(height) {
        listHeightRef.current = height;
      },

      handleScrollOffsetChange(offset) {
        scrollOffsetRef.current = offset;
      },

      handleTouchStart({ nativeEvent: { pageY } }) {
        frameRef.current.measure((x, y, width, height, frameX, frameY) => {
          touchOffsetRef.current = scrollOffsetRef.current + pageY - frameY;
        });
      },

      scrollToCaret: () => scrollDownTo(touchOffsetRef.current + sizes.touchTarget),

      /** The platform scrolls only as far as the caret's line, and the error is below it. */
      scrollToError() {
        errorRef.current?.measureLayout(frameRef.current, (x, y, width, height) =>
          scrollDownTo(y + height + spacing.sm)
        );
      },
    };
  }, [listRef, frameRef]);
}
