import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

const MINUTES_PER_HOUR = 60;

/**
 * Flattens `activities` into list rows, with a heading before each day in the device's time zone.
 * @param {{id: string, at: string}[]} activities Newest first.
 * @returns {({id: string, day: string} | {id: string, activity: object})[]}
 */
export function buildActivityRows(activities) {
  const rows = [];
  const days = new Set();
  for (const activity of activities) {
    const day = format(activity.at, 'yyyy-MM-dd');
    if (!days.has(day)) rows.push({ id: day, day });
    days.add(day);
    rows.push({ id: activity.id, activity });
  }
  return rows;
}

/**
 * Returns the age of an instant from today, or null for an earlier day. An instant after `now`,
 * which a slow device clock produces, has the unit "now".
 * @param {string} instant
 * @param {number} now
 * @returns {{unit: 'now' | 'minutes' | 'hours', count: number} | null}
 */
export function getAgeToday(instant, now) {
  if (differenceInCalendarDays(now, instant) > 0) return null;
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return { unit: 'now', count: 0 };
  if (minuteCount < MINUTES_PER_HOUR) return { unit: 'minutes', count: minuteCount };
  return { unit: 'hours', count: Math.floor(minuteCount / MINUTES_PER_HOUR) };
}
