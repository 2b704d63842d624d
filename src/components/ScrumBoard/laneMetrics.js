import { spacing } from '../../theme';

export const CELL_GAP = spacing.xs;

/** From a lane's inner edge to its cells. */
export const LANE_PADDING = spacing.xs;

/** From the screen's edge to the first cell: the margin, the lane's border and its padding. */
export const COLUMN_INSET = spacing.screen + 1 + LANE_PADDING;
