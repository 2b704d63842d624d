import {
  addCalendarDays,
  formatCalendarDate,
  formatDateRange,
  getDaysBetween,
  getDateInZone,
} from './dates';

it.each([
  ['America/Los_Angeles', '2027-03-19'],
  ['Pacific/Auckland', '2027-03-20'],
])('reads the date of an instant in %s', (timeZone, expected) => {
  expect(getDateInZone(timeZone, '2027-03-20T00:30:00Z')).toBe(expected);
});

it("uses the device's zone for one that it does not know", () => {
  const localNoon = new Date(2027, 2, 19, 12);
  expect(getDateInZone('Mars/Olympus', localNoon)).toBe('2027-03-19');
});

it('counts days in both directions', () => {
  expect(getDaysBetween('2027-03-08', '2027-03-19')).toBe(11);
  expect(getDaysBetween('2027-03-19', '2027-03-17')).toBe(-2);
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('formats a calendar date as that date', () => {
  expect(formatCalendarDate('2027-03-08')).toBe('8 Mar');
});

it.each([
  ['2027-03-08', '2027-03-19', '8 – 19 Mar'],
  ['2027-03-22', '2027-04-02', '22 Mar – 2 Apr'],
  ['2026-12-28', '2027-01-08', '28 Dec 2026 – 8 Jan 2027'],
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
