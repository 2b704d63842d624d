import { compareByRank } from '../../src/domain/rank';
import { HttpError, requireFound } from './HttpError';

/** Creates the fake server's tables. Records are replaced, never modified in place. */
export function createDatabase(clock) {
  let lastInstantMs = 0;
  return {
    users: new Map(),
    passwordsByUserId: new Map(),
    /** User ids by session id. */
    sessions: new Map(),
    workspaces: new Map(),
    /** `{workspaceId, userId, role}` */
    memberships: [],
    /** Each holds its `code`. */
    invites: new Map(),
    resetCodesByUserId: new Map(),
    /** False stands for a server without `SMTP_URL`. */
    isEmailEnabled: true,
    projects: new Map(),
    items: new Map(),
    sprints: new Map(),
    releases: new Map(),
    comments: new Map(),
    /** Newest first. */
    notifications: [],
    /** Newest first. */
    activity: [],
    /** By project id, `{version, type, id}` of every change. The last holds the project's version. */
    changeLogs: new Map(),
    /** By item id and field, `{at, clientId, userId}` of the last change. */
    fieldChanges: new Map(),
    /** By client id, `{sequence, response}` of the last write. */
    clients: new Map(),
    /** By sprint id, the stories that it held when it started. */
    sprintCommitments: new Map(),
    /** By sprint id, the items that it held when it closed. */
    sprintResults: new Map(),
    /** Returns the current instant, strictly later than the last one returned. */
    getInstant() {
      lastInstantMs = Math.max(lastInstantMs + 1, clock.now());
      return new Date(lastInstantMs).toISOString();
    },
  };
}

export function listRecords(table, predicate) {
  return Array.from(table.values()).filter(predicate);
}

export function listItems(db, projectId) {
  return listRecords(db.items, (item) => item.projectId === projectId).sort(compareByRank);
}

export function getVersion(db, projectId) {
  return db.changeLogs.get(projectId).at(-1).version;
}

export function findMembership(db, workspaceId, userId) {
  return db.memberships.find((row) => row.workspaceId === workspaceId && row.userId === userId);
}

export function listMembers(db, workspaceId) {
  return db.memberships
    .filter((membership) => membership.workspaceId === workspaceId)
    .map((membership) => {
      const { email, displayName, avatarUrl } = db.users.get(membership.userId);
      return { ...membership, email, displayName, avatarUrl, status: 'active' };
    });
}

export function insertProject(db, project) {
  db.projects.set(project.id, project);
  db.changeLogs.set(project.id, [{ version: 1, type: 'project', id: project.id }]);
  return project;
}

/** Returns the project, or answers 404 if it is outside the user's workspaces. */
export function requireProject({ db, user }, projectId) {
  const project = requireFound(db.projects.get(projectId));
  requireFound(findMembership(db, project.workspaceId, user.id));
  return project;
}

export function requireAdmin({ db, user }, workspaceId) {
  if (findMembership(db, workspaceId, user.id).role !== 'admin') {
    throw new HttpError(403, 'forbidden');
  }
}
