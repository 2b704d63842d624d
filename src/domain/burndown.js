import { addCalendarDays, getDaysBetween, getDateInZone } from './dates';

/**
 * @typedef {object} BurndownDay
 * @property {string} date
 * @property {number|null} remainingPoints Null in the future, and before the first known day.
 * @property {number|null} totalPoints
 * @property {number|null} idealPoints
 */

const UNKNOWN_POINTS = { remainingPoints: null, totalPoints: null };

/**
 * Builds a burndown: past days from `history`, today from `progress`.
 * A day missing from `history` carries the previous value. Before the start date, `progress`
 * is shown on the first day.
 * @param {object} options
 * @param {{startDate: string, endDate: string|null, committedPoints: number}} options.period
 *   Without `endDate` there is no ideal line.
 * @param {BurndownDay[]} options.history The server's series, possibly stale or empty.
 * @param {{donePoints: number, totalPoints: number}} options.progress
 * @param {string} options.today For a closed sprint, its closing day.
 * @returns {BurndownDay[]}
 */
export function buildBurndown({ period, history, progress, today }) {
  const { startDate, endDate, committedPoints } = period;
  const endIndex = getDaysBetween(startDate, endDate ?? startDate);
  const todayIndex = Math.max(getDaysBetween(startDate, today), 0);
  const recordedDays = new Map(getRecordedDays(history).map((day) => [day.date, day]));
  const livePoints = {
    remainingPoints: progress.totalPoints - progress.donePoints,
    totalPoints: progress.totalPoints,
  };

  let points = UNKNOWN_POINTS;
  return Array.from({ length: Math.max(endIndex, todayIndex) + 1 }, (_, index) => {
    const date = addCalendarDays(startDate, index);
    if (index < todayIndex) points = recordedDays.get(date) ?? points;
    else points = index === todayIndex ? livePoints : UNKNOWN_POINTS;
    return {
      date,
      remainingPoints: points.remainingPoints,
      totalPoints: points.totalPoints,
      idealPoints:
        endDate && (committedPoints * Math.max(endIndex - index, 0)) / Math.max(endIndex, 1),
    };
  });
}

/** Returns the days of `burndown` that have a value. The last one is today or the closing day. */
export function getRecordedDays(burndown) {
  return burndown.filter((day) => day.remainingPoints !== null);
}

/**
 * Returns the day on which a sprint closed or a release was released, with its points if `history`
 * has them. The server's date comes first, since a later change of time zone does not move it.
 * @param {BurndownDay[]|undefined} history Loaded after `closedAt`.
 * @returns {{date: string, progress?: {donePoints: number, totalPoints: number}}}
 */
export function findClosingDay(history, closedAt, timeZone) {
  const day = getRecordedDays(history ?? []).at(-1);
  if (!day) return { date: getDateInZone(timeZone, closedAt) };
  const { date, remainingPoints, totalPoints } = day;
  return { date, progress: { donePoints: totalPoints - remainingPoints, totalPoints } };
}

/**
 * Maps a burndown onto a `width` × `height` area whose origin is at the top left.
 * @param {BurndownDay[]} burndown
 * @returns {{remaining: {x: number, y: number}[], ideal: {x: number, y: number}[]}}
 */
export function plotBurndown(burndown, { width, height }) {
  const maxPoints = burndown.reduce(
    (max, day) => Math.max(max, day.remainingPoints ?? 0, day.idealPoints ?? 0),
    1
  );
  const stepWidth = width / Math.max(burndown.length - 1, 1);
  const plotField = (field) =>
    burndown.flatMap((day, index) =>
      day[field] === null ? [] : { x: index * stepWidth, y: height * (1 - day[field] / maxPoints) }
    );
  return { remaining: plotField('remainingPoints'), ideal: plotField('idealPoints') };
}
