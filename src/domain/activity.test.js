import { buildActivityRows, getAgeToday } from './activity';

const getLocalInstant = (text) => new Date(text).toISOString();

describe('buildActivityRows', () => {
  it('puts a heading before each local day', () => {
    const activities = [
      { id: 'c', at: getLocalInstant('2027-03-09T09:00') },
      { id: 'b', at: getLocalInstant('2027-03-09T00:01') },
      { id: 'a', at: getLocalInstant('2027-03-08T23:59') },
    ];

    const rowIds = buildActivityRows(activities).map((row) => row.id);

    expect(rowIds).toEqual(['2027-03-09', 'c', 'b', '2027-03-08', 'a']);
  });
});

describe('getAgeToday', () => {
  const now = new Date('2027-03-09T12:00').getTime();

  it.each([
    { at: '2027-03-09T12:05', expected: { unit: 'now', count: 0 } },
    { at: '2027-03-09T11:59:30', expected: { unit: 'now', count: 0 } },
    { at: '2027-03-09T11:01', expected: { unit: 'minutes', count: 59 } },
    { at: '2027-03-09T09:30', expected: { unit: 'hours', count: 2 } },
    { at: '2027-03-08T23:59', expected: null },
  ])('returns $expected at noon for $at', ({ at, expected }) => {
    expect(getAgeToday(getLocalInstant(at), now)).toEqual(expected);
  });
});
