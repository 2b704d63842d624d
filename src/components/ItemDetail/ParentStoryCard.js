import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMoveTask } from '../../hooks/useMoveTask';
import { useItem, useItemKey, useSprint, useTasks } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { TYPE_APPEARANCE } from '../Item/itemAppearance';
import { ToneTile } from '../Item/ToneTile';
import { Button, Card, Icon, IconButton, OptionRow, Text, useOverlay } from '../ui';
import { StoryPickerSheet } from './StoryPickerSheet';

/**
 * A task's story and inherited sprint, with every move that a drag can make.
 * @param {{task: object, onOpenItem: (itemId: string) => void}} props
 */
export function ParentStoryCard({ task, onOpenItem }) {
  const { t } = useTranslation('item');
  const { openSheet } = useOverlay();
  const moveTask = useMoveTask();
  const story = useItem(task.parentId);
  const storyKey = useItemKey(story);
  const sprint = useSprint(task.sprintId);
  const tasks = useTasks(task.parentId);
  const index = tasks.findIndex(({ id }) => id === task.id);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="secondaryText">
        {t('common:type.story')}
      </Text>
      <OptionRow
        title={story.title}
        subtitle={`${storyKey} · ${sprint?.name ?? t('noSprint')}`}
        leading={<ToneTile {...TYPE_APPEARANCE.story} />}
        trailing={<Icon name="chevron-right" color="secondaryText" />}
        onPress={() => onOpenItem(story.id)}
      />
      {tasks.length > 1 && (
        <View style={styles.position}>
          <Text weight="semibold" style={styles.positionText}>
            {t('tasks.position', { number: index + 1, total: tasks.length })}
          </Text>
          <IconButton
            icon="arrow-up"
            label={t('tasks.moveUp')}
            isDisabled={index === 0}
            onPress={() => moveTask(task, -1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('tasks.moveDown')}
            isDisabled={index === tasks.length - 1}
            onPress={() => moveTask(task, 1)}
          />
        </View>
      )}
      <Button
        variant="link"
        icon="corner-up-right"
        label={t('story.change')}
        onPress={() => openSheet(<StoryPickerSheet taskId={task.id} />)}
        style={styles.changeStory}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.sm },
  position: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  positionText: { flex: 1 },
  changeStory: { justifyContent: 'flex-start', marginTop: -spacing.sm },
});
