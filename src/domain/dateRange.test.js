import { moveRangeStart, validateDateRange } from './dateRange';

describe('validateDateRange', () => {
  it.each([
    ['2027-03-07', 'endNotAfterStart'],
    ['2027-03-08', 'endNotAfterStart'],
    ['2027-03-09', null],
    ['2027-03-17', null],
    ['2027-03-18', 'tooLong'],
    [null, null],
  ])('validates 8 March to %s, with a limit of 10 days, as %s', (endDate, expected) => {
    expect(validateDateRange({ startDate: '2027-03-08', endDate }, 10)).toBe(expected);
  });
});

describe('moveRangeStart', () => {
  const range = { startDate: '2027-03-08', endDate: '2027-03-19' };

  it('keeps an end date that is still after the start', () => {
    expect(moveRangeStart(range, '2027-03-10').endDate).toBe('2027-03-19');
  });

  it('keeps a range without an end open', () => {
    expect(moveRangeStart({ ...range, endDate: null }, '2027-03-22').endDate).toBeNull();
  });

  it('keeps the length when the start passes the end', () => {
    expect(moveRangeStart(range, '2027-03-22').endDate).toBe('2027-04-02');
  });
});
