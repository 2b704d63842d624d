import { createStyles, radius, sizes, spacing } from '../../theme';
import { CARD_SPACING } from '../Board/dragGeometry';
import { CELL_GAP, COLUMN_INSET, LANE_PADDING } from './laneMetrics';

/** The layout that the live board and a closed sprint's board share. */
export const useLaneStyles = createStyles(({ colors }) => ({
  headingRow: { minHeight: sizes.pill - spacing.xs, justifyContent: 'center' },
  headings: { gap: CELL_GAP, paddingHorizontal: COLUMN_INSET },
  listContent: { flexGrow: 1, paddingHorizontal: spacing.screen },
  lane: { marginBottom: spacing.sm, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  headerTexts: { flex: 1, paddingTop: spacing.sm, paddingRight: spacing.sm },
  // Its padding holds the touch targets of its controls, which reach the title's baseline.
  metadata: {
    marginTop: -6,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  cells: { flexDirection: 'row', gap: CELL_GAP, padding: LANE_PADDING },
  cellsUnderHeader: { paddingTop: 0 },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingTop: CARD_SPACING,
    paddingHorizontal: CARD_SPACING,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
