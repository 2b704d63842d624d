import { View } from 'react-native';

import { groupByColumn } from '../../domain/sprintLanes';
import { createStyles, radius, sizes } from '../../theme';
import { BOARD_COLUMNS } from '../Board/boardColumns';
import { CARD_SPACING } from '../Board/dragGeometry';
import { DropZone } from '../Board/DropZone';
import { CELL_GROUP, formatZoneId } from './boardZones';
import { LaneCard } from './LaneCard';
import { CELL_GAP, LANE_PADDING } from './laneMetrics';

/** The three cells of a lane. A story's cells accept tasks; the issues lane's do not. */
export function LaneCells({ lane, style }) {
  const styles = useCellStyles();
  const cardsByColumn = groupByColumn(lane.cards);
  return (
    <View style={[styles.row, style]}>
      {BOARD_COLUMNS.map((column) => {
        const cards = cardsByColumn[column].map((item, index, items) => (
          <LaneCard
            key={item.id}
            item={item}
            index={index}
            previousId={items[index - 1]?.id}
            nextId={items[index + 1]?.id}
          />
        ));
        return lane.story ? (
          <DropZone
            key={column}
            id={formatZoneId(column, lane.id)}
            group={CELL_GROUP}
            isSortable={lane.totalCount > 0}
            style={styles.cell}>
            {cards}
          </DropZone>
        ) : (
          <View key={column} style={styles.cell}>
            {cards}
          </View>
        );
      })}
    </View>
  );
}

export const useCellStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: CELL_GAP, padding: LANE_PADDING },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingTop: CARD_SPACING,
    paddingHorizontal: CARD_SPACING,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
