import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useProjectActions } from '../../hooks/useProjectActions';
import { useTasks } from '../../hooks/useProjectData';
import { useSyncClient } from '../../hooks/useSyncClient';
import { sizes, spacing } from '../../theme';
import { CommentComposer } from '../Comments/CommentComposer';
import { CommentThread } from '../Comments/CommentThread';
import { useThreadScroll } from '../Comments/useThreadScroll';
import { ReorderableList } from '../Reorder/ReorderableList';
import { Button, KeyboardBar } from '../ui';
import { AddTaskBar } from './AddTaskBar';
import { ItemSummary } from './ItemSummary';
import { ParentStoryCard } from './ParentStoryCard';
import { TaskListFooter, TaskListGap, TaskListHeader } from './TaskListFrame';
import { TaskRow } from './TaskRow';

const NO_TASKS = [];

const renderTaskListGap = () => <TaskListGap />;

/**
 * One virtualized list: the item's fields are its header, a story's tasks are its rows, and the
 * comments are its footer.
 * @param {{item: object, commentId?: string, onOpenItem: (itemId: string) => void}} props
 *   `commentId` is a comment to scroll to.
 */
export function ItemDetailBody({ item, commentId, onOpenItem }) {
  const { t } = useTranslation();
  const sync = useSyncClient();
  const { moveItem } = useProjectActions();
  const tasks = useTasks(item.id);
  const listRef = useRef(null);
  const { frameProps, targetRef, scrollToAnchor, followEnd } = useThreadScroll(listRef);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const [isEditingText, setIsEditingText] = useState(false);
  // The screen starts to slide in with the item's fields, and the rest follows in the next render.
  const hasDetails = useDeferredValue(true, false);
  const isStory = item.type === 'story';

  const renderTask = useCallback(
    ({ item: task, ...dragProps }) => <TaskRow task={task} onOpen={onOpenItem} {...dragProps} />,
    [onOpenItem]
  );

  function handleResize() {
    if (isEditingText) return;
    if (isAddingTask) listRef.current?.scrollToEnd();
    else scrollToAnchor();
  }

  return (
    <>
      <View style={styles.frame} {...frameProps}>
        <ReorderableList
          ref={listRef}
          data={hasDetails ? tasks : NO_TASKS}
          renderItem={renderTask}
          renderPlaceholder={renderTaskListGap}
          onMove={moveItem}
          onRefresh={() => sync.refresh()}
          onContentSizeChange={handleResize}
          onContainerLayout={handleResize}
          keyboardShouldPersistTaps="handled"
          // Android blurs a focused input in the header when the list detaches it.
          removeClippedSubviews={false}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              <ItemSummary item={item} onFocusChange={setIsEditingText} />
              {item.type === 'task' && <ParentStoryCard task={item} onOpenItem={onOpenItem} />}
              {hasDetails && isStory && <TaskListHeader tasks={tasks} />}
            </View>
          }
          ListFooterComponent={
            <>
              {hasDetails && isStory && <TaskListFooter onAdd={() => setIsAddingTask(true)} />}
              {hasDetails && !isAddingTask && (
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
      {hasDetails && !isAddingTask && !isEditingText && (
        <CommentComposer itemId={item.id} onCompose={followEnd} />
      )}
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
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: sizes.tabletBreakpoint,
    alignSelf: 'center',
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen },
  done: { alignSelf: 'flex-end' },
});
