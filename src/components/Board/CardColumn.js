import { useContext, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSyncClient } from '../../hooks/useSyncClient';
import { createStyles, radius, sizes } from '../../theme';
import { useRefreshControl } from '../ui';
import { IsDraggingContext } from './dragContexts';
import { CARD_SPACING } from './dragGeometry';
import { DragList } from './DragList';
import { useFrozenDuringDrag } from './useFrozenDuringDrag';
import { useRowReveal } from './useRowReveal';

// With the header's share of the window, so that the first render fills the column and no more.
const TYPICAL_ROW_HEIGHT = 120;
// A board's columns render their batches together.
const ROWS_PER_BATCH = 5;

/**
 * A virtualized column that scrolls by itself. It holds still during a drag, because a drop on it
 * sets no position. Other props go to the DragList.
 *
 * @param {object} props
 * @param {{id: string}[]} props.rows Must be memoized.
 * @param {string | null} props.revealedId A row to scroll to, such as a new card.
 * @param {object} props.scrollOffset A shared value that the column keeps current.
 */
export function CardColumn({ rows, revealedId, scrollOffset, ...listProps }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isDragging = useContext(IsDraggingContext);
  const refreshControl = useRefreshControl(useSyncClient().refresh, !isDragging);
  const displayedRows = useFrozenDuringDrag(rows);
  const { revealRow, listProps: revealProps } = useRowReveal(displayedRows);
  useEffect(() => revealRow(revealedId), [revealRow, revealedId]);
  // A column mounts at its top, whatever an earlier one left in the shared value.
  useEffect(() => scrollOffset.set(0), [scrollOffset]);

  return (
    <View style={styles.column}>
      <DragList
        data={displayedRows}
        scrollOffset={scrollOffset}
        hasAutoScroll={false}
        initialNumToRender={Math.ceil(height / TYPICAL_ROW_HEIGHT)}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...revealProps}
        {...listProps}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    flex: 1,
    paddingTop: CARD_SPACING,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { flexGrow: 1, paddingHorizontal: CARD_SPACING, paddingBottom: sizes.fabClearance },
}));
