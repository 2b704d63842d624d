import { applyChanges, findChangedIds } from '../store/replica';

// 32 items with descriptions at the length limit stay under Android's 2 MB for one value.
const ITEMS_PER_SHARD = 32;

// A shard is named after its collection. Items are split by number, which never changes.
const getItemShardIndex = (item) => Math.floor(item.number / ITEMS_PER_SHARD);

/** Returns the records of each shard that differs between two replicas, by shard name. */
export function findChangedShards(previous, replica) {
  const shards = new Map();
  for (const name of ['members', 'sprints', 'releases']) {
    if (previous?.[name] !== replica[name]) shards.set(name, Array.from(replica[name].values()));
  }
  if (previous?.items === replica.items) return shards;

  const itemsByIndex = new Map();
  for (const id of findChangedIds(previous?.items ?? new Map(), replica.items)) {
    itemsByIndex.set(getItemShardIndex(replica.items.get(id) ?? previous.items.get(id)), []);
  }
  replica.items.forEach((item) => itemsByIndex.get(getItemShardIndex(item))?.push(item));
  itemsByIndex.forEach((items, index) => shards.set(`items-${index}`, items));
  return shards;
}

/** @param {[string, object[]][]} shards The name and records of every shard. */
export function assembleReplica({ version, project }, shards) {
  const changes = { version, project, members: [], items: [], sprints: [], releases: [] };
  for (const [name, records] of shards) changes[name.split('-')[0]].push(...records);
  return applyChanges(null, changes);
}
