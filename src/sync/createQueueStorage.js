import { coalesceCalls } from './coalesceCalls';
import { MUTATION_KINDS } from './mutationKinds';
import { decodeValue, encodeValue } from './scopedStorage';

const CLIENT_KEY = 'client';
const CONFLICTS_KEY = 'conflicts';

/**
 * Returns the queue's values by key, in write order. A refused mutation's text is written before
 * the mutation is removed, so an interrupted save holds at least one of them.
 */
function listValues({ client, conflicts, unsavedTexts, mutations }) {
  const values = new Map([
    [CLIENT_KEY, client],
    [CONFLICTS_KEY, conflicts],
  ]);
  unsavedTexts.forEach((unsavedText) => values.set(`text:${unsavedText.id}`, unsavedText));
  mutations.forEach((mutation) => values.set(`mutation:${mutation.sequence}`, mutation));
  return values;
}

/**
 * Stores the queue with one key for each mutation, so an edit costs the same whatever the queue's
 * length, and a damaged value loses nothing else.
 *
 * @param {object} options
 * @param {() => object} options.getQueue Returns `{client, conflicts, unsavedTexts, mutations}`.
 * @param {() => Promise<boolean>} options.freeSpace Resolves with false when it freed nothing.
 */
export function createQueueStorage({ storage, getQueue, freeSpace }) {
  const storedValues = new Map();

  // Android fails a whole read if one value is over 2 MB. A key that fails alone stays stored.
  function readTexts(keys) {
    const readText = async (key) => (await storage.read([key]).catch(() => []))[0];
    return storage.read(keys).catch(() => Promise.all(keys.map(readText)));
  }

  async function load() {
    const keys = await storage.listKeys();
    const texts = await readTexts(keys);
    const queue = { client: null, conflicts: {}, unsavedTexts: [], mutations: [], lostCount: 0 };
    keys.forEach((key, index) => {
      if (texts[index] === undefined) return;
      const value = decodeValue(texts[index]);
      storedValues.set(key, value);
      if (key === CLIENT_KEY) queue.client = value;
      else if (key === CONFLICTS_KEY) queue.conflicts = value ?? {};
      else if (key.startsWith('text:') && value) queue.unsavedTexts.push(value);
      else if (MUTATION_KINDS[value?.kind]) queue.mutations.push(value);
      else queue.lostCount += 1;
    });
    queue.mutations.sort((first, second) => first.sequence - second.sequence);
    return queue;
  }

  async function removeKeysMissingFrom(values) {
    const keys = Array.from(storedValues.keys()).filter((key) => !values.has(key));
    await storage.remove(keys);
    keys.forEach((key) => storedValues.delete(key));
  }

  async function writeChanges() {
    const values = listValues(getQueue());
    for (const [key, value] of values) {
      if (storedValues.get(key) === value) continue;
      await storage.write(key, encodeValue(value));
      storedValues.set(key, value);
    }
    await removeKeysMissingFrom(values);
  }

  async function writeWithEviction() {
    try {
      await writeChanges();
      return true;
    } catch {
      if (await freeSpace()) return writeWithEviction();
      // Settled mutations must not be sent again after a restart, and removing them frees space.
      await removeKeysMissingFrom(listValues(getQueue())).catch(() => {});
      return false;
    }
  }

  let isCleared = false;
  const save = coalesceCalls(async () => isCleared || writeWithEviction());

  return {
    load,
    /** Resolves with whether everything in the queue at the time of the call is stored. */
    save,
    async clear() {
      isCleared = true;
      await save();
      await storage.remove(await storage.listKeys());
    },
  };
}
