/**
 * Reads and parses one key.
 * @returns {Promise<any>} `null` when the value is missing, unreadable or damaged.
 */
export async function readStoredJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}
