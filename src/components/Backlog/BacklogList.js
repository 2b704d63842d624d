import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isOpenStory } from '../../domain/backlog';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useSyncClient } from '../../hooks/useSyncClient';
import { sizes, spacing } from '../../theme';
import { ReorderableList } from '../Reorder/ReorderableList';
import { useLatestCallback } from '../ui';
import { BacklogEmptyState } from './BacklogEmptyState';
import { DoneGroupHeader } from './DoneGroupHeader';
import { createRowLayout } from './rowLayout';
import { SprintDivider } from './SprintDivider';
import { StoryRow } from './StoryRow';
import { useLayoutRows } from './useLayoutRows';
import { useStoryActions } from './useStoryActions';

// With the header's share of the window, so that the first render fills the list and no more.
const TYPICAL_ROW_HEIGHT = 100;

/**
 * @param {object} props
 * @param {object} props.backlog From `useBacklog`.
 * @param {object} props.selection From `useStorySelection`.
 * @param {boolean} props.isAdding Keeps the last open story in view.
 * @param {string | null} props.lastAddedId The list scrolls when it changes.
 * @param {() => void} props.onAddPress
 */
export function BacklogList({ backlog, selection, isAdding, lastAddedId, onAddPress }) {
  const { openStories, setIsDoneExpanded } = backlog;
  const rows = useLayoutRows(backlog.rows);
  const { isSelecting, selectedIds, toggleStory } = selection;
  const sync = useSyncClient();
  const { moveItem } = useProjectActions();
  const actions = useStoryActions(openStories);
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const listRef = useRef(null);
  const [width, setWidth] = useState(windowWidth);
  const [swipedId, setSwipedId] = useState(null);
  const { textWidth, getRowSize, getItemLayout } = useMemo(
    () => createRowLayout({ width, fontScale }),
    [width, fontScale]
  );

  function scrollToLastOpenStory(animated) {
    const item = rows.findLast(isOpenStory);
    if (item)
      listRef.current.scrollToItem({ item, viewPosition: 1, viewOffset: -spacing.sm, animated });
  }

  const revealAddedStory = useLatestCallback(() => scrollToLastOpenStory(true));
  useEffect(() => {
    if (lastAddedId) revealAddedStory();
  }, [lastAddedId, revealAddedStory]);

  const handleLayout = useLatestCallback(({ nativeEvent }) => {
    setWidth(nativeEvent.layout.width);
    if (isAdding) scrollToLastOpenStory(false);
  });
  const closeSwipe = useCallback(() => setSwipedId(null), []);

  const renderItem = useCallback(
    ({ item: row, startDrag, cancelDrag, isDragging }) => {
      const { height, lineCount } = getRowSize(row);
      if (row.type === 'sprintDivider') {
        return <SprintDivider capacity={row.capacity} height={height} />;
      }
      if (row.type === 'doneHeader') {
        return <DoneGroupHeader group={row} height={height} onToggle={setIsDoneExpanded} />;
      }
      return (
        <StoryRow
          listedStory={row}
          height={height}
          lineCount={lineCount}
          textWidth={textWidth}
          actions={actions}
          isDragging={isDragging}
          isSwiped={swipedId === row.id}
          isSelecting={isSelecting}
          isSelected={isSelecting && selectedIds.has(row.id)}
          onDragStart={startDrag}
          onDragCancel={cancelDrag}
          onSwipeChange={setSwipedId}
          onToggle={toggleStory}
        />
      );
    },
    [
      textWidth,
      getRowSize,
      actions,
      swipedId,
      isSelecting,
      selectedIds,
      toggleStory,
      setIsDoneExpanded,
    ]
  );

  const hasFab = !isAdding && !isSelecting;
  const paddingBottom = hasFab ? insets.bottom + sizes.fabClearance : spacing.sm;
  const contentStyle = useMemo(() => ({ flexGrow: 1, paddingBottom }), [paddingBottom]);
  const hasEmptyState = rows.length === 0 && !isAdding;
  return (
    <ReorderableList
      ref={listRef}
      testID="backlog-list"
      data={rows}
      renderItem={renderItem}
      canDrag={isOpenStory}
      getItemLayout={getItemLayout}
      initialNumToRender={Math.ceil(windowHeight / TYPICAL_ROW_HEIGHT)}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={contentStyle}
      ListEmptyComponent={
        hasEmptyState ? <BacklogEmptyState backlog={backlog} onAddPress={onAddPress} /> : null
      }
      onMove={moveItem}
      onRefresh={sync.refresh}
      onLayout={handleLayout}
      onScrollBeginDrag={closeSwipe}
    />
  );
}
