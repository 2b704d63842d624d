import { findTimeZones, formatTimeInZone } from './timeZones';

const findIds = (query, pinnedIds = []) => findTimeZones(query, pinnedIds).map(({ id }) => id);

it.each([
  ['los angeles', 'America/Los_Angeles'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['united states pacific', 'America/Los_Angeles'],
  [' São Paulo ', 'America/Sao_Paulo'],
  ['japan', 'Asia/Tokyo'],
  ['utc', 'UTC'],
])('finds %j', (query, expected) => {
  expect(findIds(query)).toContain(expected);
});

it('requires every word of the query', () => {
  expect(findIds('japan oslo')).toEqual([]);
});

it('lists pinned zones first and once, including an alias that the list lacks', () => {
  const ids = findIds('', ['Asia/Calcutta', 'Europe/Oslo', 'Europe/Oslo']);

  expect(ids.slice(0, 4)).toEqual(['Asia/Calcutta', 'Europe/Oslo', 'UTC', 'Africa/Abidjan']);
  expect(new Set(ids).size).toBe(ids.length);
});

it('formats the local time, or returns null for an unknown zone', () => {
  const instant = Date.parse('2027-03-08T02:05:00Z');

  expect(formatTimeInZone('America/Los_Angeles', instant)).toMatch(/^Sun,? 18:05$/);
  expect(formatTimeInZone('Europe/Atlantis', instant)).toBeNull();
});
