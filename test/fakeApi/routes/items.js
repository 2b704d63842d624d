import { getNextDoneAt, isFinished } from '../../../src/domain/status';
import { buildItem } from '../../builders';
import { listRecords, requireAdmin } from '../database';
import { HttpError } from '../HttpError';
import { defineCreate, defineRecordWrite } from '../projectWrite';
import { requireNoConflict, resolveRank, saveItemChanges, validateItemFields } from './itemRules';

const isClosedSprint = (db, sprintId) => db.sprints.get(sprintId)?.state === 'closed';
const isReleased = (db, releaseId) => db.releases.get(releaseId)?.state === 'released';

function createItem({ db, user, body }, transaction, project) {
  validateItemFields(db, project, body.type, { parentId: null, ...body });
  const createdAt = db.getInstant();
  const item = buildItem({
    ...body,
    title: body.title.trim(),
    number: project.nextNumber,
    createdBy: user.id,
    createdAt,
    updatedAt: createdAt,
    doneAt: isFinished(body.status) ? createdAt : null,
  });
  item.rank = resolveRank(db, item, body.rank);
  if (isClosedSprint(db, item.sprintId)) item.sprintId = null;
  if (isReleased(db, item.releaseId)) item.releaseId = null;
  if (item.type === 'task') item.sprintId = db.items.get(item.parentId).sprintId;

  db.projects.set(project.id, { ...project, nextNumber: project.nextNumber + 1 });
  transaction.save('item', item);
  transaction.addActivity(item, 'created');
  return { status: 201, body: item };
}

function updateItem(request, transaction, project, item) {
  const { db, body } = request;
  const changes = Object.fromEntries(
    Object.entries(body).filter(([field, value]) => field !== 'updatedAt' && item[field] !== value)
  );
  validateItemFields(db, project, item.type, changes);
  requireNoConflict(request, item, Object.keys(changes));
  if (isClosedSprint(db, changes.sprintId)) throw new HttpError(422, 'sprint_closed');
  if (isReleased(db, changes.releaseId)) throw new HttpError(422, 'release_released');
  if (Object.keys(changes).length === 0) return { body: item };

  const next = { ...item, ...changes };
  changes.doneAt = getNextDoneAt(item, next.status, db.getInstant());
  if (changes.rank) changes.rank = resolveRank(db, item, changes.rank);
  if (item.type === 'task') changes.sprintId = db.items.get(next.parentId).sprintId;
  else if (item.doneAt && !changes.doneAt && isClosedSprint(db, next.sprintId)) {
    changes.sprintId = null;
  }
  return { body: saveItemChanges(request, transaction, item, changes) };
}

function deleteItem(request, transaction, project, item) {
  const { db, user } = request;
  if (item.createdBy !== user.id) requireAdmin(request, project.workspaceId);
  listRecords(db.items, ({ id, parentId }) => id === item.id || parentId === item.id).forEach(
    ({ id }) => transaction.remove('item', id)
  );
  return { status: 204 };
}

export const itemRoutes = {
  'POST /items': defineCreate('items', createItem),
  'PATCH /items/{id}': defineRecordWrite('items', updateItem),
  'DELETE /items/{id}': defineRecordWrite('items', deleteItem),
};
