import { View } from 'react-native';

import { groupByColumn } from '../../domain/sprintLanes';
import { BOARD_COLUMNS } from '../Board/boardColumns';
import { CELL_GROUP, formatZoneId } from '../Board/boardZones';
import { DropZone } from '../Board/DropZone';
import { LaneCard } from './LaneCard';
import { useLaneStyles } from './useLaneStyles';

/** The three cells of a lane. A story's cells accept tasks; the issues lane's do not. */
export function LaneCells({ lane }) {
  const styles = useLaneStyles();
  const cardsByColumn = groupByColumn(lane.cards);
  return (
    <View style={[styles.cells, lane.totalCount > 0 && styles.cellsUnderHeader]}>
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
