import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProjectActions } from '../../hooks/useProjectActions';
import { useTasks } from '../../hooks/useProjectData';
import { useSyncClient } from '../../hooks/useSyncClient';
import { sizes, spacing } from '../../theme';
import { ReorderableList } from '../Reorder/ReorderableList';
import { Button, KeyboardBar } from '../ui';
import { AddTaskBar } from './AddTaskBar';
import { ItemSummary } from './ItemSummary';
import { ParentStoryCard } from './ParentStoryCard';
import { TaskListFooter, TaskListGap, TaskListHeader } from './TaskListFrame';
import { TaskRow } from './TaskRow';

const renderTaskListGap = () => <TaskListGap />;

/**
 * One virtualized list: the item's fields are its header, and a story's tasks are its rows.
 * @param {{item: object, onOpenItem: (itemId: string) => void}} props
 */
export function ItemDetailBody({ item, onOpenItem }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sync = useSyncClient();
  const { moveItem } = useProjectActions();
  const tasks = useTasks(item.id);
  const listRef = useRef(null);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const [isEditingText, setIsEditingText] = useState(false);
  const isStory = item.type === 'story';

  const renderTask = useCallback(
    ({ item: task, ...dragProps }) => <TaskRow task={task} onOpen={onOpenItem} {...dragProps} />,
    [onOpenItem]
  );

  function scrollToNewTask() {
    if (isAddingTask && !isEditingText) listRef.current?.scrollToEnd();
  }

  return (
    <>
      <ReorderableList
        ref={listRef}
        data={tasks}
        renderItem={renderTask}
        renderPlaceholder={renderTaskListGap}
        onMove={moveItem}
        onRefresh={() => sync.refresh()}
        onContentSizeChange={scrollToNewTask}
        onContainerLayout={scrollToNewTask}
        keyboardShouldPersistTaps="handled"
        // Android blurs a focused input in the header when the list detaches it.
        removeClippedSubviews={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <ItemSummary item={item} onFocusChange={setIsEditingText} />
            {item.type === 'task' && <ParentStoryCard task={item} onOpenItem={onOpenItem} />}
            {isStory && <TaskListHeader tasks={tasks} />}
          </View>
        }
        ListFooterComponent={
          isStory ? <TaskListFooter onAdd={() => setIsAddingTask(true)} /> : null
        }
      />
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
  content: { width: '100%', maxWidth: sizes.tabletBreakpoint, alignSelf: 'center' },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen },
  done: { alignSelf: 'flex-end' },
});
