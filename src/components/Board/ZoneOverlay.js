import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOARD_COLUMNS, COLUMN_GAP } from './boardColumns';
import { CELL_GROUP, COLUMN_GROUP, formatZoneId } from './boardZones';
import { DropZone } from './DropZone';

/**
 * Three drop zones over the parent view, invisible until one is the target. With `storyId` they
 * stand for the cells of a collapsed lane; without it, for the board's columns.
 *
 * @param {{storyId?: string, style?: object}} props
 */
export const ZoneOverlay = memo(function ZoneOverlay({ storyId, style }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.row, style]}>
      {BOARD_COLUMNS.map((column) => (
        <DropZone
          key={column}
          id={formatZoneId(column, storyId)}
          group={storyId ? CELL_GROUP : COLUMN_GROUP}
          style={styles.zone}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP, pointerEvents: 'none' },
  zone: { flex: 1 },
});
