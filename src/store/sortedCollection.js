import { shallow } from 'zustand/vanilla/shallow';
import { findChangedIds } from './replica';

// Above this many changed records, one sort is cheaper than a splice for each.
const MAX_SPLICE_COUNT = 64;

/**
 * Confirmed records with overrides on top, so that an edit copies no Map of the whole project.
 *
 * @typedef {object} SortedCollection
 * @property {Map<string, object>} confirmed
 * @property {Map<string, object|undefined>} overrides Undefined hides the confirmed record.
 * @property {object[]} list The resulting records, sorted.
 */

/** @type {SortedCollection} */
export const EMPTY_COLLECTION = { confirmed: new Map(), overrides: new Map(), list: [] };

export function getRecord({ confirmed, overrides }, id) {
  return overrides.has(id) ? overrides.get(id) : confirmed.get(id);
}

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
 * Builds the collection of `confirmed` and `overrides`. An override that equals the previous record
 * is replaced by it, and an unchanged list is reused, so that selectors can compare by identity.
 *
 * @param {SortedCollection} previous
 * @param {(first: object, second: object) => number} compare A total order.
 */
export function reconcileCollection(previous, { confirmed, overrides }, compare) {
  const candidateIds = new Set([
    ...findChangedIds(previous.confirmed, confirmed),
    ...previous.overrides.keys(),
    ...overrides.keys(),
  ]);
  const difference = { removed: [], added: [] };
  candidateIds.forEach((id) => {
    const previousRecord = getRecord(previous, id);
    // Once the override is dropped, the record then keeps its identity.
    if (overrides.has(id) && shallow(overrides.get(id), confirmed.get(id))) {
      overrides.set(id, confirmed.get(id));
    }
    const record = getRecord({ confirmed, overrides }, id);
    if (overrides.has(id) && shallow(previousRecord, record)) {
      overrides.set(id, previousRecord);
    } else if (previousRecord !== record) {
      if (previousRecord) difference.removed.push(previousRecord);
      if (record) difference.added.push(record);
    }
  });

  const isUnchanged = difference.removed.length + difference.added.length === 0;
  const list = isUnchanged ? previous.list : updateSortedList(previous.list, difference, compare);
  return { collection: { confirmed, overrides, list }, difference };
}
