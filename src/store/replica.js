/**
 * The server's records of one project at one version. It is never modified in place.
 *
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {object} Replica
 * @property {number} version The cursor.
 * @property {Schemas['Project']} project
 * @property {Map<string, Schemas['Member']>} members By user id.
 * @property {Map<string, Schemas['Item']>} items
 * @property {Map<string, Schemas['Sprint']>} sprints
 * @property {Map<string, Schemas['Release']>} releases
 */

const COLLECTION_NAMES = ['members', 'items', 'sprints', 'releases'];

/**
 * @param {Replica|null} replica Null for a full load.
 * @param {Partial<Schemas['Changes']>} changes
 * @returns {Replica} Collections without a change keep their identity.
 */
export function applyChanges(replica, changes) {
  const next = { version: changes.version, project: changes.project ?? replica.project };
  for (const name of COLLECTION_NAMES) {
    const records = changes[name] ?? [];
    const tombstones = (changes.deleted ?? []).filter(({ type }) => `${type}s` === name);
    const isUnchanged = replica && records.length === 0 && tombstones.length === 0;
    next[name] = isUnchanged ? replica[name] : new Map(replica?.[name]);
    // Tombstones first: a member who left and joined again is in both lists.
    tombstones.forEach(({ id }) => next[name].delete(id));
    records.forEach((record) => next[name].set(record.id ?? record.userId, record));
  }
  return next;
}

/** Returns the ids whose record was added, replaced or removed between two Maps of a replica. */
export function findChangedIds(previous, next) {
  const ids = [];
  if (previous === next) return ids;
  let retainedCount = 0;
  next.forEach((record, id) => {
    const previousRecord = previous.get(id);
    if (previousRecord) retainedCount += 1;
    if (previousRecord !== record) ids.push(id);
  });
  if (retainedCount < previous.size) previous.forEach((_, id) => next.has(id) || ids.push(id));
  return ids;
}

/** Returns the changes that a socket event stands for, or null if it carries no synced record. */
export function convertEventToChanges({ type, version, data }) {
  if (type === 'project.updated') return { version, project: data };
  const [recordType, action] = type.split('.');
  if (!['item', 'sprint', 'release'].includes(recordType)) return null;
  return action === 'deleted'
    ? { version, deleted: [{ type: recordType, id: data.id }] }
    : { version, [`${recordType}s`]: [data] };
}
