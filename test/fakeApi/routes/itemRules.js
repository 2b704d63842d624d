import { POINT_VALUES } from '../../../src/domain/points';
import { getRankBetween } from '../../../src/domain/rank';
import { getAllowedStatuses } from '../../../src/domain/status';
import { validateDescription, validateTitle } from '../../../src/domain/validation';
import { findMembership, listItems } from '../database';
import { HttpError, requireValid } from '../HttpError';

const SEVERITIES = ['low', 'medium', 'high', 'critical'];

/** Validates the `fields` that a request sets on an item of `type`. */
export function validateItemFields(db, project, type, fields) {
  const findInProject = (table, id) => table.get(id)?.projectId === project.id && table.get(id);
  const rules = {
    title: (title) => !validateTitle(title),
    description: (description) => !validateDescription(description),
    status: (status) => getAllowedStatuses(type).includes(status),
    points: (points) => points === null || (type === 'story' && POINT_VALUES.includes(points)),
    severity: (severity) => (type === 'issue' ? SEVERITIES.includes(severity) : severity === null),
    assigneeId: (id) => id === null || findMembership(db, project.workspaceId, id),
    parentId: (id) =>
      type === 'task' ? findInProject(db.items, id).type === 'story' : id === null,
    sprintId: (id) => id === null || (type !== 'task' && findInProject(db.sprints, id)),
    releaseId: (id) => id === null || (type !== 'task' && findInProject(db.releases, id)),
  };
  for (const [field, value] of Object.entries(fields)) {
    if (field in rules) requireValid(field, rules[field](value));
  }
}

/** Appends when `rank` is absent, and moves a colliding rank toward the next greater one. */
export function resolveRank(db, { id, projectId }, rank) {
  const others = listItems(db, projectId).filter((item) => item.id !== id);
  if (rank === undefined) return getRankBetween(others.at(-1)?.rank, null);
  if (!others.some((item) => item.rank === rank)) return rank;
  return getRankBetween(rank, others.find((item) => item.rank > rank)?.rank);
}

/** Answers 409 if another client changed one of `changedFields` after the request's `updatedAt`. */
export function requireNoConflict({ db, body, clientId }, item, changedFields) {
  const baseMs = Date.parse(body.updatedAt ?? item.createdAt);
  const changesByField = db.fieldChanges.get(item.id) ?? {};
  const changes = clientId
    ? changedFields.map((field) => changesByField[field])
    : Object.values(changesByField);
  const conflict = changes.find(
    (change) =>
      change && Date.parse(change.at) > baseMs && (!clientId || change.clientId !== clientId)
  );
  if (!conflict) return;
  const { id, displayName } = db.users.get(conflict.userId);
  throw new HttpError(409, 'item_conflict', { item, updatedBy: { id, displayName } });
}

function addItemActivity(db, transaction, previous, item) {
  const logChange = (field, kind, describe, planTarget) => {
    if (previous[field] === item[field]) return;
    const [from, to] = [previous[field], item[field]].map((value) =>
      value === null ? null : describe(value)
    );
    transaction.addActivity(item, kind, { from, to, planTarget });
  };
  logChange('status', 'status_changed', String);
  logChange('points', 'points_changed', String);
  if (item.type === 'task') return;
  logChange('sprintId', 'planned', (id) => db.sprints.get(id).name, 'sprint');
  logChange('releaseId', 'planned', (id) => db.releases.get(id).name, 'release');
}

/** Stores `changes` with their author and activity, and moves a story's tasks with it. */
export function saveItemChanges(request, transaction, previous, changes) {
  const { db, user, clientId } = request;
  const at = db.getInstant();
  const item = transaction.save('item', { ...previous, ...changes, updatedAt: at });
  const changesByField = { ...db.fieldChanges.get(item.id) };
  for (const field of Object.keys(changes).filter((name) => previous[name] !== item[name])) {
    changesByField[field] = { at, clientId, userId: user.id };
  }
  db.fieldChanges.set(item.id, changesByField);
  addItemActivity(db, transaction, previous, item);

  const { sprintId } = item;
  if (item.type === 'story' && sprintId !== previous.sprintId) {
    listItems(db, item.projectId)
      .filter((task) => task.parentId === item.id)
      .forEach((task) => saveItemChanges(request, transaction, task, { sprintId }));
  }
  return item;
}
