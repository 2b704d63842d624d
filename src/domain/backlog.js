import { matchesAssignee } from './filters';
import { isFinished } from './status';

/** @typedef {'unplanned' | 'noSprint'} BacklogView */
/** @typedef {{assignee: string | null, isUnestimated: boolean}} BacklogFilters */

/** @type {BacklogView[]} */
export const BACKLOG_VIEWS = ['unplanned', 'noSprint'];

/** @type {BacklogFilters} */
export const NO_FILTERS = { assignee: null, isUnestimated: false };

function splitByFinished(stories) {
  return {
    openStories: stories.filter((story) => !isFinished(story.status)),
    doneStories: stories.filter((story) => isFinished(story.status)),
  };
}

/**
 * Returns the stories of each view, in the order of `items`.
 * @param {object[]} items
 * @returns {Record<BacklogView, {openStories: object[], doneStories: object[]}>}
 */
export function selectStoriesByView(items) {
  const stories = items.filter((item) => !item.sprintId && item.type === 'story');
  return {
    unplanned: splitByFinished(stories.filter((story) => !story.releaseId)),
    noSprint: splitByFinished(stories),
  };
}

/** @param {BacklogFilters} filters */
export function hasActiveFilter(filters) {
  return filters.assignee !== null || filters.isUnestimated;
}

/**
 * @param {object[]} stories
 * @param {BacklogFilters} filters
 */
export function filterStories(stories, { assignee, isUnestimated }) {
  return stories.filter(
    (story) => matchesAssignee(story, assignee) && (!isUnestimated || story.points === null)
  );
}

/**
 * Counts the leading stories whose points fit in `capacity`. An unestimated story counts as 0.
 * @param {{points: number | null}[]} stories In rank order.
 * @param {number | null} capacity
 * @returns {number | null} null without a positive capacity, or when the stories total less.
 */
export function countStoriesInOneSprint(stories, capacity) {
  if (!capacity) return null;

  let totalPoints = 0;
  for (const [index, story] of stories.entries()) {
    totalPoints += story.points ?? 0;
    if (totalPoints === capacity) return index + 1;
    if (totalPoints > capacity) return index;
  }
  return null;
}

/**
 * Builds the list's rows: the open stories with the one-sprint divider, then the done group.
 * A story is its own row, so an unchanged story keeps its identity.
 * @param {{openStories: object[], doneStories: object[], capacity: number | null,
 *   isDoneExpanded: boolean}} backlog
 */
export function buildBacklogRows({ openStories, doneStories, capacity, isDoneExpanded }) {
  const rows = [...openStories];

  const dividerIndex = countStoriesInOneSprint(openStories, capacity);
  if (dividerIndex !== null) {
    rows.splice(dividerIndex, 0, { id: 'sprintDivider', type: 'sprintDivider', capacity });
  }
  if (doneStories.length > 0) {
    rows.push({
      id: 'doneHeader',
      type: 'doneHeader',
      storyCount: doneStories.length,
      isExpanded: isDoneExpanded,
    });
  }
  return isDoneExpanded ? rows.concat(doneStories) : rows;
}

function hasSameRowLayout(first, second) {
  if (first.type !== 'story') return Object.keys(first).every((key) => first[key] === second[key]);
  return (
    first.id === second.id &&
    first.title === second.title &&
    isFinished(first.status) === isFinished(second.status)
  );
}

/** Whether two results of `buildBacklogRows` have the same order, heights and draggable rows. */
export function haveSameLayout(firstRows, secondRows) {
  return (
    firstRows.length === secondRows.length &&
    firstRows.every((row, index) => hasSameRowLayout(row, secondRows[index]))
  );
}

/** Only open stories are ranked, planned and selected from the backlog. */
export function isOpenStory(row) {
  return row.type === 'story' && !isFinished(row.status);
}

export const MOVE_DIRECTIONS = ['top', 'up', 'down', 'bottom'];

/**
 * Returns the destination index for each direction in which the story `id` can move.
 * @param {{id: string}[]} stories
 * @param {string} id
 * @returns {{top?: number, up?: number, down?: number, bottom?: number}}
 */
export function getMoveTargets(stories, id) {
  const index = stories.findIndex((story) => story.id === id);
  if (index === -1) return {};

  const lastIndex = stories.length - 1;
  return {
    ...(index > 0 && { top: 0, up: index - 1 }),
    ...(index < lastIndex && { down: index + 1, bottom: lastIndex }),
  };
}
