import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { groupByColumn } from '../../domain/sprintLanes';
import { useSyncClient } from '../../hooks/useSyncClient';
import { sizes, spacing } from '../../theme';
import { DragList } from '../Board/DragList';
import { useFrozenDuringDrag } from '../Board/useFrozenDuringDrag';
import { ZoneOverlay } from '../Board/ZoneOverlay';
import { useRefreshControl } from '../ui';
import { Lane } from './Lane';
import { COLUMN_INSET } from './laneMetrics';
import { selectIsLaneCollapsed } from './useCollapsedLanes';
import { useLaneStyles } from './useLaneStyles';

// A lane's header, and a card, take about this much of the window each.
const TYPICAL_ROW_HEIGHT = 100;
// A lane holds many views, so a larger batch would delay a tap.
const LANES_PER_BATCH = 2;

const renderLane = ({ item: lane }) => <Lane lane={lane} />;

/** Estimates how many of the first lanes fill `height`. */
function countLanesInHeight(lanes, height) {
  let laneCount = 0;
  let rowCount = 0;
  while (laneCount < lanes.length && rowCount * TYPICAL_ROW_HEIGHT < height) {
    const lane = lanes[laneCount];
    const hasCardRows = lane.totalCount > 0 && !selectIsLaneCollapsed({}, lane);
    const cells = Object.values(groupByColumn(hasCardRows ? lane.cards : []));
    rowCount += 1 + Math.max(...cells.map((cards) => cards.length));
    laneCount += 1;
  }
  return laneCount;
}

/**
 * The virtualized lanes, under the column zones. Other props go to the DragList.
 *
 * @param {object} props
 * @param {import('../../domain/sprintLanes').Lane[]} props.lanes
 * @param {boolean} props.hasFab
 */
export function LaneList({ lanes, hasFab, ...listProps }) {
  const laneStyles = useLaneStyles();
  const sync = useSyncClient();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(sync.refresh);
  const displayedLanes = useFrozenDuringDrag(lanes);
  const { height } = useWindowDimensions();
  const [initialLaneCount] = useState(() => countLanesInHeight(lanes, height));
  const paddingBottom = hasFab ? sizes.fabClearance + insets.bottom : 0;
  const contentStyle = useMemo(
    () => [laneStyles.listContent, { paddingBottom }],
    [laneStyles, paddingBottom]
  );
  const zonesStyle = useMemo(
    () => [styles.columnZones, hasFab && { bottom: insets.bottom }],
    [hasFab, insets.bottom]
  );
  return (
    <View style={styles.container}>
      <DragList
        testID="lane-list"
        data={displayedLanes}
        renderItem={renderLane}
        initialNumToRender={initialLaneCount}
        maxToRenderPerBatch={LANES_PER_BATCH}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        {...listProps}
      />
      <ZoneOverlay style={zonesStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  columnZones: { paddingHorizontal: COLUMN_INSET, paddingBottom: spacing.xs },
});
