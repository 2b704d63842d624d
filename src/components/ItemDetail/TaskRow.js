import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChangeStatus } from '../../hooks/useChangeStatus';
import { useMoveTask } from '../../hooks/useMoveTask';
import { sizes, spacing } from '../../theme';
import { LONG_PRESS_DURATION_MS } from '../Board/dragTiming';
import { AssigneeButton } from '../Item/AssigneeButton';
import { CommentCount } from '../Item/CommentCount';
import { ItemSyncMark } from '../Item/ItemSyncMark';
import { StatusBadge } from '../Item/StatusBadge';
import { IconButton, Text, Touchable } from '../ui';
import { TaskListCell } from './TaskListFrame';

const INDEX_OFFSETS = { moveUp: -1, moveDown: 1 };

/**
 * @param {{task: object, isDragging: boolean, startDrag: () => void,
 *   onOpen: (itemId: string) => void}} props
 */
export const TaskRow = memo(function TaskRow({ task, isDragging, startDrag, onOpen }) {
  const { t } = useTranslation('item');
  const changeStatus = useChangeStatus();
  const moveTask = useMoveTask();
  const isDone = task.status === 'done';
  return (
    <TaskListCell isLifted={isDragging}>
      <IconButton
        variant="plain"
        role="checkbox"
        aria-checked={isDone}
        label={task.title}
        icon={isDone ? 'check-circle' : 'circle'}
        color={isDone ? 'success' : 'inputBorder'}
        onPress={() => changeStatus(task.id, isDone ? 'todo' : 'done')}
      />
      <Touchable
        testID="task-row"
        label={`${task.title}, ${t(`common:status.${task.status}`)}`}
        accessibilityActions={Object.keys(INDEX_OFFSETS).map((name) => ({
          name,
          label: t(`tasks.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTask(task, INDEX_OFFSETS[nativeEvent.actionName])
        }
        hasPressedLook={!isDragging}
        delayLongPress={LONG_PRESS_DURATION_MS}
        onLongPress={startDrag}
        onPress={() => onOpen(task.id)}
        style={styles.summary}>
        <Text numberOfLines={3} style={styles.title}>
          {task.title}
        </Text>
        {task.status === 'in_progress' && <StatusBadge item={task} />}
        <CommentCount item={task} />
        <ItemSyncMark itemId={task.id} />
      </Touchable>
      <AssigneeButton item={task} size={24} />
    </TaskListCell>
  );
});

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    marginRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
});
