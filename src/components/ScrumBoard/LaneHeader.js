import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useItemKey } from '../../hooks/useProjectData';
import { sizes, spacing } from '../../theme';
import { BoardActionsContext } from '../Board/BoardActionsContext';
import { CARD_ACCESSORY_SIZE } from '../Board/BoardCard';
import { COLUMN_GROUP } from '../Board/boardZones';
import { Draggable } from '../Board/Draggable';
import { useCardProps } from '../Board/useCardProps';
import { useItemLabel } from '../Board/useItemLabel';
import { AssigneeButton } from '../Item/AssigneeButton';
import { ItemSyncMark } from '../Item/ItemSyncMark';
import { PointsChip } from '../Item/PointsChip';
import { StatusBadge } from '../Item/StatusBadge';
import { TypeIcon } from '../Item/TypeIcon';
import { Icon, IconButton, Text, Touchable, useIsNarrowerThan } from '../ui';
import { LaneMenuButton } from './LaneMenuButton';
import { useLaneStyles } from './useLaneStyles';

// Below this width the avatar would take a line of its own. The lane's menu still assigns.
const ASSIGNEE_MIN_WIDTH = 360;

function CollapseButton({ laneId, title, isCollapsed }) {
  const { t } = useTranslation('board');
  const { setLaneCollapsed } = useContext(BoardActionsContext);
  return (
    <IconButton
      variant="plain"
      color="secondaryText"
      icon={isCollapsed ? 'chevron-right' : 'chevron-down'}
      label={t(isCollapsed ? 'expand' : 'collapse', { title })}
      aria-expanded={!isCollapsed}
      onPress={() => setLaneCollapsed(laneId, !isCollapsed)}
      style={styles.collapseButton}
    />
  );
}

function DoneCount({ lane: { doneCount, totalCount } }) {
  const { t } = useTranslation('board');
  return (
    <View
      accessible
      aria-label={t('doneOfTotal', { done: doneCount, total: totalCount })}
      style={styles.doneCount}>
      <Icon name="check-square" size={12} color="secondaryText" />
      <Text variant="metadata" color="secondaryText">{`${doneCount}/${totalCount}`}</Text>
    </View>
  );
}

/** A story's row above its tasks. Dropping it on a column changes the story's status. */
export function StoryLaneHeader({ lane, isCollapsed }) {
  const laneStyles = useLaneStyles();
  const { story } = lane;
  const isNarrow = useIsNarrowerThan(ASSIGNEE_MIN_WIDTH);
  const itemKey = useItemKey(story);
  const label = useItemLabel(story);
  const cardProps = useCardProps(story);
  return (
    <Draggable itemId={story.id} group={COLUMN_GROUP}>
      <View style={laneStyles.header}>
        <CollapseButton laneId={lane.id} title={story.title} isCollapsed={isCollapsed} />
        {/* Widens the title's touch target to the whole row. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={cardProps.onPress}
          style={laneStyles.headerTexts}>
          <Touchable label={label} {...cardProps}>
            <Text variant="cardTitle" numberOfLines={3}>
              {story.title}
            </Text>
          </Touchable>
          <View style={laneStyles.metadata}>
            <Text variant="metadata" color="secondaryText">
              {itemKey}
            </Text>
            <StatusBadge item={story} isEditable />
            {isCollapsed && <DoneCount lane={lane} />}
            {!isCollapsed && !isNarrow && (
              <AssigneeButton item={story} size={CARD_ACCESSORY_SIZE} />
            )}
            <ItemSyncMark itemId={story.id} />
          </View>
        </Pressable>
        <PointsChip item={story} />
        <LaneMenuButton story={story} />
      </View>
    </Draggable>
  );
}

export function IssuesLaneHeader({ lane, isCollapsed }) {
  const { t } = useTranslation('board');
  const laneStyles = useLaneStyles();
  return (
    <View style={[laneStyles.header, styles.issuesHeader]}>
      <CollapseButton laneId={lane.id} title={t('issues')} isCollapsed={isCollapsed} />
      <TypeIcon type="issue" />
      <Text role="heading" variant="cardTitle" style={styles.issuesTitle}>
        {t('issues')}
      </Text>
      <DoneCount lane={lane} />
    </View>
  );
}

const styles = StyleSheet.create({
  collapseButton: { marginLeft: -spacing.xs, marginRight: -spacing.xs },
  doneCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  issuesHeader: { minHeight: sizes.touchTarget, paddingRight: spacing.lg },
  issuesTitle: { flex: 1, marginLeft: spacing.sm },
});
