import { addCalendarDays, getDateInZone } from './dates';
import { isFinished } from './status';

/** Sorts before every calendar date. */
const DISTANT_PAST = '';

/** Returns the number of `eventDates` up to each of `dates`, which must be in order. */
function accumulateCounts(eventDates, dates) {
  const sortedDates = [...eventDates].sort();
  let count = 0;
  return dates.map((date) => {
    while (count < sortedDates.length && sortedDates[count] <= date) count += 1;
    return count;
  });
}

/**
 * Returns the running totals of issues opened and fixed, for each day of `burndown`.
 * What happened up to an issue's import is dated before the first day.
 * @param {object} options
 * @param {object[]} options.items Only the issues among them count.
 * @param {{date: string}[]} options.burndown
 * @param {string} options.currentDate Later days are null.
 * @param {string} options.timeZone
 * @param {boolean} options.countsEarlierDays Whether what precedes the first day counts on it.
 * @returns {{date: string, openedCount: number|null, fixedCount: number|null}[]}
 */
export function countIssues({ items, burndown, currentDate, timeZone, countsEarlierDays }) {
  const dates = burndown.map((day) => day.date);
  // An instant in UTC before this date precedes the first day in every zone, and is not formatted.
  const earliestDate = addCalendarDays(dates[0], -1);

  function getEventDate({ importedAt }, instant) {
    if (instant === null || instant < earliestDate) return DISTANT_PAST;
    if (importedAt && Date.parse(instant) <= Date.parse(importedAt)) return DISTANT_PAST;
    return getDateInZone(timeZone, instant);
  }

  function countEvents(issues, field) {
    const eventDates = issues
      .map((issue) => getEventDate(issue, issue[field]))
      .filter((date) => countsEarlierDays || date >= dates[0]);
    return accumulateCounts(eventDates, dates);
  }

  const issues = items.filter((item) => item.type === 'issue');
  const openedCounts = countEvents(issues, 'createdAt');
  const fixedCounts = countEvents(
    issues.filter((issue) => isFinished(issue.status)),
    'doneAt'
  );
  return dates.map((date, index) => ({
    date,
    openedCount: date <= currentDate ? openedCounts[index] : null,
    fixedCount: date <= currentDate ? fixedCounts[index] : null,
  }));
}
