import { formatCalendarDate } from '../domain/dates';
import { useToday } from './useProjectData';

/** Returns a function that formats a calendar date as "5 Feb", with the year if it is another. */
export function useFormatDate() {
  const year = useToday().slice(0, 4);
  return (date) => formatCalendarDate(date, date.startsWith(year) ? 'd MMM' : 'd MMM yyyy');
}
