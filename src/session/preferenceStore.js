import { createStore } from 'zustand/vanilla';
import { readStoredJson } from './readStoredJson';

const FORMAT_VERSION = 1;

/**
 * Loads one user's preferences on one server.
 * @param {{storage: object, scope: string}} options
 */
export async function createPreferenceStore({ storage, scope }) {
  const storageKey = `preferences:${scope}`;
  const stored = await readStoredJson(storage, storageKey);
  let isCleared = false;

  return createStore((set, get) => ({
    values: stored?.formatVersion === FORMAT_VERSION ? stored.values : {},

    async setValue(key, value) {
      if (isCleared || get().values[key] === value) return;
      const values = { ...get().values, [key]: value };
      set({ values });
      // When storage is full, the value still applies until the app restarts.
      await storage
        .setItem(storageKey, JSON.stringify({ formatVersion: FORMAT_VERSION, values }))
        .catch(() => {});
    },

    /** Later writes are ignored, because each would store all the values again. */
    clear() {
      isCleared = true;
      return storage.removeItem(storageKey);
    },
  }));
}
