import { validateName } from '../../../src/domain/validation';
import { buildRelease } from '../../builders';
import { HttpError, requireValid } from '../HttpError';
import { defineCreate, defineRecordWrite } from '../projectWrite';

function saveRelease(transaction, release) {
  requireValid('name', !validateName(release.name));
  if (release.dueDate !== null && release.dueDate < release.startDate) {
    throw new HttpError(422, 'invalid_dates', { field: 'dueDate' });
  }
  return transaction.save('release', release);
}

export const releaseRoutes = {
  'POST /releases': defineCreate('releases', ({ body }, transaction) => ({
    status: 201,
    body: saveRelease(transaction, buildRelease(body)),
  })),
  'PATCH /releases/{id}': defineRecordWrite('releases', ({ body }, transaction, _, release) => ({
    body: saveRelease(transaction, { ...release, ...body }),
  })),
};
