import { createId } from '../../builders';
import { findMembership, listMembers, listRecords, requireAdmin } from '../database';
import { HttpError, requireFound } from '../HttpError';
import { respondWithList } from '../pagination';
import { createSeedingMethods } from '../seeding';
import { createCode } from '../tokens';
import { describeWorkspace } from './workspaces';

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function requireWorkspaceAdmin(request, workspaceId) {
  requireFound(findMembership(request.db, workspaceId, request.user.id));
  requireAdmin(request, workspaceId);
}

function issueInvite({ db, clock, sockets, user }, { id = createId(), workspaceId, email }) {
  const invite = {
    id,
    workspaceId,
    email,
    invitedByName: user.displayName,
    createdAt: db.getInstant(),
    expiresAt: new Date(clock.now() + INVITE_LIFETIME_MS).toISOString(),
    isExpired: false,
    code: createCode(),
  };
  db.invites.set(id, invite);
  sockets.announceWorkspaceChange(workspaceId);
  return { ...invite, isEmailQueued: db.isEmailEnabled };
}

export const inviteRoutes = {
  'GET /workspaces/{id}/invites'({ db, user, params }) {
    requireFound(findMembership(db, params.id, user.id));
    const invites = listRecords(db.invites, ({ workspaceId }) => workspaceId === params.id);
    return respondWithList(invites.map(({ code, ...invite }) => invite));
  },

  'GET /invites': ({ db, user }) =>
    respondWithList(
      listRecords(db.invites, ({ email }) => email === user.email).map(
        ({ id, email, createdAt, expiresAt }) => ({ id, email, createdAt, expiresAt })
      )
    ),

  'POST /workspaces/{id}/invites'(request) {
    const { db, params, body } = request;
    requireWorkspaceAdmin(request, params.id);
    const email = body.email.toLowerCase();
    if (listMembers(db, params.id).some((member) => member.email === email)) {
      throw new HttpError(409, 'already_member', { field: 'email' });
    }
    return { status: 201, body: issueInvite(request, { workspaceId: params.id, email }) };
  },

  'POST /invites/{id}/resend'(request) {
    const invite = requireFound(request.db.invites.get(request.params.id));
    requireWorkspaceAdmin(request, invite.workspaceId);
    return { body: issueInvite(request, invite) };
  },

  'POST /invites/accept'(request) {
    const { db, user, body } = request;
    const [invite] = listRecords(db.invites, ({ code }) => code === body.code);
    if (!invite) throw new HttpError(422, 'invalid_code', { field: 'code' });
    db.invites.delete(invite.id);
    createSeedingMethods(request).addMember(invite.workspaceId, { id: user.id });
    return { body: describeWorkspace(request, db.workspaces.get(invite.workspaceId)) };
  },

  'DELETE /invites/{id}'(request) {
    const { db, user, params } = request;
    const invite = requireFound(db.invites.get(params.id));
    if (invite.email !== user.email) requireWorkspaceAdmin(request, invite.workspaceId);
    db.invites.delete(invite.id);
    request.sockets.announceWorkspaceChange(invite.workspaceId);
    return { status: 204 };
  },
};
