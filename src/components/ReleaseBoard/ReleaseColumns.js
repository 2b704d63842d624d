import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { groupByColumn } from '../../domain/sprintLanes';
import { spacing } from '../../theme';
import { BOARD_COLUMNS, COLUMN_GAP } from '../Board/boardColumns';
import { CardColumn } from '../Board/CardColumn';
import { ColumnHeadings } from '../Board/ColumnHeadings';
import { ColumnRow } from '../Board/ColumnRow';
import { ZoneOverlay } from '../Board/ZoneOverlay';
import { DraggableReleaseCard } from './ReleaseCard';

const renderCard = ({ item }) => <DraggableReleaseCard item={item} />;

/**
 * @param {object} props
 * @param {object[]} props.items The release's items, in rank order.
 * @param {Record<string, object>} props.scrollOffsets A shared value for each column.
 * @param {string | null} props.addedItemId
 * @param {boolean} props.hasBottomInset
 */
export function ReleaseColumns({ items, scrollOffsets, addedItemId, hasBottomInset }) {
  const cardsByColumn = useMemo(() => groupByColumn(items), [items]);
  return (
    <>
      <ColumnHeadings cardsByColumn={cardsByColumn} style={styles.headings} />
      <ColumnRow hasBottomInset={hasBottomInset}>
        {BOARD_COLUMNS.map((column) => (
          <CardColumn
            key={column}
            testID={`column-${column}`}
            rows={cardsByColumn[column]}
            renderItem={renderCard}
            revealedId={addedItemId}
            scrollOffset={scrollOffsets[column]}
          />
        ))}
        <ZoneOverlay />
      </ColumnRow>
    </>
  );
}

const styles = StyleSheet.create({
  headings: {
    gap: COLUMN_GAP,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
