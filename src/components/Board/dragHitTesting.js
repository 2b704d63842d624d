/**
 * Worklets that find what is under the finger. They measure on every call, so no cached layout can
 * go stale after a scroll, a collapse or a rotation. Results are relative to the board.
 */
import { measure } from 'react-native-reanimated';

import {
  CARD_SPACING,
  clampValue,
  findInsertionSlot,
  findNearestZone,
  getDistanceToRect,
} from './dragGeometry';

// The zones of an unsorted card lie over it, so the one under the finger at the lift is arbitrary.
const MIN_UNSORTED_DROP_DISTANCE = 48;

function measureRect(ref, origin) {
  'worklet';
  const layout = measure(ref);
  if (!layout) return null;
  const { pageX, pageY, width, height } = layout;
  return { x: pageX - origin.x, y: pageY - origin.y, width, height };
}

/** Measures the board and its lists. The result is valid for the current frame. */
export function measureBoard({ boardRef, lists }) {
  'worklet';
  const origin = measureRect(boardRef, { x: 0, y: 0 });
  if (!origin) return null;
  const measuredLists = {};
  for (const list of Object.values(lists.get())) {
    const viewport = measureRect(list.viewportRef, origin);
    const content = measureRect(list.contentOriginRef, origin);
    if (viewport && content) {
      // Fabric measures with the last committed scroll offset, which lags behind the native view.
      const scrollLag = viewport.y - list.scrollOffset.get() - content.y;
      measuredLists[list.id] = { list, viewport, origin: { x: origin.x, y: origin.y - scrollLag } };
    }
  }
  return { origin, lists: measuredLists };
}

export function measureEntry(board, entry) {
  'worklet';
  return measureRect(entry.ref, board.lists[entry.listId]?.origin ?? board.origin);
}

/** Measures the entries that pass `predicate`, except those that a list clips at `point`. */
function measureReachableEntries(board, registry, point, predicate) {
  'worklet';
  const measuredEntries = [];
  for (const entry of Object.values(registry.get())) {
    const viewport = board.lists[entry.listId]?.viewport;
    const isClipped = viewport !== undefined && getDistanceToRect(point, viewport) > 0;
    const rect = !isClipped && predicate(entry) ? measureEntry(board, entry) : null;
    if (rect) measuredEntries.push({ entry, rect });
  }
  return measuredEntries;
}

export function findCardAt(controller, board, point) {
  'worklet';
  const cards = measureReachableEntries(board, controller.cards, point, () => true);
  return cards.find(({ rect }) => getDistanceToRect(point, rect) === 0) ?? null;
}

export function findZoneAt(controller, board, point, group) {
  'worklet';
  // In most frames the finger is still in the target, and no other zone has to be measured.
  const targetId = controller.target.get()?.zoneId;
  const isTarget = (zone) => zone.id === targetId;
  const [target] = measureReachableEntries(board, controller.zones, point, isTarget);
  if (target && getDistanceToRect(point, target.rect) === 0) return target;

  const acceptsGroup = (zone) => zone.group === group;
  return findNearestZone(
    measureReachableEntries(board, controller.zones, point, acceptsGroup),
    point
  );
}

/** Returns where the dragged card would land if it were released at `point`, or null. */
export function findDropTarget(controller, board, point, drag) {
  'worklet';
  const distance = Math.hypot(point.x - drag.start.x, point.y - drag.start.y);
  if (drag.zoneId === null && distance < MIN_UNSORTED_DROP_DISTANCE) return null;
  const zone = findZoneAt(controller, board, point, drag.group);
  if (!zone) return null;
  const { entry, rect } = zone;
  const firstSlotY = rect.y + CARD_SPACING;
  const target = { zoneId: entry.id, x: rect.x + CARD_SPACING };
  if (!entry.isSortable) {
    const y = clampValue(drag.rect.y, firstSlotY, rect.y + rect.height - drag.height);
    return { ...target, y, index: 0, placement: {} };
  }

  const siblings = Object.values(controller.cards.get())
    .filter((card) => card.zoneId === entry.id && card.itemId !== drag.itemId)
    .sort((first, second) => first.index - second.index);
  const heights = siblings.map((card) => measureEntry(board, card)?.height ?? 0);
  const cardTop = drag.rect.y + point.y - drag.start.y;
  const { index, top } = findInsertionSlot(heights, cardTop - firstSlotY);
  let placement = {};
  if (index > 0) placement = { afterId: siblings[index - 1].itemId };
  else if (siblings.length > 0) placement = { beforeId: siblings[0].itemId };
  return { ...target, y: firstSlotY + top, index, placement };
}
