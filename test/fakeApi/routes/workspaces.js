import { validateName } from '../../../src/domain/validation';
import { createId } from '../../builders';
import { findMembership, listMembers, listRecords, requireAdmin } from '../database';
import { requireFound, requireValid } from '../HttpError';
import { respondWithList } from '../pagination';

export function describeWorkspace({ db, user }, workspace) {
  return {
    ...workspace,
    role: findMembership(db, workspace.id, user.id).role,
    memberCount: listMembers(db, workspace.id).length,
    projectCount: listRecords(db.projects, ({ workspaceId }) => workspaceId === workspace.id)
      .length,
  };
}

export const workspaceRoutes = {
  'GET /workspaces'(request) {
    const { db, user } = request;
    const workspaces = listRecords(db.workspaces, ({ id }) => findMembership(db, id, user.id));
    return respondWithList(workspaces.map((workspace) => describeWorkspace(request, workspace)));
  },

  'PATCH /workspaces/{id}'(request) {
    const { db, params, body } = request;
    const workspace = { ...requireFound(db.workspaces.get(params.id)), name: body.name };
    requireAdmin(request, workspace.id);
    db.workspaces.set(workspace.id, workspace);
    request.sockets.announceWorkspaceChange(workspace.id);
    return { body: describeWorkspace(request, workspace) };
  },

  'POST /workspaces'(request) {
    const { db, user, body } = request;
    requireValid('name', !validateName(body.name));
    const id = body.id ?? createId();
    const workspace = {
      id,
      name: body.name.trim(),
      createdBy: user.id,
      createdAt: db.getInstant(),
    };
    db.workspaces.set(id, workspace);
    db.memberships.push({ workspaceId: id, userId: user.id, role: 'admin' });
    return { status: 201, body: describeWorkspace(request, workspace) };
  },
};
