import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProjectActions } from '../../hooks/useProjectActions';
import { useTasks } from '../../hooks/useProjectData';
import { useSyncClient } from '../../hooks/useSyncClient';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { CommentComposer } from '../Comments/CommentComposer';
import { CommentPane } from '../Comments/CommentPane';
import { CommentThread } from '../Comments/CommentThread';
import { useThreadScroll } from '../Comments/useThreadScroll';
import { ReorderableList } from '../Reorder/ReorderableList';
import { Button, KeyboardBar } from '../ui';
import { AddTaskBar } from './AddTaskBar';
import { ItemSummary } from './ItemSummary';
import { ParentStoryCard } from './ParentStoryCard';
import { TaskListFooter, TaskListGap, TaskListHeader } from './TaskListFrame';
import { TaskRow } from './TaskRow';
import { useCaretScroll } from './useCaretScroll';

const NO_TASKS = [];

const renderTaskListGap = () => <TaskListGap />;

/** Uses the window's shorter side, so that a rotation does not remount a focused composer. */
function useHasCommentPane() {
  const { width, height, fontScale } = useWindowDimensions();
  return Math.min(width, height) / fontScale >= sizes.twoColumnWidth;
}

/**
 * One virtualized list: the item's fields are its header, a story's tasks are its rows, and the
 * comments are its footer. On a tablet the comments have a pane beside it.
 * @param {{item: object, commentId?: string, onOpenItem: (itemId: string) => void}} props
 *   `commentId` is a comment to scroll to.
 */
export function ItemDetailBody({ item, commentId, onOpenItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasCommentPane = useHasCommentPane();
  const sync = useSyncClient();
  const { moveItem } = useProjectActions();
  const tasks = useTasks(item.id);
  const listRef = useRef(null);
  const { frameProps, targetRef, scrollToAnchor, followEnd } = useThreadScroll(listRef);
  const caret = useCaretScroll(listRef, frameProps.ref);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const [isEditingText, setIsEditingText] = useState(false);
  // The screen starts to slide in with the item's fields, and the rest follows in the next render.
  const hasDetails = useDeferredValue(true, false);
  const isStory = item.type === 'story';
  const hasThread = hasDetails && !hasCommentPane && !isAddingTask;
  // On a phone, a bar always covers the bottom inset.
  const paddingBottom = spacing.lg + (hasCommentPane ? insets.bottom : 0);

  const renderTask = useCallback(
    ({ item: task, ...dragProps }) => <TaskRow task={task} onOpen={onOpenItem} {...dragProps} />,
    [onOpenItem]
  );

  function handleResize() {
    if (isEditingText) caret.scrollToError();
    else if (isAddingTask) listRef.current?.scrollToEnd();
    else scrollToAnchor();
  }

  function handleContainerLayout({ layout }) {
    caret.setListHeight(layout.height);
    if (isEditingText) caret.scrollToCaret();
    else handleResize();
  }

  return (
    <View style={styles.panes}>
      <View style={styles.frame}>
        <View style={styles.frame} onTouchStart={caret.handleTouchStart} {...frameProps}>
          <ReorderableList
            ref={listRef}
            data={hasDetails ? tasks : NO_TASKS}
            renderItem={renderTask}
            renderPlaceholder={renderTaskListGap}
            onMove={moveItem}
            onRefresh={() => sync.refresh()}
            onContentSizeChange={handleResize}
            onContainerLayout={handleContainerLayout}
            onScrollOffsetChange={caret.handleScrollOffsetChange}
            keyboardShouldPersistTaps="handled"
            // Android blurs a focused input in the header when the list detaches it.
            removeClippedSubviews={false}
            contentContainerStyle={{ paddingBottom }}
            ListHeaderComponent={
              <View style={styles.header}>
                <ItemSummary
                  item={item}
                  titleErrorRef={caret.errorRef}
                  onFocusChange={setIsEditingText}
                />
                {item.type === 'task' && <ParentStoryCard task={item} onOpenItem={onOpenItem} />}
                {hasDetails && isStory && <TaskListHeader tasks={tasks} />}
              </View>
            }
            ListFooterComponent={
              <>
                {hasDetails && isStory && <TaskListFooter onAdd={() => setIsAddingTask(true)} />}
                {hasThread && (
                  <CommentThread
                    item={item}
                    targetId={commentId}
                    targetRef={targetRef}
                    onOpenItem={onOpenItem}
                  />
                )}
              </>
            }
          />
        </View>
        {hasThread && !isEditingText && <CommentComposer itemId={item.id} onCompose={followEnd} />}
        {isAddingTask && <AddTaskBar storyId={item.id} onClose={() => setIsAddingTask(false)} />}
        {isEditingText && !isAddingTask && (
          <KeyboardBar>
            <Button
              isCompact
              label={t('done')}
              onPress={() => Keyboard.dismiss()}
              style={styles.done}
            />
          </KeyboardBar>
        )}
      </View>
      {hasCommentPane && (
        <View style={styles.commentPane}>
          {hasDetails && <CommentPane item={item} commentId={commentId} onOpenItem={onOpenItem} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  frame: { flex: 1 },
  commentPane: {
    width: '48%',
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen },
  done: { alignSelf: 'flex-end' },
}));
