import { isLastAdmin } from '../../../src/domain/members';
import { findMembership, listMembers, requireAdmin } from '../database';
import { HttpError, requireFound } from '../HttpError';
import { respondWithList } from '../pagination';
import { commitMemberChange, createSeedingMethods } from '../seeding';

/** Returns the members of the path's workspace, or answers 404 if the user is not one. */
function requireMembers({ db, user, params }) {
  requireFound(findMembership(db, params.id, user.id));
  return listMembers(db, params.id);
}

const requireMember = (request) =>
  requireFound(requireMembers(request).find(({ userId }) => userId === request.params.userId));

function requireOtherAdmin(request, member) {
  if (isLastAdmin(requireMembers(request), member)) throw new HttpError(409, 'last_admin');
}

export const memberRoutes = {
  'GET /workspaces/{id}/members': (request) => respondWithList(requireMembers(request)),

  'PATCH /workspaces/{id}/members/{userId}'(request) {
    const { db, params, body } = request;
    const member = requireMember(request);
    requireAdmin(request, params.id);
    if (body.role !== 'admin') requireOtherAdmin(request, member);
    const membership = findMembership(db, params.id, params.userId);
    db.memberships = db.memberships.map((row) =>
      row === membership ? { ...row, role: body.role } : row
    );
    commitMemberChange(request, params.id, params.userId);
    return { body: requireMember(request) };
  },

  'DELETE /workspaces/{id}/members/{userId}'(request) {
    const { user, params } = request;
    const member = requireMember(request);
    if (params.userId !== user.id) requireAdmin(request, params.id);
    requireOtherAdmin(request, member);
    createSeedingMethods(request).removeMember(params.id, params.userId);
    return { status: 204 };
  },
};
