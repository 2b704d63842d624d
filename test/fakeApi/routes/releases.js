import { isFinished } from '../../../src/domain/status';
import { validateName } from '../../../src/domain/validation';
import { buildRelease } from '../../builders';
import { listItems, requireAdmin } from '../database';
import { HttpError, requireValid } from '../HttpError';
import { defineCreate, defineRecordWrite } from '../projectWrite';
import { saveItemChanges } from './itemRules';

function saveRelease(transaction, release) {
  requireValid('name', !validateName(release.name));
  if (release.dueDate !== null && release.dueDate < release.startDate) {
    throw new HttpError(422, 'invalid_dates', { field: 'dueDate' });
  }
  return transaction.save('release', release);
}

function requireOpen(release) {
  if (release.state === 'released') throw new HttpError(422, 'release_released');
}

function listReleaseItems(db, release) {
  return listItems(db, release.projectId).filter((item) => item.releaseId === release.id);
}

function markReleased(request, transaction, project, release) {
  const { db, body } = request;
  const { targetReleaseId: releaseId } = body;
  requireOpen(release);
  if (releaseId) {
    requireValid('targetReleaseId', releaseId !== release.id && db.releases.has(releaseId));
    requireOpen(db.releases.get(releaseId));
  }
  if (releaseId !== undefined) {
    listReleaseItems(db, release)
      .filter((item) => !isFinished(item.status))
      .forEach((item) => saveItemChanges(request, transaction, item, { releaseId }));
  }
  const changes = { state: 'released', releasedAt: db.getInstant() };
  return { body: transaction.save('release', { ...release, ...changes }) };
}

function deleteRelease(request, transaction, project, release) {
  requireAdmin(request, project.workspaceId);
  listReleaseItems(request.db, release).forEach((item) =>
    saveItemChanges(request, transaction, item, { releaseId: null })
  );
  transaction.remove('release', release.id);
  return { status: 204 };
}

export const releaseRoutes = {
  'POST /releases/{id}/release': defineRecordWrite('releases', markReleased),
  'DELETE /releases/{id}': defineRecordWrite('releases', deleteRelease),
  'POST /releases': defineCreate('releases', ({ body }, transaction) => ({
    status: 201,
    body: saveRelease(transaction, buildRelease(body)),
  })),
  'PATCH /releases/{id}': defineRecordWrite('releases', ({ body }, transaction, _, release) => ({
    body: saveRelease(transaction, { ...release, ...body }),
  })),
};
