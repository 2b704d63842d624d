import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useSharedValue } from 'react-native-reanimated';

import { getMovePosition } from '../../domain/reorder';
import { useDevice } from '../../hooks/useDevice';
import { useRefreshControl } from '../ui';

// Leaves horizontal pans to the rows.
const ACTIVATION_DISTANCE = 20;
const AUTOSCROLL_THRESHOLD = 64;
const AUTOSCROLL_SPEED = 240;
const DROP_SPRING = { damping: 40, mass: 0.5, stiffness: 800, energyThreshold: 1e-3 };

const getRowId = (row) => row.id;
const allowDrag = () => true;

/**
 * A virtualized list whose rows are reordered by dragging. Other props go to the FlatList.
 * @param {object} props
 * @param {{id: string}[]} props.data
 * @param {(row: {item: object, startDrag: () => void, cancelDrag: () => void,
 *   isDragging: boolean}) => React.ReactNode} props.renderItem
 * @param {(id: string, position: import('../../domain/reorder').MovePosition) => void} props.onMove
 * @param {(row: object) => boolean} [props.canDrag] Rows that fail it are never a move's neighbor.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 */
export const ReorderableList = memo(function ReorderableList({
  data,
  renderItem,
  onMove,
  canDrag = allowDrag,
  onRefresh,
  ...listProps
}) {
  const { haptics, draggableListProps } = useDevice();
  const animatedValuesRef = useRef(null);
  const outerScrollOffset = useSharedValue(0);
  // The library cancels a drag when its data changes, so it gets a snapshot until the drop.
  const [drag, setDrag] = useState(null);
  const [viewportDistance, setViewportDistance] = useState(0);
  const refreshControl = useRefreshControl(onRefresh, drag === null);

  // A cell keeps its drag translation until its layout changes. Committing the dropped order
  // before `data` guarantees that change, whatever `data` has become.
  useEffect(() => {
    if (!drag?.isDropped) return;
    // The library clears this only when the order changes; left set, a scroll resumes the drag.
    animatedValuesRef.current.activeIndexAnim.set(-1);
    setDrag(null);
  }, [drag]);

  function handleDragBegin(index) {
    const { scrollOffset, touchTranslate } = animatedValuesRef.current;
    // For one frame the library measures scrolling from the previous drag's start, and the list
    // jumps. It adds the outer offset, measured the same way, so this cancels the error.
    outerScrollOffset.set(-scrollOffset.get());
    touchTranslate.set(0);
    haptics.lift();
    setDrag({ rows: data, index, isDropped: false });
  }

  function handleDragEnd({ from, data: droppedRows }) {
    if (!drag || drag.isDropped) return;

    const { id } = drag.rows[from];
    const currentIds = new Set(data.filter(canDrag).map(getRowId));
    const isCurrent = (row) => currentIds.has(row.id);
    const toIndex = droppedRows.filter(isCurrent).findIndex((row) => row.id === id);
    const position = getMovePosition(drag.rows.filter(isCurrent), id, toIndex);

    haptics.drop();
    setDrag({ ...drag, rows: droppedRows, isDropped: true });
    setViewportDistance(0);
    if (position) onMove(id, position);
  }

  // The dragged row unmounts outside the render window, so the window grows with the auto-scroll.
  function handleViewableItemsChanged({ viewableItems }) {
    if (!drag || viewableItems.length === 0) return;
    const rowDistance = Math.abs(viewableItems[0].index - drag.index);
    setViewportDistance(Math.floor(rowDistance / viewableItems.length));
  }

  // The library ends an unmoved drag when its touch ends, but misses a touch that a row has taken.
  const cancelDrag = useCallback(
    () => animatedValuesRef.current.isTouchActiveNative.set(false),
    []
  );

  const renderRow = useCallback(
    ({ item, drag: startDrag, isActive }) =>
      renderItem({ item, startDrag, cancelDrag, isDragging: isActive }),
    [renderItem, cancelDrag]
  );

  return (
    <DraggableFlatList
      data={drag?.rows ?? data}
      keyExtractor={getRowId}
      renderItem={renderRow}
      // Without it, FlatList renders every mounted cell whenever it renders.
      strictMode
      containerStyle={styles.container}
      style={styles.container}
      windowSize={5 + 2 * viewportDistance}
      activationDistance={ACTIVATION_DISTANCE}
      autoscrollThreshold={AUTOSCROLL_THRESHOLD}
      autoscrollSpeed={AUTOSCROLL_SPEED}
      animationConfig={DROP_SPRING}
      outerScrollOffset={outerScrollOffset}
      refreshControl={refreshControl}
      onAnimValInit={(animatedValues) => {
        animatedValuesRef.current = animatedValues;
      }}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => haptics.select()}
      onDragEnd={handleDragEnd}
      onViewableItemsChanged={handleViewableItemsChanged}
      {...listProps}
      {...draggableListProps}
    />
  );
});

const styles = StyleSheet.create({ container: { flex: 1 } });
