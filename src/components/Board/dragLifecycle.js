/** Worklets for the steps of a drag: lift, move, one frame, and release. */
import { scrollTo, withSpring } from 'react-native-reanimated';

import { getAutoScrollSpeed, getPreviewRect } from './dragGeometry';
import {
  findCardAt,
  findDropTarget,
  findZoneAt,
  measureBoard,
  measureEntry,
} from './dragHitTesting';
import { DROP_SPRING, RETURN_SPRING } from './dragTiming';

// A lifted card has no target until it travels this far, so a long press alone never writes.
const MIN_DRAG_DISTANCE = 12;
const MAX_FRAME_DURATION_MS = 50;

export function findLiftableCard(controller, point) {
  'worklet';
  const board = measureBoard(controller);
  const card = board && findCardAt(controller, board, point);
  return card ? { ...card, board } : null;
}

/** Lifts the card at `point` and returns its drag, or returns null when there is no card. */
export function liftCard(controller, point) {
  'worklet';
  const isSettling = controller.drag.get() !== null;
  const card = isSettling ? null : findLiftableCard(controller, point);
  if (!card) return null;
  const { itemId, group, zoneId, index } = card.entry;
  const zone = findZoneAt(controller, card.board, point, group);
  const rect = getPreviewRect(card.rect, (zone ?? card).rect.width, point);
  const drag = { itemId, group, zoneId, index, rect, height: rect.height, start: point };
  controller.previewX.set(rect.x);
  controller.previewY.set(rect.y);
  controller.elevation.set(withSpring(1, RETURN_SPRING));
  controller.drag.set(drag);
  return drag;
}

export function moveCard(controller, point) {
  'worklet';
  const { rect, start } = controller.drag.get();
  const deltaX = point.x - start.x;
  const deltaY = point.y - start.y;
  controller.previewX.set(rect.x + deltaX);
  controller.previewY.set(rect.y + deltaY);
  if (controller.pointer.get() || Math.hypot(deltaX, deltaY) >= MIN_DRAG_DISTANCE) {
    controller.pointer.set(point);
  }
}

function updateTarget(controller, board, point) {
  'worklet';
  const target = board && point && findDropTarget(controller, board, point, controller.drag.get());
  const previous = controller.target.get();
  if (target?.zoneId !== previous?.zoneId || target?.index !== previous?.index) {
    controller.target.set(target ? { zoneId: target.zoneId, index: target.index } : null);
  }
  return target;
}

/** Tracks the target and scrolls the list whose edge the finger is near. */
export function advanceFrame(controller, frameDurationMs) {
  'worklet';
  const point = controller.pointer.get();
  const board = point && measureBoard(controller);
  if (!board) return;
  updateTarget(controller, board, point);
  const seconds = Math.min(frameDurationMs, MAX_FRAME_DURATION_MS) / 1000;
  for (const { list, viewport } of Object.values(board.lists)) {
    const distance = Math.round(getAutoScrollSpeed(point, viewport) * seconds);
    if (list.hasAutoScroll && distance !== 0) {
      scrollTo(list.scrollRef, 0, Math.max(0, list.scrollOffset.get() + distance), false);
    }
  }
}

function findReturnPoint(controller, board, drag) {
  'worklet';
  const card = Object.values(controller.cards.get()).find(({ itemId }) => itemId === drag.itemId);
  const rect = board && card && measureEntry(board, card);
  return { x: drag.rect.x, y: (rect ?? drag.rect).y };
}

/**
 * Animates the card into its target, or back to its source, and then calls the worklet `onSettled`.
 * Returns the move, or null when the card returns.
 */
export function releaseCard(controller, isCanceled, onSettled) {
  'worklet';
  const drag = controller.drag.get();
  const board = measureBoard(controller);
  const target = updateTarget(controller, board, isCanceled ? null : controller.pointer.get());
  controller.pointer.set(null);

  const destination = target ?? findReturnPoint(controller, board, drag);
  const spring = target ? DROP_SPRING : RETURN_SPRING;
  controller.previewX.set(withSpring(destination.x, spring));
  controller.previewY.set(withSpring(destination.y, spring));
  controller.elevation.set(withSpring(0, spring, onSettled));

  if (!target || (target.zoneId === drag.zoneId && target.index === drag.index)) return null;
  return { itemId: drag.itemId, zoneId: target.zoneId, placement: target.placement };
}
