import { getAllowedStatuses } from '../../domain/status';

/** The columns of the Scrum Board and the Release Board, from left to right. */
export const BOARD_COLUMNS = getAllowedStatuses('story');
