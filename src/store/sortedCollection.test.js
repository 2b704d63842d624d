import { EMPTY_COLLECTION, reconcileCollection } from './sortedCollection';

const compareById = (first, second) => first.id.localeCompare(second.id);
const indexById = (...records) => new Map(records.map((record) => [record.id, record]));

function reconcile(previous, confirmed, overrides) {
  return reconcileCollection(previous, { confirmed, overrides }, compareById).collection;
}

it('keeps the list when an override that equals its confirmed record is dropped', () => {
  const confirmed = indexById({ id: 'a', points: 5 });
  const overridden = reconcile(EMPTY_COLLECTION, confirmed, indexById({ id: 'a', points: 5 }));

  expect(reconcile(overridden, confirmed, new Map()).list).toBe(overridden.list);
});
