import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, View } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { findAncestor } from './findAncestor';

const TOUCHES_DOWN = 1;
const LIST_WIDTH = 390;
const LIST_ROW_HEIGHT = 60;
// Under Jest, each link in a chain of Reanimated's derived values can take a frame. The longest
// chain leads from the finger's position to the reorderable list's drop index.
const SETTLE_FRAME_COUNT = 10;

/** Lets Reanimated apply the shared values that have changed. */
async function waitForFrames() {
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) {
    await act(() => new Promise(requestAnimationFrame));
  }
}

/** Returns the props of the nearest component around `element` that satisfy `predicate`. */
function findEnclosingProps(element, predicate) {
  for (let fiber = element.unstable_fiber; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps && predicate(fiber.memoizedProps)) return fiber.memoizedProps;
  }
  throw new Error(`no component around the element satisfies ${predicate}`);
}

const getPanGesture = (props) =>
  props.gesture?.toGestureArray().find(({ handlerName }) => handlerName === 'PanGestureHandler');

/**
 * Activates the nearest pan gesture around `element`, with the events that the native module sends.
 * @param {object} element A Testing Library element.
 * @param {{x: number, y: number}} [start] The finger's position in the window.
 */
export async function startPan(element, start = { x: 0, y: 0 }) {
  const { handlerTag, config } = getPanGesture(findEnclosingProps(element, getPanGesture));
  let point = start;
  let state = State.UNDETERMINED;

  async function emitEvent(nextState) {
    const isStateChange = nextState !== state;
    const event = {
      handlerTag,
      state: nextState,
      ...(isStateChange && { oldState: state }),
      numberOfPointers: 1,
      x: point.x,
      y: point.y,
      absoluteX: point.x,
      absoluteY: point.y,
      translationX: point.x - start.x,
      translationY: point.y - start.y,
      velocityX: 0,
      velocityY: 0,
    };
    state = nextState;
    if (config.enabled === false) return;
    const eventName = isStateChange ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
    await act(() => DeviceEventEmitter.emit(eventName, event));
    await waitForFrames();
  }

  await emitEvent(State.BEGAN);
  await emitEvent(State.ACTIVE);

  return {
    /** @param {{x: number, y: number}} nextPoint A position in the window. */
    moveTo(nextPoint) {
      point = nextPoint;
      return emitEvent(State.ACTIVE);
    },
    release: () => emitEvent(State.END),
    /** Ends the gesture as the system does, for example when a call comes in. */
    cancel: () => emitEvent(State.CANCELLED),
  };
}

/** Puts a finger down in the nearest pan gesture around `element`, without activating it. */
export async function touchDown(element) {
  const { handlerTag } = getPanGesture(findEnclosingProps(element, getPanGesture));
  const event = { handlerTag, state: State.BEGAN, eventType: TOUCHES_DOWN, numberOfTouches: 1 };
  await act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
  await waitForFrames();
}

/** Pans `element` horizontally by `offsetX`, which is negative to the left, and releases it. */
export async function swipe(element, offsetX) {
  const pan = await startPan(element);
  await pan.moveTo({ x: offsetX, y: 0 });
  await pan.release();
}

const isListCell = (element) => element.props.cellKey !== undefined;
const isScrollView = (element) => element.type === 'RCTScrollView';

/** Jest has no layout engine, so this reports a list that shows all its mounted rows. */
async function layOutList(list) {
  const cells = list.queryAll(isListCell);
  const listLayout = { x: 0, y: 0, width: LIST_WIDTH, height: cells.length * LIST_ROW_HEIGHT };
  await fireEvent(list.parent, 'layout', { nativeEvent: { layout: listLayout } });
  await fireEvent(list, 'layout', { nativeEvent: { layout: listLayout } });
  await fireEvent(list, 'contentSizeChange', listLayout.width, listLayout.height);

  for (const [index, cell] of cells.entries()) {
    const layout = { ...listLayout, y: index * LIST_ROW_HEIGHT, height: LIST_ROW_HEIGHT };
    View.prototype.measureLayout.mockImplementation((container, onSuccess) =>
      onSuccess(layout.x, layout.y, layout.width, layout.height)
    );
    await fireEvent(cell, 'layout', { nativeEvent: { layout } });
  }
  View.prototype.measureLayout.mockReset();
  await waitForFrames();
}

/**
 * Long-presses a row of a reorderable list and keeps the finger down.
 * @param {object} element A Testing Library element inside the row's long-press target.
 */
export async function liftRow(element) {
  const list = findAncestor(element, isScrollView);
  await layOutList(list);
  await fireEvent(element, 'longPress');

  const pan = await startPan(list);
  return {
    /** Moves the row to `rowOffset` rows below its original position; negative is up. */
    moveBy(rowOffset) {
      // Just short of whole rows, since the list ignores a cell edge that is exactly on a boundary.
      return pan.moveTo({ x: 0, y: rowOffset * LIST_ROW_HEIGHT - Math.sign(rowOffset) });
    },
    release: pan.release,
  };
}

/**
 * Lifts a row and drops it `rowOffset` rows lower.
 * The list reports the move once its drop animation ends, so wait for the result.
 */
export async function dragRow(element, rowOffset) {
  const drag = await liftRow(element);
  await drag.moveBy(rowOffset);
  await drag.release();
}
