// Longer than the app's 250 ms, because the page's timer can fire late on a busy machine.
const LONG_PRESS_MS = 600;
const MOVE_STEP_COUNT = 12;
// Just past the distance at which the browser and the app's gestures recognize a movement. They
// discard the movement up to that event, so a larger first step would drop an item short.
const FIRST_STEP_DISTANCE = 21;

const clampToFirstStep = (offset) =>
  Math.sign(offset) * Math.min(Math.abs(offset), FIRST_STEP_DISTANCE);

function getFirstStep(start, end) {
  return {
    x: start.x + clampToFirstStep(end.x - start.x),
    y: start.y + clampToFirstStep(end.y - start.y),
  };
}

/**
 * @typedef {{x: number, y: number}} Point
 * @typedef {import('@playwright/test').Locator | Point} Target A locator stands for its center.
 */

/** Returns a point as it is, and a locator's center once its element has stopped moving. */
export async function getCenter(target) {
  if ('x' in target) return target;
  await target.waitFor();
  await (await target.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives one finger through the DevTools protocol, so the browser scrolls as a phone would. */
export async function createTouch(page) {
  const session = await page.context().newCDPSession(page);
  let position;

  function dispatchTouch(type, point) {
    position = point;
    return session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  }

  const waitForFrame = () => page.evaluate(() => new Promise(requestAnimationFrame));

  async function hold(target) {
    await dispatchTouch('touchStart', await getCenter(target));
    await page.evaluate(
      (duration) => new Promise((resolve) => setTimeout(resolve, duration)),
      LONG_PRESS_MS
    );
    await waitForFrame();
  }

  async function moveTo(target) {
    const end = await getCenter(target);
    const start = getFirstStep(position, end);
    for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
      const ratio = step / MOVE_STEP_COUNT;
      await dispatchTouch('touchMove', {
        x: start.x + (end.x - start.x) * ratio,
        y: start.y + (end.y - start.y) * ratio,
      });
      await waitForFrame();
    }
  }

  const release = () => dispatchTouch('touchEnd');

  async function pan(target, offsetX, offsetY) {
    const start = await getCenter(target);
    const end = { x: start.x + offsetX, y: start.y + offsetY };
    // Sent together, so a busy page cannot turn the delay between them into a long press.
    await Promise.all([
      dispatchTouch('touchStart', start),
      dispatchTouch('touchMove', getFirstStep(start, end)),
    ]);
    await moveTo(end);
    await release();
  }

  return {
    /** Long-presses a `Target` and keeps the finger down, for `moveTo` and `release`. */
    hold,
    moveTo,
    release,

    /** Taps a `Point`. For an element, use `locator.tap()`. */
    tap: ({ x, y }) => page.touchscreen.tap(x, y),

    /** Long-presses `source` and drops it where `destination` was before the drag began. */
    async drag(source, destination) {
      const end = await getCenter(destination);
      await hold(source);
      await moveTo(end);
      await release();
    },

    /** Swipes `target` by `offsetX` pixels; negative is to the left. */
    swipe: (target, offsetX) => pan(target, offsetX, 0),

    /** Scrolls by `distance` pixels with a finger that starts on `target`; positive is down. */
    scroll: (target, distance) => pan(target, 0, -distance),
  };
}
