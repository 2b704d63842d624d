import { compareValues } from './compareValues';
import { countRangeDays } from './dateRange';
import { addCalendarDays, getDaysBetween } from './dates';
import { isFinished } from './status';

const STATE_ORDER = ['active', 'planned', 'closed'];
const CADENCE_DAYS = 14;
const MIN_CADENCE_SPRINT_DAYS = 11;

function compareSprints(first, second) {
  if (first.state !== second.state) {
    return STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state);
  }
  const dateOrder =
    first.state === 'closed'
      ? Date.parse(second.closedAt) - Date.parse(first.closedAt)
      : compareValues(first.startDate, second.startDate);
  return dateOrder || compareValues(first.id, second.id);
}

/** Returns the active sprint, then planned ones by start date, then closed ones, latest first. */
export function sortSprints(sprints) {
  return [...sprints].sort(compareSprints);
}

/** Returns the project's active sprint, or null. */
export function findActiveSprint(sprints) {
  return sprints.find((sprint) => sprint.state === 'active') ?? null;
}

/** Returns the planned sprints, by start date. */
export function getPlannedSprints(sprints) {
  return sortSprints(sprints.filter((sprint) => sprint.state === 'planned'));
}

function getDatesFollowing(previous) {
  const dayCount = countRangeDays(previous);
  // A two-week sprint that leaves out a weekend keeps its weekdays: 4–15 January, then 18–29.
  if (dayCount >= MIN_CADENCE_SPRINT_DAYS && dayCount <= CADENCE_DAYS) {
    return {
      startDate: addCalendarDays(previous.startDate, CADENCE_DAYS),
      endDate: addCalendarDays(previous.endDate, CADENCE_DAYS),
    };
  }
  return getTwoWeeksFrom(addCalendarDays(previous.endDate, 1));
}

function getTwoWeeksFrom(startDate) {
  return { startDate, endDate: addCalendarDays(startDate, CADENCE_DAYS - 1) };
}

/**
 * Returns the two weeks that follow the latest sprint, or that begin today if those have begun.
 * @returns {{startDate: string, endDate: string}}
 */
export function getDefaultSprintDates(sprints, today) {
  const [latest] = [...sprints].sort((first, second) =>
    compareValues(second.endDate, first.endDate)
  );
  const dates = latest && getDatesFollowing(latest);
  return dates && dates.startDate >= today ? dates : getTwoWeeksFrom(today);
}

/**
 * Returns how far `today` is from the start of a planned sprint or the end of an active one.
 * @returns {{kind: 'startsIn'|'readyToStart'|'daysLeft'|'lastDay'|'daysOver', dayCount: number}}
 */
export function getSprintCountdown({ state, startDate, endDate }, today) {
  if (state === 'planned') {
    const dayCount = Math.max(getDaysBetween(today, startDate), 0);
    return { kind: dayCount > 0 ? 'startsIn' : 'readyToStart', dayCount };
  }
  const daysLeft = getDaysBetween(today, endDate);
  if (daysLeft === 0) return { kind: 'lastDay', dayCount: 0 };
  return { kind: daysLeft > 0 ? 'daysLeft' : 'daysOver', dayCount: Math.abs(daysLeft) };
}

/** Counts what closing a sprint with `items` moves out of it. Tasks follow their story. */
export function countUnfinishedItems(items) {
  const unfinishedItems = items.filter((item) => !isFinished(item.status));
  return {
    storyCount: unfinishedItems.filter((item) => item.type === 'story').length,
    issueCount: unfinishedItems.filter((item) => item.type === 'issue').length,
  };
}
