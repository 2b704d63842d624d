import { addCalendarDays, getDaysBetween, getTodayInZone } from '../../../src/domain/dates';
import { sumPoints } from '../../../src/domain/points';
import { calculateSprintProgress } from '../../../src/domain/progress';
import { listRecords, requireProject } from '../database';
import { requireFound } from '../HttpError';
import { listSprintItems } from './sprints';

/** The fake keeps no daily snapshots: a past day counts the current stories by their `doneAt`. */
function buildBurndown(sprint, stories, timeZone, today) {
  const dayCount = getDaysBetween(sprint.startDate, sprint.endDate);
  const committedPoints = sprint.committedPoints ?? sumPoints(stories);
  return Array.from({ length: dayCount + 1 }, (_, dayIndex) => {
    const date = addCalendarDays(sprint.startDate, dayIndex);
    const isRemaining = ({ doneAt }) => !doneAt || getTodayInZone(timeZone, doneAt) > date;
    return {
      date,
      remainingPoints: date > today ? null : sumPoints(stories.filter(isRemaining)),
      totalPoints: date > today ? null : sumPoints(stories),
      idealPoints: committedPoints * (1 - dayIndex / Math.max(dayCount, 1)),
    };
  });
}

function listVelocity(db, projectId) {
  return listRecords(db.sprints, (sprint) => sprint.projectId === projectId && sprint.closedAt)
    .slice(-6)
    .map(({ id, name, committedPoints, donePoints }) => ({
      sprintId: id,
      name,
      committedPoints,
      donePoints,
    }));
}

export const analyticsRoutes = {
  'GET /analytics/sprints/{id}'(request) {
    const { db, clock, params } = request;
    const sprint = requireFound(db.sprints.get(params.id));
    const { timeZone } = requireProject(request, sprint.projectId);
    const items = db.sprintResults.get(sprint.id) ?? listSprintItems(db, sprint);
    const stories = items.filter((item) => item.type === 'story');
    const { totalPoints, donePoints } = calculateSprintProgress(stories);
    return {
      body: {
        committedPoints: sprint.committedPoints ?? totalPoints,
        totalPoints,
        donePoints,
        burndown: buildBurndown(sprint, stories, timeZone, getTodayInZone(timeZone, clock.now())),
        velocity: listVelocity(db, sprint.projectId),
      },
    };
  },
};
