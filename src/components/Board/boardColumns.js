import { getAllowedStatuses } from '../../domain/status';
import { spacing } from '../../theme';

/** The columns of the Scrum Board and the Release Board, from left to right. */
export const BOARD_COLUMNS = getAllowedStatuses('story');

export const COLUMN_GAP = spacing.xs;
