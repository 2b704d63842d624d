import { spacing } from '../../theme';
import { COLUMN_GAP } from '../Board/boardColumns';

export const CELL_GAP = COLUMN_GAP;

/** From a lane's inner edge to its cells. */
export const LANE_PADDING = spacing.xs;

/** From the screen's edge to the first cell: the margin, the lane's border and its padding. */
export const COLUMN_INSET = spacing.screen + 1 + LANE_PADDING;
