const FORMAT_VERSION = 1;

export function encodeValue(value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null for text that is missing, damaged or in another format version. */
export function decodeValue(text) {
  try {
    const { formatVersion, value = null } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}

/**
 * Confines an AsyncStorage to the keys that start with `prefix`. Each write is one key, because
 * `multiSet` is not atomic on iOS.
 */
export function createScopedStorage(storage, prefix) {
  const addPrefix = (key) => prefix + key;
  return {
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    /** Resolves with the text, or null, of each key in order. */
    async read(keys) {
      if (keys.length === 0) return [];
      const textsByKey = new Map(await storage.multiGet(keys.map(addPrefix)));
      return keys.map((key) => textsByKey.get(addPrefix(key)) ?? null);
    },
    write: (key, text) => storage.setItem(addPrefix(key), text),
    async remove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
    },
  };
}
