import { matchesAssignee } from './filters';
import { getBoardColumn, isFinished } from './status';

export const ISSUES_LANE_ID = 'issues';

/**
 * @typedef {object} Lane
 * @property {string} id The story's id, or ISSUES_LANE_ID.
 * @property {object | null} story
 * @property {object[]} cards The visible tasks or issues, or the story itself when it has no tasks.
 * @property {number} totalCount The tasks or issues, hidden ones included.
 * @property {number} doneCount
 */

function createLane(id, story, children, cards) {
  const doneCount = children.filter((child) => isFinished(child.status)).length;
  return { id, story, cards, totalCount: children.length, doneCount };
}

/**
 * Returns one lane for each story of a sprint, then one for its issues. A story's lane passes the
 * assignee filter when the story or one of its tasks does.
 *
 * @param {object[]} items The sprint's items in rank order.
 * @param {string | null} assigneeFilter
 * @returns {Lane[]}
 */
export function buildSprintLanes(items, assigneeFilter) {
  const isVisible = (item) => matchesAssignee(item, assigneeFilter);
  const selectByType = (type) => items.filter((item) => item.type === type);

  const stories = selectByType('story');
  const tasksByStoryId = new Map(stories.map((story) => [story.id, []]));
  for (const item of items) tasksByStoryId.get(item.parentId)?.push(item);

  const lanes = stories.map((story) => {
    const tasks = tasksByStoryId.get(story.id);
    const cards = tasks.length > 0 ? tasks : [story];
    return createLane(story.id, story, tasks, cards.filter(isVisible));
  });
  const issues = selectByType('issue');
  lanes.push(createLane(ISSUES_LANE_ID, null, issues, issues.filter(isVisible)));

  return lanes.filter(({ story, cards }) => cards.length > 0 || (story && isVisible(story)));
}

export function areLanesEqual(first, second) {
  return (
    first.story === second.story &&
    first.totalCount === second.totalCount &&
    first.doneCount === second.doneCount &&
    first.cards.length === second.cards.length &&
    first.cards.every((card, index) => card === second.cards[index])
  );
}

/** @returns {{todo: object[], in_progress: object[], done: object[]}} */
export function groupByColumn(cards) {
  const cardsByColumn = { todo: [], in_progress: [], done: [] };
  for (const card of cards) cardsByColumn[getBoardColumn(card)].push(card);
  return cardsByColumn;
}
