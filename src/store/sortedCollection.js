import { shallow } from 'zustand/vanilla/shallow';

// Above this many changed records, one sort is cheaper than a splice for each.
const MAX_SPLICE_COUNT = 64;

/** @typedef {{byId: Map<string, object>, list: object[]}} SortedCollection */

/** @type {SortedCollection} */
export const EMPTY_COLLECTION = { byId: new Map(), list: [] };

function findSortedIndex(list, record, compare) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(list[middle], record) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a copy of the sorted `list` without `removed` and with `added`. */
export function updateSortedList(list, { removed, added }, compare) {
  if (removed.length + added.length > MAX_SPLICE_COUNT) {
    const removedSet = new Set(removed);
    return [...list.filter((record) => !removedSet.has(record)), ...added].sort(compare);
  }
  const next = list.slice();
  removed.forEach((record) => next.splice(findSortedIndex(next, record, compare), 1));
  added.forEach((record) => next.splice(findSortedIndex(next, record, compare), 0, record));
  return next;
}

/**
 * Builds the collection of `records`, reusing each equal record of `previous`, and `previous`
 * itself when nothing changed, so that selectors can compare by identity.
 *
 * @param {SortedCollection} previous
 * @param {Map<string, object>} records Becomes the collection's `byId`; pass a copy.
 * @param {(first: object, second: object) => number} compare A total order.
 */
export function reconcileCollection(previous, records, compare) {
  const removed = [];
  const added = [];
  let retainedIdCount = 0;
  records.forEach((record, id) => {
    const previousRecord = previous.byId.get(id);
    if (previousRecord) retainedIdCount += 1;
    if (previousRecord === record) return;
    if (shallow(previousRecord, record)) {
      records.set(id, previousRecord);
      return;
    }
    if (previousRecord) removed.push(previousRecord);
    added.push(record);
  });
  if (retainedIdCount < previous.byId.size) {
    previous.byId.forEach((record, id) => {
      if (!records.has(id)) removed.push(record);
    });
  }

  const difference = { removed, added };
  if (removed.length + added.length === 0) return { collection: previous, difference };
  const list = updateSortedList(previous.list, difference, compare);
  return { collection: { byId: records, list }, difference };
}
