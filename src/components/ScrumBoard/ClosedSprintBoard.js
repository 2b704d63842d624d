import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildSprintLanes, groupByColumn } from '../../domain/sprintLanes';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useIsOnline } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { ColumnHeadings } from '../Board/ColumnHeadings';
import { useSprintResult } from '../Sprint/useSprintResult';
import { EmptyState, ErrorState, Icon, SkeletonList, Text } from '../ui';
import { ClosedLane } from './ClosedLane';
import { CollapsingBanner } from './CollapsingBanner';
import { useLaneStyles } from './useLaneStyles';

/** The read-only board of a closed sprint, drawn from the result that the server stored. */
export function ClosedSprintBoard({ sprint }) {
  const { t } = useTranslation('board');
  const scrollOffset = useSharedValue(0);
  return (
    <>
      <CollapsingBanner sprintId={sprint.id} scrollOffset={scrollOffset} />
      <View style={styles.note}>
        <Icon name="lock" size={12} color="secondaryText" />
        <Text variant="metadata" color="secondaryText" style={styles.noteText}>
          {t('closed.note')}
        </Text>
      </View>
      <StoredLanes sprintId={sprint.id} scrollOffset={scrollOffset} />
    </>
  );
}

function StoredLanes({ sprintId, scrollOffset }) {
  const { t } = useTranslation('board');
  const laneStyles = useLaneStyles();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const openItem = useOpenItem();
  const { data, error, refetch } = useSprintResult(sprintId);
  const lanes = useMemo(() => data && buildSprintLanes(data.items, null), [data]);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  if (!lanes && error) {
    const message = isOnline ? getErrorMessage(error) : t('closed.offline');
    return <ErrorState message={message} onRetry={() => refetch()} />;
  }
  if (!lanes) return <SkeletonList style={styles.skeleton} />;
  if (lanes.length === 0) {
    return (
      <EmptyState
        icon="archive"
        title={t('closed.emptyTitle')}
        message={t('closed.emptyMessage')}
      />
    );
  }
  return (
    <>
      <View style={laneStyles.headingRow}>
        <ColumnHeadings
          cardsByColumn={groupByColumn(lanes.flatMap((lane) => lane.cards))}
          style={laneStyles.headings}
        />
      </View>
      <Animated.FlatList
        data={lanes}
        renderItem={({ item: lane }) => <ClosedLane lane={lane} onOpenItem={openItem} />}
        windowSize={5}
        onScroll={handleScroll}
        contentContainerStyle={[laneStyles.listContent, { paddingBottom: insets.bottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
  },
  noteText: { flex: 1 },
  skeleton: { paddingTop: spacing.md },
});
