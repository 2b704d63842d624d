import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isOpenStory } from '../../domain/backlog';
import { useItem } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { LONG_PRESS_DURATION_MS } from '../Board/dragTiming';
import { ROW_GAP } from './rowLayout';
import { StoryCard } from './StoryCard';
import { SwipeableRow } from './SwipeableRow';
import { SWIPE_ACTIONS_WIDTH, SwipeActions } from './SwipeActions';

/**
 * Binds a story's card to its tap, drag, swipe and accessibility actions.
 * Every prop is a primitive or keeps its identity, so a change to another story skips this row.
 */
export const StoryRow = memo(function StoryRow({
  listedStory,
  height,
  lineCount,
  textWidth,
  actions,
  isDragging,
  isSwiped,
  isSelecting,
  isSelected,
  onDragStart,
  onDragCancel,
  onSwipeChange,
  onToggle,
}) {
  // A story that a teammate deletes during a drag stays listed until the drop.
  const story = useItem(listedStory.id) ?? listedStory;
  const isSelectable = isSelecting && isOpenStory(story);
  const isMovable = !isSelecting && isOpenStory(story);
  const closeSwipe = () => onSwipeChange(null);

  function runAction(actionName) {
    closeSwipe();
    if (actionName === 'plan') actions.planStory(story.id);
    else if (actionName === 'more') actions.openMenu(story.id);
    else actions.moveStory(story.id, actionName);
  }

  function handlePress() {
    closeSwipe();
    if (isSelectable) onToggle(story.id);
    else if (!isSwiped) actions.openStory(story.id);
  }

  function handleLongPress() {
    closeSwipe();
    onDragStart();
  }

  function handleSwipeEnd(isOpen) {
    // On a busy JavaScript thread the long press can fire after the swipe has taken the touch.
    onDragCancel();
    onSwipeChange(isOpen ? story.id : null);
  }

  const moveProps = isMovable && {
    delayLongPress: LONG_PRESS_DURATION_MS,
    onLongPress: handleLongPress,
    accessibilityActions: actions.accessibilityActions,
    onAccessibilityAction: ({ nativeEvent }) => runAction(nativeEvent.actionName),
  };

  return (
    <View style={[styles.row, { height }]}>
      <SwipeableRow
        gestureTestId={`swipe-${story.id}`}
        isEnabled={isMovable && !isDragging}
        isOpen={isMovable && isSwiped}
        onSwipeEnd={handleSwipeEnd}
        actionsWidth={SWIPE_ACTIONS_WIDTH}
        actions={
          <SwipeActions onMore={() => runAction('more')} onPlan={() => runAction('plan')} />
        }>
        <StoryCard
          story={story}
          lineCount={lineCount}
          textWidth={textWidth}
          isDragging={isDragging}
          isSelectable={isSelectable}
          isSelected={isSelected}
          onPress={handlePress}
          {...moveProps}
        />
      </SwipeableRow>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingVertical: ROW_GAP / 2 },
});
