import { createId } from '../builders';
import { getVersion, requireProject } from './database';
import { HttpError, requireFound } from './HttpError';

function createTransaction({ db, user }, projectId) {
  const changes = [];
  const events = [];
  return {
    changes,
    events,
    /** @param {'item'|'sprint'|'release'|'project'} type */
    save(type, record) {
      const table = db[`${type}s`];
      const action = table.has(record.id) ? 'updated' : 'created';
      table.set(record.id, record);
      changes.push({ type, id: record.id, action, data: record });
      return record;
    },
    remove(type, id) {
      db[`${type}s`].delete(id);
      changes.push({ type, id, action: 'deleted', data: { id } });
    },
    addActivity(item, kind, { from = null, to = null, planTarget = null } = {}) {
      const activity = {
        id: createId(),
        projectId,
        itemId: item.id,
        itemType: item.type,
        itemNumber: item.number,
        itemTitle: item.title,
        actorId: user.id,
        actorName: user.displayName,
        kind,
        from,
        to,
        planTarget,
        at: db.getInstant(),
      };
      db.activity.unshift(activity);
      events.push({ type: 'activity.added', data: activity });
    },
  };
}

/** Logs `changes` under the next version, and sends the one event that stands for them. */
export function commitVersion({ db, sockets }, projectId, changes) {
  const version = getVersion(db, projectId) + 1;
  changes.forEach(({ type, id }) => db.changeLogs.get(projectId).push({ version, type, id }));
  const [{ type, action, data }] = changes;
  const isSingleRecord = changes.length === 1 && type !== 'member';
  const event = isSingleRecord ? { type: `${type}.${action}`, data } : { type: 'project.changed' };
  sockets.publish({ data: null, ...event, projectId, version });
}

/**
 * Runs `write(transaction, project)`, which returns `{status?, body?}`. There is no rollback, so it
 * must validate before it saves. `transaction.events` takes events that carry no synced record.
 */
export function writeProject(request, projectId, write) {
  const { db, sockets } = request;
  const transaction = createTransaction(request, projectId);
  const response = write(transaction, requireProject(request, projectId));
  if (transaction.changes.length > 0) commitVersion(request, projectId, transaction.changes);
  const version = getVersion(db, projectId);
  transaction.events.forEach((event) => sockets.publish({ ...event, projectId, version }));
  return { ...response, projectId, headers: { 'project-version': String(version) } };
}

/** Returns a handler that calls `create(request, transaction, project)` unless the id exists. */
export function defineCreate(tableName, create) {
  return (request) =>
    writeProject(request, request.body.projectId, (transaction, project) => {
      const existing = request.db[tableName].get(request.body.id);
      const isLogged = request.db.changeLogs
        .get(project.id)
        .some(({ id }) => id === request.body.id);
      if (!existing && isLogged) throw new HttpError(404, 'not_found');
      return existing ? { body: existing } : create(request, transaction, project);
    });
}

/** Returns a handler that calls `write(request, transaction, project, record)` for the path's id. */
export function defineRecordWrite(tableName, write) {
  return (request) => {
    const record = requireFound(request.db[tableName].get(request.params.id));
    return writeProject(request, record.projectId, (transaction, project) =>
      write(request, transaction, project, record)
    );
  };
}
