import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useDevice } from '../../hooks/useDevice';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useLatestCallback } from '../ui';
import { DragControllerContext, IsDraggingContext } from './dragContexts';
import { DragPreview } from './DragPreview';
import { useDragController } from './useDragController';
import { useDragGesture } from './useDragGesture';

/**
 * @typedef {object} Drop
 * @property {object} item The item as it was when it was lifted.
 * @property {string} zoneId
 * @property {{afterId?: string, beforeId?: string}} placement Its neighbor in a sortable zone.
 */

/**
 * The area in which a Draggable can be dragged to a DropZone, across any number of DragLists.
 * The drag runs on the UI thread; React renders only at the lift and after the drop.
 *
 * @param {object} props
 * @param {(item: object) => import('react').ReactNode} props.renderPreview Draws the lifted card.
 * @param {(drop: Drop) => void} props.onDrop
 */
export function DragBoard({ renderPreview, onDrop, children }) {
  const { haptics } = useDevice();
  const { getItem } = useProjectActions();
  const boardRef = useAnimatedRef();
  const controller = useDragController(boardRef);
  const [lifted, setLifted] = useState({ isDragging: false });

  const handleLift = useLatestCallback(({ itemId, width }) => {
    haptics.lift();
    setLifted({ isDragging: true, item: getItem(itemId), width });
  });
  const handleRelease = useLatestCallback((move) => {
    haptics.drop();
    // A teammate may have deleted the item during the drag.
    const item = move && getItem(move.itemId);
    if (item) onDrop({ item: lifted.item ?? item, zoneId: move.zoneId, placement: move.placement });
  });
  // Always a new object: the effect below must also run when React batches this with the lift.
  const handleSettle = useCallback(() => setLifted({ isDragging: false }), []);
  const gesture = useDragGesture(controller, {
    onLift: handleLift,
    onRelease: handleRelease,
    onSettle: handleSettle,
  });

  // The gap closes with the commit that lays out the new order, so no card jumps in between.
  useLayoutEffect(() => {
    controller.hiddenItemId.set(lifted.item?.id ?? null);
    if (lifted.isDragging) return;
    controller.drag.set(null);
    controller.target.set(null);
  }, [controller, lifted]);

  const preview = useMemo(
    () =>
      lifted.item && <DragPreview width={lifted.width}>{renderPreview(lifted.item)}</DragPreview>,
    [lifted, renderPreview]
  );

  return (
    <DragControllerContext value={controller}>
      <GestureDetector gesture={gesture}>
        <View style={styles.board}>
          <Animated.View ref={boardRef} collapsable={false} style={styles.board}>
            <IsDraggingContext value={lifted.isDragging}>{children}</IsDraggingContext>
            {preview}
          </Animated.View>
        </View>
      </GestureDetector>
    </DragControllerContext>
  );
}

const styles = StyleSheet.create({ board: { flex: 1 } });
