import { isLastAdmin } from '../../../src/domain/members';
import { createId } from '../../builders';
import { listMembers } from '../database';
import { HttpError } from '../HttpError';
import { commitMemberChange, createSeedingMethods } from '../seeding';

const listMemberships = ({ db, user }) => db.memberships.filter(({ userId }) => userId === user.id);

function updateUser(request, changes) {
  const user = { ...request.user, ...changes };
  request.db.users.set(user.id, user);
  for (const { workspaceId } of listMemberships(request)) {
    commitMemberChange(request, workspaceId, user.id);
  }
  return { body: user };
}

function requirePassword({ db, user, body }, field) {
  if (db.passwordsByUserId.get(user.id) !== body[field]) {
    throw new HttpError(422, 'incorrect_password', { field });
  }
}

export const accountRoutes = {
  'GET /me': ({ user }) => ({ body: user }),

  'PATCH /me': (request) => updateUser(request, request.body),

  'PUT /me/avatar': (request) => updateUser(request, { avatarUrl: `/avatars/${createId()}` }),

  'PUT /me/password'(request) {
    requirePassword(request, 'currentPassword');
    request.db.passwordsByUserId.set(request.user.id, request.body.newPassword);
    return { status: 204 };
  },

  'DELETE /me'(request) {
    const { db, user, sessionId } = request;
    requirePassword(request, 'password');
    const memberships = listMemberships(request);
    for (const membership of memberships) {
      const members = listMembers(db, membership.workspaceId);
      if (members.length > 1 && isLastAdmin(members, membership)) {
        const workspaceName = db.workspaces.get(membership.workspaceId).name;
        throw new HttpError(409, 'last_admin', { workspaceName });
      }
    }
    db.sessions.delete(sessionId);
    const { removeMember } = createSeedingMethods(request);
    memberships.forEach(({ workspaceId }) => removeMember(workspaceId, user.id));
    db.users.delete(user.id);
    return { status: 204 };
  },
};
