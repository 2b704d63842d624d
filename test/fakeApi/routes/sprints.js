import { validateDateRange } from '../../../src/domain/dateRange';
import { calculateSprintProgress } from '../../../src/domain/progress';
import { isFinished } from '../../../src/domain/status';
import { LIMITS, validateName } from '../../../src/domain/validation';
import { buildSprint } from '../../builders';
import { listItems, listRecords, requireAdmin, requireProject } from '../database';
import { HttpError, requireFound, requireValid } from '../HttpError';
import { defineCreate, defineRecordWrite } from '../projectWrite';
import { saveItemChanges } from './itemRules';

export function listSprintItems(db, sprint) {
  return listItems(db, sprint.projectId).filter((item) => item.sprintId === sprint.id);
}

function requireNotClosed(sprint) {
  if (sprint.state === 'closed') throw new HttpError(422, 'sprint_closed');
}

function saveSprint(transaction, sprint) {
  requireValid('name', !validateName(sprint.name));
  if (validateDateRange(sprint, LIMITS.sprintDays)) {
    throw new HttpError(422, 'invalid_dates', { field: 'endDate' });
  }
  return transaction.save('sprint', sprint);
}

/** Tasks follow their stories. */
function moveItems(request, transaction, items, sprintId) {
  items
    .filter((item) => item.type !== 'task')
    .forEach((item) => saveItemChanges(request, transaction, item, { sprintId }));
}

function startSprint({ db }, transaction, project, sprint) {
  requireNotClosed(sprint);
  const isActive = ({ projectId, state }) => projectId === project.id && state === 'active';
  if (listRecords(db.sprints, isActive).length > 0) {
    throw new HttpError(409, 'sprint_already_active');
  }
  const stories = listSprintItems(db, sprint).filter((item) => item.type === 'story');
  db.sprintCommitments.set(sprint.id, stories);
  const committedPoints = calculateSprintProgress(stories).totalPoints;
  const changes = { state: 'active', startedAt: db.getInstant(), committedPoints };
  return { body: saveSprint(transaction, { ...sprint, ...changes }) };
}

function closeSprint(request, transaction, project, sprint) {
  const { db, body } = request;
  const { targetSprintId = null } = body;
  requireNotClosed(sprint);
  if (sprint.state !== 'active') throw new HttpError(422, 'sprint_not_active');
  const isValidTarget = db.sprints.get(targetSprintId)?.state === 'planned';
  requireValid('targetSprintId', targetSprintId === null || isValidTarget);

  const items = listSprintItems(db, sprint);
  const { totalPoints, donePoints } = calculateSprintProgress(items);
  const changes = { state: 'closed', closedAt: db.getInstant(), totalPoints, donePoints };
  db.sprintResults.set(sprint.id, items);
  const unfinishedItems = items.filter((item) => !isFinished(item.status));
  moveItems(request, transaction, unfinishedItems, targetSprintId);
  return { body: transaction.save('sprint', { ...sprint, ...changes }) };
}

function deleteSprint(request, transaction, project, sprint) {
  requireAdmin(request, project.workspaceId);
  moveItems(request, transaction, listSprintItems(request.db, sprint), null);
  transaction.remove('sprint', sprint.id);
  return { status: 204 };
}

const RESULT_ITEM_FIELDS = [
  'id',
  'type',
  'number',
  'title',
  'status',
  'points',
  'severity',
  'assigneeId',
  'parentId',
  'rank',
];

function getSprintResult(request) {
  const { db, params } = request;
  const sprint = requireFound(db.sprints.get(params.id));
  requireProject(request, sprint.projectId);
  requireFound(sprint.closedAt);
  const { committedPoints, totalPoints, donePoints } = sprint;
  // A sprint that was seeded as closed has no stored result.
  const items = (db.sprintResults.get(sprint.id) ?? listSprintItems(db, sprint)).map((item) =>
    Object.fromEntries(RESULT_ITEM_FIELDS.map((field) => [field, item[field]]))
  );
  return { body: { sprintId: sprint.id, committedPoints, totalPoints, donePoints, items } };
}

export const sprintRoutes = {
  'GET /sprints/{id}/result': getSprintResult,
  'POST /sprints': defineCreate('sprints', ({ body }, transaction) => ({
    status: 201,
    body: saveSprint(transaction, buildSprint(body)),
  })),
  'PATCH /sprints/{id}': defineRecordWrite('sprints', ({ body }, transaction, _, sprint) => ({
    body: saveSprint(transaction, { ...sprint, ...body }),
  })),
  'POST /sprints/{id}/start': defineRecordWrite('sprints', startSprint),
  'POST /sprints/{id}/close': defineRecordWrite('sprints', closeSprint),
  'DELETE /sprints/{id}': defineRecordWrite('sprints', deleteSprint),
};
