import { createMemoryStorage } from '../memoryStorage';

/** An in-memory AsyncStorage that can pause between any two changes, also inside `multiRemove`. */
export function createPausableStorage(initialEntries) {
  const memory = createMemoryStorage();
  initialEntries.forEach((value, key) => memory.entries.set(key, value));
  let remainingChangeCount = Infinity;
  let waiters = [];

  async function waitIfPaused() {
    while (remainingChangeCount === 0) await new Promise((resolve) => waiters.push(resolve));
    remainingChangeCount -= 1;
  }

  return {
    ...memory,
    async setItem(key, value) {
      await waitIfPaused();
      memory.entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await waitIfPaused();
        memory.entries.delete(key);
      }
    },
    isIdle: () => waiters.length === 0,
    /** Lets `changeCount` more changes through, and holds the rest. */
    allowChanges(changeCount) {
      remainingChangeCount = changeCount;
      waiters.forEach((resolve) => resolve());
      waiters = [];
    },
  };
}
