import { compareValues } from './compareValues';
import { addCalendarDays } from './dates';
import { countUnresolvedIssues } from './issues';
import { formatItemKey } from './itemKey';
import { calculateReleaseProgress, calculateSprintProgress } from './progress';
import { searchItems } from './search';
import { isFinished } from './status';

const SUGGESTED_LENGTH_DAYS = 28;

function compareReleases(first, second) {
  if (first.state !== second.state) return first.state === 'open' ? -1 : 1;
  if (first.state === 'released') return compareValues(second.releasedAt, first.releasedAt);
  return (
    compareValues(first.dueDate === null, second.dueDate === null) ||
    compareValues(first.dueDate, second.dueDate) ||
    compareValues(first.startDate, second.startDate) ||
    first.name.localeCompare(second.name, 'en', { numeric: true })
  );
}

/** Returns the open releases by due date, undated ones last, then released ones, latest first. */
export function sortReleases(releases) {
  return [...releases].sort(compareReleases);
}

/** Returns the releases that accept items, the one due first at the start. */
export function getOpenReleases(releases) {
  return sortReleases(releases.filter((release) => release.state === 'open'));
}

/** Returns the date four weeks after the start, or after today if the release has begun. */
export function getSuggestedDueDate(startDate, today) {
  return addCalendarDays(startDate > today ? startDate : today, SUGGESTED_LENGTH_DAYS);
}

/** Rounds to a whole percent, but to 0 only when nothing is done and to 100 only when all is. */
function calculatePercent({ doneCount, totalCount }) {
  if (doneCount === 0) return 0;
  if (doneCount === totalCount) return 100;
  return Math.min(Math.max(Math.round((100 * doneCount) / totalCount), 1), 99);
}

/**
 * Returns the figures of a release that holds `items`.
 * @returns {{percent: number, doneCount: number, totalCount: number, donePoints: number,
 *   totalPoints: number, unestimatedCount: number, openIssueCount: number}}
 */
export function summarizeRelease(items) {
  const progress = calculateReleaseProgress(items);
  return {
    ...progress,
    ...calculateSprintProgress(items),
    percent: calculatePercent(progress),
    openIssueCount: countUnresolvedIssues(items),
  };
}

/**
 * Returns the stories and issues that can be added to a release and match `query`.
 * Unfinished ones come first. Work that has shipped in a release is never offered.
 * @param {{items: object[], releases: object[], projectKey: string, query: string}} options
 */
export function findAddableItems({ items, releases, projectKey, query }) {
  const releasedIds = new Set(
    releases.filter((release) => release.state === 'released').map((release) => release.id)
  );
  const matches = searchItems(items, query, projectKey).filter(
    (item) => item.type !== 'task' && !(releasedIds.has(item.releaseId) && isFinished(item.status))
  );
  return [
    ...matches.filter((item) => !isFinished(item.status)),
    ...matches.filter((item) => isFinished(item.status)),
  ];
}

/**
 * Returns plain-text notes that list the finished stories and issues among `items`.
 * @param {object} options
 * @param {string} options.title
 * @param {{story: string, issue: string}} options.headings
 * @param {object[]} options.items
 * @param {string} options.projectKey
 */
export function formatReleaseNotes({ title, headings, items, projectKey }) {
  const sections = Object.entries(headings).flatMap(([type, heading]) => {
    const lines = items
      .filter((item) => item.type === type && isFinished(item.status))
      .map((item) => `- ${item.title} (${formatItemKey(projectKey, item.number)})`);
    return lines.length > 0 ? [[heading, ...lines].join('\n')] : [];
  });
  return [title, ...sections].join('\n\n');
}
