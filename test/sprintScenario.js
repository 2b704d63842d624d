import { addCalendarDays, getDateInZone } from '../src/domain/dates';
import { buildItem, buildSprint } from './builders';
import { renderApp } from './renderApp';

/** Returns the date `dayCount` days from today in the test project's time zone. */
export const getRelativeDate = (dayCount) => addCalendarDays(getDateInZone('UTC'), dayCount);

/** Builds Sprint 1, active with four days left, holding A (5 points, done) and B (3 points). */
export function buildActiveSprint(fields) {
  const sprint = buildSprint({
    state: 'active',
    startDate: getRelativeDate(-4),
    endDate: getRelativeDate(4),
    committedPoints: 8,
    ...fields,
  });
  const items = [
    buildItem({ title: 'A', points: 5, status: 'done', sprintId: sprint.id }),
    buildItem({ title: 'B', points: 3, sprintId: sprint.id }),
  ];
  return { sprint, items };
}

export const renderAppOnScrumBoard = (options) => renderApp({ screen: 'ScrumBoard', ...options });
