/** Tasks drop on the cells of a lane. Stories and issues drop on a whole column. */
export const CELL_GROUP = 'cell';
export const COLUMN_GROUP = 'column';

export function formatZoneId(column, storyId) {
  return storyId ? `${column}:${storyId}` : column;
}

/** @returns {{column: string, storyId?: string}} */
export function parseZoneId(zoneId) {
  const [column, storyId] = zoneId.split(':');
  return { column, storyId };
}
