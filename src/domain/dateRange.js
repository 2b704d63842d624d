import { addCalendarDays, getDaysBetween } from './dates';

/**
 * @param {{startDate: string, endDate: string | null}} range A range without an end is valid.
 * @param {number} maxDayCount Limit on the length, counting both ends.
 * @returns {'endNotAfterStart'|'tooLong'|null}
 */
export function validateDateRange({ startDate, endDate }, maxDayCount) {
  if (endDate === null) return null;
  if (endDate <= startDate) return 'endNotAfterStart';
  return countRangeDays({ startDate, endDate }) > maxDayCount ? 'tooLong' : null;
}

/** Returns the number of dates in the range, counting both ends. */
export function countRangeDays({ startDate, endDate }) {
  return getDaysBetween(startDate, endDate) + 1;
}

/** Sets the start date. If it reaches the end date, the end moves too, keeping the length. */
export function moveRangeStart(range, startDate) {
  if (range.endDate === null || startDate < range.endDate)
    return { startDate, endDate: range.endDate };
  const offset = Math.max(getDaysBetween(range.startDate, range.endDate), 1);
  return { startDate, endDate: addCalendarDays(startDate, offset) };
}
