import { moveRangeStart, validateDateRange } from './dateRange';

const DAY_LIMITS = { min: 2, max: 10 };
const ONE_DAY_LIMITS = { min: 1, max: 10 };

describe('validateDateRange', () => {
  it.each([
    ['2027-03-07', 'endNotAfterStart'],
    ['2027-03-08', 'endNotAfterStart'],
    ['2027-03-09', null],
    ['2027-03-17', null],
    ['2027-03-18', 'tooLong'],
    [null, null],
  ])('validates 8 March to %s, with a limit of 10 days, as %s', (endDate, expected) => {
    expect(validateDateRange({ startDate: '2027-03-08', endDate }, DAY_LIMITS)).toBe(expected);
  });

  it.each([
    ['2027-03-07', 'endBeforeStart'],
    ['2027-03-08', null],
  ])('validates 8 March to %s, with a minimum of one day, as %s', (endDate, expected) => {
    expect(validateDateRange({ startDate: '2027-03-08', endDate }, ONE_DAY_LIMITS)).toBe(expected);
  });
});

describe('moveRangeStart', () => {
  const range = { startDate: '2027-03-08', endDate: '2027-03-19' };

  it('keeps an end date that is still after the start', () => {
    expect(moveRangeStart(range, '2027-03-10', DAY_LIMITS).endDate).toBe('2027-03-19');
  });

  it('keeps an end date that equals the start only with a minimum of one day', () => {
    expect(moveRangeStart(range, '2027-03-19', ONE_DAY_LIMITS).endDate).toBe('2027-03-19');
    expect(moveRangeStart(range, '2027-03-19', DAY_LIMITS).endDate).toBe('2027-03-30');
  });

  it('keeps a range without an end open', () => {
    expect(
      moveRangeStart({ ...range, endDate: null }, '2027-03-22', DAY_LIMITS).endDate
    ).toBeNull();
  });

  it('keeps the length when the start passes the end', () => {
    expect(moveRangeStart(range, '2027-03-22', DAY_LIMITS).endDate).toBe('2027-04-02');
  });
});
