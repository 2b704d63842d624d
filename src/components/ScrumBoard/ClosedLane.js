import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupByColumn } from '../../domain/sprintLanes';
import { useItemKey } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { BoardCard, CARD_ACCESSORY_SIZE } from '../Board/BoardCard';
import { BOARD_COLUMNS } from '../Board/boardColumns';
import { useItemLabel } from '../Board/useItemLabel';
import { MemberAvatar } from '../Item/MemberAvatar';
import { StatusBadge } from '../Item/StatusBadge';
import { Badge, Card, Text, Touchable } from '../ui';
import { useLaneStyles } from './useLaneStyles';

function StoryHeader({ story, onOpenItem }) {
  const laneStyles = useLaneStyles();
  const itemKey = useItemKey(story);
  const label = useItemLabel(story);
  return (
    <Touchable
      label={label}
      onPress={() => onOpenItem(story.id)}
      style={[laneStyles.header, styles.header]}>
      <View style={laneStyles.headerTexts}>
        <Text variant="cardTitle" numberOfLines={3}>
          {story.title}
        </Text>
        <View style={laneStyles.metadata}>
          <Text variant="metadata" color="secondaryText">
            {itemKey}
          </Text>
          <StatusBadge item={story} />
        </View>
      </View>
      <PointsBadge story={story} />
    </Touchable>
  );
}

function PointsBadge({ story: { points } }) {
  const { t } = useTranslation();
  return <Badge tone="amber" label={points === null ? '?' : t('pointsShort', { count: points })} />;
}

/** A lane as it was when its sprint closed. Nothing in it can be dragged or edited. */
export const ClosedLane = memo(function ClosedLane({ lane, onOpenItem }) {
  const { t } = useTranslation('board');
  const laneStyles = useLaneStyles();
  const cardsByColumn = groupByColumn(lane.cards);
  return (
    <Card style={laneStyles.lane}>
      {lane.story ? (
        <StoryHeader story={lane.story} onOpenItem={onOpenItem} />
      ) : (
        <Text role="heading" variant="cardTitle" style={styles.issuesTitle}>
          {t('issues')}
        </Text>
      )}
      {lane.totalCount > 0 && (
        <View style={[laneStyles.cells, laneStyles.cellsUnderHeader]}>
          {BOARD_COLUMNS.map((column) => (
            <View key={column} style={laneStyles.cell}>
              {cardsByColumn[column].map((item) => (
                <BoardCard
                  key={item.id}
                  item={item}
                  accessory={<MemberAvatar userId={item.assigneeId} size={CARD_ACCESSORY_SIZE} />}
                  onPress={() => onOpenItem(item.id)}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md },
  issuesTitle: { padding: spacing.md },
});
