import { memo, useContext, useId, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';

import { DragControllerContext, ListIdContext } from './dragContexts';
import { useRegistration } from './useRegistration';

/**
 * A virtualized list in a DragBoard that scrolls when a card is dragged near its edges. It takes
 * FlatList's props, except a header and top padding: the content must start at offset 0.
 *
 * @param {object} props
 * @param {object} props.scrollRef An animated ref.
 * @param {object} props.scrollOffset A shared value that the list keeps current.
 * @param {boolean} [props.hasAutoScroll] Pass false when no drop zone scrolls with the list.
 */
export const DragList = memo(function DragList({
  scrollRef,
  scrollOffset,
  hasAutoScroll = true,
  ...listProps
}) {
  const { lists } = useContext(DragControllerContext);
  const id = useId();
  const viewportRef = useAnimatedRef();
  const contentOriginRef = useAnimatedRef();
  useRegistration(
    lists,
    useMemo(
      () => ({ id, viewportRef, contentOriginRef, scrollRef, scrollOffset, hasAutoScroll }),
      [id, viewportRef, contentOriginRef, scrollRef, scrollOffset, hasAutoScroll]
    )
  );

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  return (
    <ListIdContext value={id}>
      <Animated.View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <Animated.FlatList
          windowSize={5}
          // Without it, FlatList renders every mounted cell whenever it renders.
          strictMode
          {...listProps}
          ref={scrollRef}
          onScroll={handleScroll}
          // Android would detach rows by their layout, which ignores the shifts of a drag.
          removeClippedSubviews={false}
          ListHeaderComponent={<Animated.View ref={contentOriginRef} collapsable={false} />}
        />
      </Animated.View>
    </ListIdContext>
  );
});

const styles = StyleSheet.create({ viewport: { flex: 1 } });
