import { addCalendarDays, getDaysBetween } from './dates';

/**
 * @param {{startDate: string, endDate: string | null}} range A range without an end is valid.
 * @param {{min: 1|2, max: number}} dayLimits Limits on the length, counting both ends.
 * @returns {'endBeforeStart'|'endNotAfterStart'|'tooLong'|null}
 */
export function validateDateRange({ startDate, endDate }, dayLimits) {
  if (endDate === null) return null;
  const dayCount = countRangeDays({ startDate, endDate });
  if (dayCount < dayLimits.min) return dayLimits.min === 1 ? 'endBeforeStart' : 'endNotAfterStart';
  return dayCount > dayLimits.max ? 'tooLong' : null;
}

/** Returns the number of dates in the range, counting both ends. */
export function countRangeDays({ startDate, endDate }) {
  return getDaysBetween(startDate, endDate) + 1;
}

/** Sets the start date. If the range would get too short, the end moves too, keeping the length. */
export function moveRangeStart(range, startDate, dayLimits) {
  const movedRange = { startDate, endDate: range.endDate };
  if (range.endDate === null || countRangeDays(movedRange) >= dayLimits.min) return movedRange;
  const offset = Math.max(countRangeDays(range), dayLimits.min) - 1;
  return { startDate, endDate: addCalendarDays(startDate, offset) };
}
