/** Resolves after every promise callback that is already runnable, and those that they start. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock for the sync client and the fake API that moves only when a test advances it. */
export function createManualClock(startMs = Date.parse('2027-03-10T12:00:00Z')) {
  const timers = new Set();
  let nowMs = startMs;

  const findNextTimer = (untilMs) =>
    Array.from(timers)
      .filter(({ dueMs }) => dueMs <= untilMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];

  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const timer = { callback, dueMs: nowMs + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    countTimers: () => timers.size,
    /** Runs the timers that fall due, in order, letting the promises of each settle. */
    async advance(durationMs) {
      const untilMs = nowMs + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(untilMs); timer; timer = findNextTimer(untilMs)) {
        timers.delete(timer);
        nowMs = timer.dueMs;
        timer.callback();
        await flushPromises();
      }
      nowMs = untilMs;
    },
  };
}
