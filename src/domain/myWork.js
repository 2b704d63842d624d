import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, getDateInZone } from './dates';
import { getBoardColumn } from './status';

/** Returns the last calendar date before `today` that is a Monday to Friday. */
export function getLastWorkingDay(today) {
  const previousDay = addCalendarDays(today, -1);
  return isWeekend(parseISO(previousDay)) ? getLastWorkingDay(previousDay) : previousDay;
}

/**
 * Groups the items assigned to `userId` by board column. `done` holds only those finished on or
 * after `sinceDate`. In each group the active sprint's items come first, in rank order.
 * @param {object} options
 * @param {object[]} options.items In rank order.
 * @param {string} options.userId
 * @param {string} [options.activeSprintId]
 * @param {string} options.sinceDate
 * @param {string} options.timeZone
 * @returns {{in_progress: object[], todo: object[], done: object[]}}
 */
export function groupMyWork({ items, userId, activeSprintId, sinceDate, timeZone }) {
  const assignedItems = items.filter((item) => item.assigneeId === userId);
  const orderedItems = [
    ...assignedItems.filter((item) => item.sprintId === activeSprintId),
    ...assignedItems.filter((item) => item.sprintId !== activeSprintId),
  ];
  const filterColumn = (column) => orderedItems.filter((item) => getBoardColumn(item) === column);
  return {
    in_progress: filterColumn('in_progress'),
    todo: filterColumn('todo'),
    done: filterColumn('done').filter(
      (item) => item.doneAt && getDateInZone(timeZone, item.doneAt) >= sinceDate
    ),
  };
}
