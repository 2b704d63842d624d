import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSyncClient } from '../../hooks/useSyncClient';
import { sizes, spacing } from '../../theme';
import { DragList } from '../Board/DragList';
import { useFrozenDuringDrag } from '../Board/useFrozenDuringDrag';
import { ZoneOverlay } from '../Board/ZoneOverlay';
import { useRefreshControl } from '../ui';
import { Lane } from './Lane';
import { COLUMN_INSET } from './laneMetrics';
import { useLaneStyles } from './useLaneStyles';

const INITIAL_LANE_COUNT = 6;

/**
 * The virtualized lanes, under the column zones. Other props go to the DragList.
 *
 * @param {object} props
 * @param {import('../../domain/sprintLanes').Lane[]} props.lanes
 * @param {(lane: object) => boolean} props.isLaneCollapsed
 * @param {boolean} props.hasFab
 */
export function LaneList({ lanes, isLaneCollapsed, hasFab, ...listProps }) {
  const laneStyles = useLaneStyles();
  const sync = useSyncClient();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(sync.refresh);
  const displayedLanes = useFrozenDuringDrag(lanes);
  const renderLane = useCallback(
    ({ item: lane }) => <Lane lane={lane} isCollapsed={isLaneCollapsed(lane)} />,
    [isLaneCollapsed]
  );
  const paddingBottom = hasFab ? sizes.fabClearance + insets.bottom : 0;
  return (
    <View style={styles.container}>
      <DragList
        testID="lane-list"
        data={displayedLanes}
        renderItem={renderLane}
        initialNumToRender={INITIAL_LANE_COUNT}
        maxToRenderPerBatch={INITIAL_LANE_COUNT}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[laneStyles.listContent, { paddingBottom }]}
        {...listProps}
      />
      <ZoneOverlay style={[styles.columnZones, hasFab && { bottom: insets.bottom }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  columnZones: { paddingHorizontal: COLUMN_INSET, paddingBottom: spacing.xs },
});
