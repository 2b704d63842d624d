import { buildBurndown } from '../../../src/domain/burndown';
import { getDateInZone } from '../../../src/domain/dates';
import { calculateForecast } from '../../../src/domain/forecast';
import { countIssues } from '../../../src/domain/issueCounts';
import { sumPoints } from '../../../src/domain/points';
import {
  calculateReleaseProgress,
  calculateSprintProgress,
  getVelocitySprints,
  sumPointsByStatus,
} from '../../../src/domain/progress';
import { buildSprintReport } from '../../../src/domain/sprintReport';
import { listItems, listRecords, requireProject } from '../database';
import { requireFound } from '../HttpError';
import { listSprintItems } from './sprints';

/** The fake keeps no daily snapshots: a day counts the current items by their `doneAt`. */
function buildFigures({ period, items, issues, timeZone, endInstant, countsEarlierDays }) {
  const progress = calculateSprintProgress(items);
  const { totalPoints, donePoints } = progress;
  const committedPoints = period.committedPoints ?? totalPoints;
  const currentDate = getDateInZone(timeZone, endInstant);
  const days = buildBurndown({
    period: { ...period, committedPoints },
    history: [],
    progress,
    today: currentDate,
  });
  const burndown = days.map(({ date, idealPoints }) => {
    const isRemaining = ({ doneAt }) => !doneAt || getDateInZone(timeZone, doneAt) > date;
    return {
      date,
      remainingPoints: date > currentDate ? null : sumPoints(items.filter(isRemaining)),
      totalPoints: date > currentDate ? null : totalPoints,
      idealPoints,
    };
  });
  return {
    committedPoints,
    totalPoints,
    donePoints,
    burndown,
    pointsByStatus: sumPointsByStatus(items),
    issueCounts: countIssues({ items: issues, burndown, currentDate, timeZone, countsEarlierDays }),
  };
}

function listVelocitySprints(db, projectId) {
  return getVelocitySprints(listRecords(db.sprints, (sprint) => sprint.projectId === projectId));
}

function getSprintAnalytics(request) {
  const { db, clock, params } = request;
  const sprint = requireFound(db.sprints.get(params.id));
  const { timeZone } = requireProject(request, sprint.projectId);
  const items = db.sprintResults.get(sprint.id) ?? listSprintItems(db, sprint);
  const figures = buildFigures({
    period: sprint,
    items,
    issues: listItems(db, sprint.projectId),
    timeZone,
    endInstant: sprint.closedAt ?? clock.now(),
    countsEarlierDays: false,
  });
  const velocity = listVelocitySprints(db, sprint.projectId).map(
    ({ id, name, committedPoints, donePoints }) => ({
      sprintId: id,
      name,
      committedPoints,
      donePoints,
    })
  );
  const report = sprint.startedAt && buildSprintReport(db.sprintCommitments.get(sprint.id), items);
  return { body: { ...figures, report, velocity } };
}

function getReleaseAnalytics(request) {
  const { db, clock, params } = request;
  const release = requireFound(db.releases.get(params.id));
  const { timeZone } = requireProject(request, release.projectId);
  const items = listItems(db, release.projectId).filter((item) => item.releaseId === release.id);
  const figures = buildFigures({
    period: { startDate: release.startDate, endDate: release.dueDate },
    items,
    issues: items,
    timeZone,
    endInstant: release.releasedAt ?? clock.now(),
    countsEarlierDays: true,
  });
  const progress = calculateReleaseProgress(items);
  const forecast = calculateForecast({
    remainingPoints: figures.totalPoints - figures.donePoints,
    sprints: listVelocitySprints(db, release.projectId),
    today: getDateInZone(timeZone, clock.now()),
    isReleased: release.state === 'released',
  });
  const progressRatio = progress.doneCount / Math.max(progress.totalCount, 1);
  return { body: { ...figures, ...progress, progressRatio, forecast } };
}

export const analyticsRoutes = {
  'GET /analytics/sprints/{id}': getSprintAnalytics,
  'GET /analytics/releases/{id}': getReleaseAnalytics,
};
