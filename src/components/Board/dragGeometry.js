/**
 * Pure geometry of a drag. Every function is a worklet, and must be declared before its callers.
 *
 * @typedef {{ x: number, y: number }} Point
 * @typedef {Point & { width: number, height: number }} Rect
 * @typedef {{ zoneId: string | null, index: number }} Position A slot in a drop zone.
 */

/** The inset of a zone's cards, and the space between two cards. */
export const CARD_SPACING = 4;

const SNAP_DISTANCE = 48;
const AUTO_SCROLL_EDGE_HEIGHT = 72;
const AUTO_SCROLL_MAX_SPEED = 900;

export function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns 0 for a point inside `rect`. */
export function getDistanceToRect(point, rect) {
  'worklet';
  return Math.hypot(
    point.x - clampValue(point.x, rect.x, rect.x + rect.width),
    point.y - clampValue(point.y, rect.y, rect.y + rect.height)
  );
}

/**
 * Returns the zone under `point`, or the nearest one when `point` is in a gutter or on a heading.
 *
 * @template {{ rect: Rect }} Zone
 * @param {Zone[]} zones
 * @param {Point} point
 * @returns {Zone | null}
 */
export function findNearestZone(zones, point) {
  'worklet';
  let nearestZone = null;
  let nearestDistance = SNAP_DISTANCE;
  for (const zone of zones) {
    const distance = getDistanceToRect(point, zone.rect);
    if (distance < nearestDistance) {
      nearestZone = zone;
      nearestDistance = distance;
    }
  }
  return nearestZone;
}

/**
 * Returns the slot nearest to a dragged card. It depends only on heights, never on the open gap,
 * so opening the gap cannot change the result.
 *
 * @param {number[]} slotHeights The zone's other cards, from the top.
 * @param {number} cardTop The dragged card's top, relative to the first slot.
 * @returns {{ index: number, top: number }}
 */
export function findInsertionSlot(slotHeights, cardTop) {
  'worklet';
  let index = 0;
  let top = 0;
  while (index < slotHeights.length && cardTop > top + slotHeights[index] / 2) {
    top += slotHeights[index];
    index += 1;
  }
  return { index, top };
}

/**
 * Returns how far a resting card moves to close the dragged card's slot and open the gap.
 *
 * @param {Position} card
 * @param {Position & { height: number }} source
 * @param {Position} gap Its index does not count the dragged card.
 */
export function getCardShift(card, source, gap) {
  'worklet';
  if (card.zoneId === null) return 0;
  const isAfterSource = card.zoneId === source.zoneId && card.index > source.index;
  const compactedIndex = isAfterSource ? card.index - 1 : card.index;
  const isAfterGap = card.zoneId === gap.zoneId && compactedIndex >= gap.index;
  return (Number(isAfterGap) - Number(isAfterSource)) * source.height;
}

/** Returns the scroll speed in dp per second: negative near the top of `viewport`. */
export function getAutoScrollSpeed(point, viewport) {
  'worklet';
  if (point.x < viewport.x || point.x > viewport.x + viewport.width) return 0;
  const edgeHeight = Math.min(AUTO_SCROLL_EDGE_HEIGHT, viewport.height / 4);
  const topDepth = clampValue((viewport.y + edgeHeight - point.y) / edgeHeight, 0, 1);
  const bottomEdgeY = viewport.y + viewport.height - edgeHeight;
  const bottomDepth = clampValue((point.y - bottomEdgeY) / edgeHeight, 0, 1);
  return (bottomDepth ** 2 - topDepth ** 2) * AUTO_SCROLL_MAX_SPEED;
}

/** Returns the lifted card's first rect. A source wider than a zone shrinks around the finger. */
export function getPreviewRect(sourceRect, zoneWidth, point) {
  'worklet';
  if (sourceRect.width <= zoneWidth) return sourceRect;
  const width = zoneWidth - 2 * CARD_SPACING;
  return { ...sourceRect, x: point.x - width / 2, width };
}
