import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string. `parseISO` reads it as local midnight and `format`
// writes local time, so the device's time zone cancels out.

const formattersByZone = new Map();

function createZoneFormatter(timeZone) {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' };
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    // An old phone lacks recently named zones. Its own zone is the closest that it knows.
    return new Intl.DateTimeFormat('en-US', options);
  }
}

function getZoneFormatter(timeZone) {
  if (!formattersByZone.has(timeZone))
    formattersByZone.set(timeZone, createZoneFormatter(timeZone));
  return formattersByZone.get(timeZone);
}

/**
 * @param {string} timeZone IANA name.
 * @param {Date|number|string} [instant] Defaults to now.
 * @returns {string} The calendar date of `instant` in `timeZone`.
 */
export function getDateInZone(timeZone, instant = Date.now()) {
  const [month, day, year] = getZoneFormatter(timeZone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function getDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function addCalendarDays(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Formats a calendar date with a date-fns `pattern`, by default as "8 Mar". */
export function formatCalendarDate(date, pattern = 'd MMM') {
  return format(parseISO(date), pattern);
}

/** Returns "8 – 19 Mar", "22 Mar – 2 Apr" or "28 Dec 2026 – 8 Jan 2027". */
export function formatDateRange(startDate, endDate) {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const pattern = isSameYear ? 'd MMM' : 'd MMM yyyy';
  const start = formatCalendarDate(startDate, isSameMonth ? 'd' : pattern);
  return `${start} – ${formatCalendarDate(endDate, pattern)}`;
}
