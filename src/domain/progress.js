import { sumPoints } from './points';
import { isFinished } from './status';

const VELOCITY_SPRINT_COUNT = 6;

/** Counts the stories among `items`; tasks and issues carry no points. */
export function calculateSprintProgress(items) {
  const stories = items.filter((item) => item.type === 'story');
  return {
    donePoints: sumPoints(stories.filter((story) => isFinished(story.status))),
    totalPoints: sumPoints(stories),
    unestimatedCount: stories.filter((story) => story.points === null).length,
  };
}

/** Counts the stories and issues among `items`, never tasks. */
export function calculateReleaseProgress(items) {
  const countedItems = items.filter((item) => item.type !== 'task');
  return {
    doneCount: countedItems.filter((item) => isFinished(item.status)).length,
    totalCount: countedItems.length,
  };
}

/** Sums the points of the stories among `items` for each status. */
export function sumPointsByStatus(items) {
  const sumStatus = (status) => sumPoints(items.filter((item) => item.status === status));
  return { todo: sumStatus('todo'), inProgress: sumStatus('in_progress'), done: sumStatus('done') };
}

/** Returns the last six closed sprints, oldest first. */
export function getVelocitySprints(sprints) {
  return sprints
    .filter((sprint) => sprint.state === 'closed')
    .sort((first, second) => Date.parse(first.closedAt) - Date.parse(second.closedAt))
    .slice(-VELOCITY_SPRINT_COUNT);
}

/** Returns the unrounded mean of the last six closed sprints' done points, or null without one. */
export function calculateAverageVelocity(sprints) {
  const recentSprints = getVelocitySprints(sprints);
  if (recentSprints.length === 0) return null;
  return recentSprints.reduce((sum, sprint) => sum + sprint.donePoints, 0) / recentSprints.length;
}
