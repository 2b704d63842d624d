import { addBusinessDays } from 'date-fns/addBusinessDays';
import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays } from './dates';

export const MIN_FORECAST_SPRINT_COUNT = 3;
/** Ten years. A slower pace gives no date. */
const MAX_WEEKDAY_COUNT = 2610;

/**
 * @typedef {object} Forecast
 * @property {'available'|'released'|'no_remaining_points'|'too_few_sprints'|'no_pace'} status
 * @property {string|null} likelyDate At the average pace.
 * @property {string|null} earliestDate At the pace of the fastest sprint.
 * @property {string|null} latestDate At the pace of the slowest; null if it finished nothing.
 */

/** A sprint that has only weekend days counts as one weekday. */
function countWeekdays({ startDate, endDate }) {
  const dayAfterEnd = parseISO(addCalendarDays(endDate, 1));
  return Math.max(differenceInBusinessDays(dayAfterEnd, parseISO(startDate)), 1);
}

function calculateFinishDate(remainingPoints, sprints, today) {
  const donePoints = sprints.reduce((sum, sprint) => sum + sprint.donePoints, 0);
  const elapsedCount = sprints.reduce((sum, sprint) => sum + countWeekdays(sprint), 0);
  const neededCount = Math.ceil((remainingPoints * elapsedCount) / donePoints);
  if (neededCount > MAX_WEEKDAY_COUNT) return null;
  return format(addBusinessDays(parseISO(today), neededCount), 'yyyy-MM-dd');
}

function omitDates(status) {
  return { status, likelyDate: null, earliestDate: null, latestDate: null };
}

/**
 * Projects `remainingPoints` over the weekdays after `today`. A pace is done points per weekday.
 * @param {{remainingPoints: number, sprints: object[], today: string, isReleased?: boolean}} options
 *   `sprints` are the closed sprints that set the pace.
 * @returns {Forecast}
 */
export function calculateForecast({ remainingPoints, sprints, today, isReleased = false }) {
  if (isReleased) return omitDates('released');
  if (remainingPoints === 0) return omitDates('no_remaining_points');
  if (sprints.length < MIN_FORECAST_SPRINT_COUNT) return omitDates('too_few_sprints');
  const likelyDate = calculateFinishDate(remainingPoints, sprints, today);
  if (likelyDate === null) return omitDates('no_pace');

  const dates = sprints.map((sprint) => calculateFinishDate(remainingPoints, [sprint], today));
  const sortedDates = dates.filter(Boolean).sort();
  return {
    status: 'available',
    likelyDate,
    earliestDate: sortedDates[0],
    latestDate: dates.includes(null) ? null : sortedDates.at(-1),
  };
}

/**
 * Returns how an available forecast compares with `dueDate`.
 * @returns {'onTrack'|'atRisk'|'late'} `atRisk`: on time at the average pace, but not the slowest.
 */
export function compareForecast({ likelyDate, latestDate }, dueDate) {
  if (likelyDate > dueDate) return 'late';
  return latestDate === null || latestDate > dueDate ? 'atRisk' : 'onTrack';
}
