import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isFinished } from '../../domain/status';
import { useItemKey, useRelease, useTasks } from '../../hooks/useProjectData';
import { createStyles, radius, spacing } from '../../theme';
import { AssigneeButton } from '../Item/AssigneeButton';
import { CommentCount } from '../Item/CommentCount';
import { STATUS_APPEARANCE } from '../Item/itemAppearance';
import { ItemSyncMark } from '../Item/ItemSyncMark';
import { PointsChip } from '../Item/PointsChip';
import { SmallControl } from '../Item/SmallControl';
import { StatusBadge } from '../Item/StatusBadge';
import { Badge, Card, Icon, Text, Touchable } from '../ui';
import { fitBadges } from './fitBadges';
import { AVATAR_SIZE, METADATA_HEIGHT, ROW_PADDING } from './rowLayout';

/**
 * @param {object} props Other props go to the Touchable around the title.
 * @param {object} props.story
 * @param {number} props.lineCount The title lines that the row's height allows.
 * @param {number} props.textWidth From `createRowLayout`.
 * @param {boolean} props.isDragging
 * @param {boolean} props.isSelectable Shows a checkbox instead of the assignee.
 * @param {boolean} props.isSelected
 */
export function StoryCard({
  story,
  lineCount,
  textWidth,
  isDragging,
  isSelectable,
  isSelected,
  ...props
}) {
  const { t } = useTranslation('backlog');
  const styles = useStyles();
  const itemKey = useItemKey(story);
  const release = useRelease(story.releaseId);
  const tasks = useTasks(story.id);
  const doneCount = tasks.filter((task) => isFinished(task.status)).length;
  const hasStatus = story.status !== 'todo';
  const { hasStatusLabel, hasReleaseLabel } = fitBadges({
    textWidth,
    itemKey,
    counterCount: Number(tasks.length > 0) + Number(story.commentCount > 0),
    hasStatus,
    hasRelease: Boolean(release),
  });

  const label = [
    story.title,
    itemKey,
    hasStatus && t(`common:status.${story.status}`),
    tasks.length > 0 && t('row.tasks', { doneCount, count: tasks.length }),
    release?.name,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      testID={isDragging ? 'lifted-story' : undefined}
      collapsable={false}
      style={[styles.card, isSelected && styles.selected, isDragging && styles.lifted]}>
      <Touchable
        testID="backlog-story"
        label={label}
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelectable ? isSelected : undefined}
        hasPressedLook={!isDragging}
        style={styles.summary}
        {...props}>
        <Text
          variant="cardTitle"
          color={isFinished(story.status) ? 'secondaryText' : 'text'}
          numberOfLines={lineCount}>
          {story.title}
        </Text>
        <View style={styles.metadata}>
          <Text
            variant="metadata"
            color="secondaryText"
            numberOfLines={1}
            style={styles.unshrinkable}>
            {itemKey}
          </Text>
          {tasks.length > 0 && (
            <View style={styles.taskCount}>
              <Icon name="check-square" size={12} color="secondaryText" />
              <Text variant="metadata" color="secondaryText">
                {doneCount}/{tasks.length}
              </Text>
            </View>
          )}
          <CommentCount item={story} />
          {hasStatusLabel && <StatusBadge item={story} style={styles.unshrinkable} />}
          {hasStatus && !hasStatusLabel && (
            <Icon
              name={STATUS_APPEARANCE[story.status].icon}
              tone={STATUS_APPEARANCE[story.status].tone}
              size={14}
            />
          )}
          {hasReleaseLabel && <Badge icon="flag" label={release.name} />}
          {release && !hasReleaseLabel && <Icon name="flag" size={14} color="secondaryText" />}
          <ItemSyncMark itemId={story.id} />
        </View>
      </Touchable>
      <PointsChip item={story} />
      {isSelectable ? (
        // The summary is the checkbox for a screen reader.
        <SmallControl aria-hidden size={AVATAR_SIZE} onPress={props.onPress}>
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" size={16} color="onPrimary" />}
          </View>
        </SmallControl>
      ) : (
        <AssigneeButton item={story} size={AVATAR_SIZE} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 0,
    paddingRight: ROW_PADDING,
  },
  selected: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  lifted: {
    borderColor: colors.primary,
    boxShadow: shadows.lifted,
    transform: [{ scale: 1.03 }, { rotate: '-1.5deg' }],
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: ROW_PADDING,
  },
  metadata: {
    minHeight: METADATA_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  unshrinkable: { flexShrink: 0 },
  taskCount: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  checkbox: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radius.round,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
