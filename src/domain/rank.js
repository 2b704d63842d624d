import { generateKeyBetween } from 'fractional-indexing';

/** Orders by `(rank, id)` in code unit order, as the server's `COLLATE "C"` column does. */
export function compareByRank(first, second) {
  if (first.rank !== second.rank) return first.rank < second.rank ? -1 : 1;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/**
 * @param {string|null} before Lower bound, or null for the start of the order.
 * @param {string|null} after Upper bound, or null for the end. Must be greater than `before`.
 */
export function getRankBetween(before, after) {
  return generateKeyBetween(before ?? null, after ?? null);
}

/**
 * Returns the rank changes that put an item directly after or before an anchor item. No key lies
 * between equal ranks, so items that follow the gap and share its rank are ranked again as well.
 *
 * @param {{id: string, rank: string}[]} items The project's items in rank order.
 * @param {string} itemId
 * @param {{afterId?: string, beforeId?: string}} anchor
 * @returns {{id: string, rank: string}[]} Empty when the anchor is missing or nothing would move.
 */
export function calculateMoveRanks(items, itemId, { afterId, beforeId }) {
  const anchorIndex = items.findIndex((item) => item.id === (afterId ?? beforeId));
  if (anchorIndex === -1) return [];
  const gapIndex = afterId ? anchorIndex + 1 : anchorIndex;
  if (items[gapIndex - 1]?.id === itemId || items[gapIndex]?.id === itemId) return [];

  let rank = items[gapIndex - 1]?.rank ?? null;
  let upperIndex = gapIndex;
  while (upperIndex < items.length && items[upperIndex].rank === rank) upperIndex += 1;
  const upperRank = items[upperIndex]?.rank ?? null;

  const displacedIds = items.slice(gapIndex, upperIndex).map((item) => item.id);
  return [itemId, ...displacedIds.filter((id) => id !== itemId)].map((id) => {
    rank = getRankBetween(rank, upperRank);
    return { id, rank };
  });
}
