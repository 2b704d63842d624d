import { useMemo, useRef } from 'react';

import { sizes } from '../../theme';

/**
 * Keeps the last touched point, where a tap puts the caret, in view while the keyboard shrinks the
 * list. iOS scrolls to the caret only when the text or the selection changes.
 * @param {import('react').RefObject<import('react-native').FlatList>} listRef
 * @param {import('react').RefObject<import('react-native').View>} frameRef The View around the list.
 */
export function useCaretScroll(listRef, frameRef) {
  const scrollOffsetRef = useRef(0);
  const touchOffsetRef = useRef(0);

  return useMemo(
    () => ({
      handleScrollOffsetChange(offset) {
        scrollOffsetRef.current = offset;
      },

      handleTouchStart({ nativeEvent: { pageY } }) {
        frameRef.current.measure((x, y, width, height, frameX, frameY) => {
          touchOffsetRef.current = scrollOffsetRef.current + pageY - frameY;
        });
      },

      scrollToCaret(listHeight) {
        const offset = touchOffsetRef.current + sizes.touchTarget - listHeight;
        if (offset > scrollOffsetRef.current)
          listRef.current?.scrollToOffset({ offset, animated: false });
      },
    }),
    [listRef, frameRef]
  );
}
