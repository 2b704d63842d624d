import { shallow } from 'zustand/vanilla/shallow';
import { compareValues } from '../domain/compareValues';
import { compareByRank } from '../domain/rank';
import { EMPTY_COLLECTION, reconcileCollection, updateSortedList } from './sortedCollection';

/**
 * What the screens read. A record, list or task array keeps its identity until it changes.
 *
 * @typedef {import('./sortedCollection').SortedCollection} SortedCollection
 * @typedef {object} View
 * @property {object|null} project
 * @property {SortedCollection} members By display name.
 * @property {SortedCollection} items In rank order.
 * @property {SortedCollection} sprints By start date.
 * @property {SortedCollection} releases By start date.
 * @property {Map<string, object[]>} tasksByStoryId In rank order.
 */

/** @type {View} */
export const EMPTY_VIEW = {
  project: null,
  members: EMPTY_COLLECTION,
  items: EMPTY_COLLECTION,
  sprints: EMPTY_COLLECTION,
  releases: EMPTY_COLLECTION,
  tasksByStoryId: new Map(),
};

function compareByDisplayName(first, second) {
  return (
    first.displayName.localeCompare(second.displayName) ||
    compareValues(first.userId, second.userId)
  );
}

function compareByStartDate(first, second) {
  return (
    compareValues(first.startDate, second.startDate) ||
    compareValues(first.name, second.name) ||
    compareValues(first.id, second.id)
  );
}

function updateTaskIndex(tasksByStoryId, difference) {
  const differencesByStoryId = new Map();
  for (const side of ['removed', 'added']) {
    for (const task of difference[side].filter((item) => item.type === 'task')) {
      const storyDifference = differencesByStoryId.get(task.parentId) ?? { removed: [], added: [] };
      storyDifference[side].push(task);
      differencesByStoryId.set(task.parentId, storyDifference);
    }
  }
  if (differencesByStoryId.size === 0) return tasksByStoryId;

  const next = new Map(tasksByStoryId);
  differencesByStoryId.forEach((storyDifference, storyId) => {
    next.set(storyId, updateSortedList(next.get(storyId) ?? [], storyDifference, compareByRank));
  });
  return next;
}

/**
 * @param {View} previous
 * @param {object} records The project, and `{confirmed, overrides}` for each collection.
 * @returns {View}
 */
export function buildView(previous, { project, members, items, sprints, releases }) {
  const { collection, difference } = reconcileCollection(previous.items, items, compareByRank);
  return {
    project: shallow(previous.project, project) ? previous.project : project,
    members: reconcileCollection(previous.members, members, compareByDisplayName).collection,
    items: collection,
    sprints: reconcileCollection(previous.sprints, sprints, compareByStartDate).collection,
    releases: reconcileCollection(previous.releases, releases, compareByStartDate).collection,
    tasksByStoryId: updateTaskIndex(previous.tasksByStoryId, difference),
  };
}
