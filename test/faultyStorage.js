import { createMemoryStorage } from './memoryStorage';

/** An in-memory AsyncStorage that counts what is written, and can be full or cut off. */
export function createFaultyStorage(initialEntries = new Map()) {
  const memory = createMemoryStorage();
  const { entries } = memory;
  initialEntries.forEach((value, key) => entries.set(key, value));
  const countCharacters = () => Array.from(entries.values()).join('').length;

  const storage = {
    ...memory,
    countCharacters,
    /** Writes that would store more characters than this are rejected. */
    capacity: Infinity,
    /** After this many more changes, writes never settle, as if the process were killed. */
    remainingChangeCount: Infinity,
    writtenCharacterCount: 0,
    listKeys: (text) => Array.from(entries.keys()).filter((key) => key.includes(text)),

    async setItem(key, value) {
      await waitIfCutOff();
      const growth = value.length - (entries.get(key)?.length ?? 0);
      if (storage.capacity !== Infinity && countCharacters() + growth > storage.capacity) {
        throw new Error('database or disk is full');
      }
      storage.writtenCharacterCount += value.length;
      entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await waitIfCutOff();
        entries.delete(key);
      }
    },
  };

  function waitIfCutOff() {
    storage.remainingChangeCount -= 1;
    return storage.remainingChangeCount < 0 ? new Promise(() => {}) : undefined;
  }

  return storage;
}
