/** @typedef {{afterId: string} | {beforeId: string}} MovePosition */

/**
 * Describes `toIndex` by a neighbor, so that the move stays valid in a filtered list: directly
 * after the row above it, or directly before the row below it when it is first.
 * @param {{id: string}[]} rows The visible rows, before the move.
 * @param {string} id
 * @param {number} toIndex The index of the row after the move.
 * @returns {MovePosition | null} null when `id` is absent or `toIndex` is out of range or unchanged.
 */
export function getMovePosition(rows, id, toIndex) {
  const fromIndex = rows.findIndex((row) => row.id === id);
  if (fromIndex === -1 || toIndex === fromIndex || !rows[toIndex]) return null;

  const otherRows = rows.filter((row) => row.id !== id);
  return toIndex === 0 ? { beforeId: otherRows[0].id } : { afterId: otherRows[toIndex - 1].id };
}
