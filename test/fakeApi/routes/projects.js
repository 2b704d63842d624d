import { validateName, validateProjectKey } from '../../../src/domain/validation';
import { buildProject } from '../../builders';
import {
  findMembership,
  getVersion,
  insertProject,
  listMembers,
  listRecords,
  requireAdmin,
  requireProject,
} from '../database';
import { HttpError, requireFound, requireValid } from '../HttpError';
import { respondWithList } from '../pagination';
import { commitVersion } from '../projectWrite';
import { createSeedingMethods } from '../seeding';

function listWorkspaceProjects({ db, user }, workspaceId) {
  requireFound(findMembership(db, workspaceId, user.id));
  return listRecords(db.projects, (project) => project.workspaceId === workspaceId);
}

function buildChanges(db, project, sinceVersion) {
  const log = db.changeLogs.get(project.id).filter(({ version }) => version > sinceVersion);
  const changes = { version: getVersion(db, project.id), project, deleted: [] };
  const getId = (record) => record.id ?? record.userId;

  for (const type of ['member', 'item', 'sprint', 'release']) {
    const records =
      type === 'member'
        ? listMembers(db, project.workspaceId)
        : listRecords(db[`${type}s`], (record) => record.projectId === project.id);
    const changedIds = new Set(log.filter((entry) => entry.type === type).map(getId));
    changes[`${type}s`] = records.filter(
      (record) => changedIds.delete(getId(record)) || sinceVersion === 0
    );
    if (sinceVersion > 0) changedIds.forEach((id) => changes.deleted.push({ type, id }));
  }
  return changes;
}

export const projectRoutes = {
  'GET /workspaces/{id}/projects': (request) =>
    respondWithList(listWorkspaceProjects(request, request.params.id)),

  'POST /projects'(request) {
    const { db, body } = request;
    const projects = listWorkspaceProjects(request, body.workspaceId);
    requireValid('name', !validateName(body.name));
    requireValid('key', !validateProjectKey(body.key));
    const existing = projects.find((project) => project.id === body.id);
    if (existing) return { body: existing };
    if (projects.some((project) => project.key === body.key)) {
      throw new HttpError(409, 'duplicate_key', { field: 'key' });
    }
    const project = insertProject(db, buildProject({ ...body, name: body.name.trim() }));
    return { status: 201, body: project };
  },

  'PATCH /projects/{id}'(request) {
    const project = { ...requireProject(request, request.params.id), ...request.body };
    const { id, workspaceId } = project;
    requireAdmin(request, workspaceId);
    request.db.projects.set(id, project);
    commitVersion(request, id, [{ type: 'project', id, action: 'updated', data: project }]);
    return { body: project };
  },

  'DELETE /projects/{id}'(request) {
    const { id, workspaceId } = requireProject(request, request.params.id);
    requireAdmin(request, workspaceId);
    createSeedingMethods(request).deleteProject(id);
    return { status: 204 };
  },

  'GET /projects/{id}/changes'(request) {
    const project = requireProject(request, request.params.id);
    return { body: buildChanges(request.db, project, request.query.sinceVersion ?? 0) };
  },
};
