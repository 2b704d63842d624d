import * as fc from 'fast-check';
import vectors from '../../test/vectors/rules.json';
import { calculateMoveRanks, compareByRank, getRankBetween } from './rank';

const buildItems = (ranks) => ranks.map((rank, index) => ({ id: `i${index}`, rank }));

function applyMove(items, itemId, anchor) {
  const changes = calculateMoveRanks(items, itemId, anchor);
  const moved = items.map((item) => changes.find(({ id }) => id === item.id) ?? item);
  return moved.sort(compareByRank).map((item) => item.id);
}

it.each(vectors.rank)('ranks between $before and $after', ({ before, after, expected }) => {
  expect(getRankBetween(before, after)).toBe(expected);
});

it('orders upper case ranks before lower case ones, and equal ranks by id', () => {
  const items = buildItems(['a0', 'a0', 'Zz']).reverse();
  expect(items.sort(compareByRank).map((item) => item.id)).toEqual(['i2', 'i0', 'i1']);
});

it('changes one rank when the neighbors differ', () => {
  const changes = calculateMoveRanks(buildItems(['a0', 'a1', 'a2']), 'i2', { afterId: 'i0' });
  expect(changes).toEqual([{ id: 'i2', rank: 'a0V' }]);
});

it.each([{ afterId: 'i0' }, { afterId: 'deleted' }, {}])('changes nothing for %j', (anchor) => {
  expect(calculateMoveRanks(buildItems(['a0', 'a1']), 'i1', anchor)).toEqual([]);
});

it('puts an item next to its anchor and keeps the rest in order, whatever ranks are equal', () => {
  const ranks = fc.array(fc.constantFrom('Zz', 'a0', 'a0V', 'a1'), { minLength: 2, maxLength: 8 });
  const property = fc.property(
    ranks,
    fc.nat(),
    fc.nat(),
    fc.boolean(),
    (list, from, to, isAfter) => {
      const items = buildItems(list).sort(compareByRank);
      const expected = items.map((item) => item.id);
      const [itemId] = expected.splice(from % items.length, 1);
      const anchorId = expected[to % expected.length];
      expected.splice(expected.indexOf(anchorId) + Number(isAfter), 0, itemId);

      const anchor = isAfter ? { afterId: anchorId } : { beforeId: anchorId };
      expect(applyMove(items, itemId, anchor)).toEqual(expected);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
