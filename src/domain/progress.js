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

/** Returns the unrounded mean of the last six closed sprints' done points, or null without one. */
export function calculateAverageVelocity(sprints) {
  const recentSprints = sprints
    .filter((sprint) => sprint.state === 'closed')
    .sort((first, second) => Date.parse(second.closedAt) - Date.parse(first.closedAt))
    .slice(0, VELOCITY_SPRINT_COUNT);
  if (recentSprints.length === 0) return null;
  return recentSprints.reduce((sum, sprint) => sum + sprint.donePoints, 0) / recentSprints.length;
}
