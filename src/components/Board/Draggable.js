import { useContext, useMemo } from 'react';
import Animated, { useAnimatedRef, useAnimatedStyle } from 'react-native-reanimated';

import { DragControllerContext, ListIdContext, SortableZoneIdContext } from './dragContexts';
import { getCardShift } from './dragGeometry';
import { useGapAnimation } from './useGapAnimation';
import { useRegistration } from './useRegistration';

const PLACEHOLDER_OPACITY = 0.35;

/**
 * Makes its children liftable by a long press.
 *
 * @param {object} props
 * @param {string} props.itemId
 * @param {string} props.group The card drops only on zones of the same group.
 * @param {number} [props.index] Its position in a sortable zone.
 */
export function Draggable({ itemId, group, index = 0, children }) {
  const { cards, drag, target, hiddenItemId } = useContext(DragControllerContext);
  const listId = useContext(ListIdContext);
  const zoneId = useContext(SortableZoneIdContext);
  const ref = useAnimatedRef();
  useRegistration(
    cards,
    useMemo(
      () => ({ ref, itemId, group, index, listId, zoneId }),
      [ref, itemId, group, index, listId, zoneId]
    )
  );

  const shift = useGapAnimation(() => {
    'worklet';
    const source = drag.get();
    return source && getCardShift({ zoneId, index }, source, target.get() ?? source);
  });
  const liftedOpacity = zoneId === null ? PLACEHOLDER_OPACITY : 0;
  const dragStyle = useAnimatedStyle(() => ({
    opacity: hiddenItemId.get() === itemId ? liftedOpacity : 1,
    transform: [{ translateY: shift.get() }],
  }));

  // The outer view is the one measured, so it never moves with the gap.
  return (
    <Animated.View ref={ref} collapsable={false} testID={`draggable-${itemId}`}>
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </Animated.View>
  );
}
