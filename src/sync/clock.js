/** @typedef {typeof systemClock} Clock */

export const systemClock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (handle) => clearTimeout(handle),
};

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30000;

/** A timer with at most one scheduled callback. */
export function createTimer(clock) {
  let handle = null;

  function cancel() {
    if (handle !== null) clock.clearTimeout(handle);
    handle = null;
  }

  return {
    cancel,
    isScheduled: () => handle !== null,
    schedule(callback, delayMs) {
      cancel();
      handle = clock.setTimeout(() => {
        handle = null;
        callback();
      }, delayMs);
    },
  };
}

/** A timer whose delay doubles with each use until `reset`, with jitter. */
export function createBackoff({ clock, random }) {
  const timer = createTimer(clock);
  let delayMs = INITIAL_BACKOFF_MS;
  return {
    isScheduled: timer.isScheduled,
    schedule(callback) {
      timer.schedule(callback, (delayMs * (1 + random())) / 2);
      delayMs = Math.min(delayMs * 2, MAX_BACKOFF_MS);
    },
    reset() {
      timer.cancel();
      delayMs = INITIAL_BACKOFF_MS;
    },
  };
}
