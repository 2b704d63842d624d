import { buildProject, buildUser, createId } from '../builders';
import { insertProject, listRecords } from './database';
import { commitVersion } from './projectWrite';
import { issueToken } from './tokens';

/** The password of every seeded user. */
export const PASSWORD = 'correct horse';

/** Gives each of the workspace's projects a version that holds the member's change. */
export function commitMemberChange(server, workspaceId, userId) {
  for (const project of server.db.projects.values()) {
    if (project.workspaceId !== workspaceId) continue;
    commitVersion(server, project.id, [{ type: 'member', id: userId }]);
  }
  server.sockets.announceWorkspaceChange(workspaceId);
}

/** Methods that arrange the fake server's state without a request. */
export function createSeedingMethods(server) {
  const { db, sockets } = server;
  const listProjects = (workspaceId) =>
    listRecords(db.projects, (project) => project.workspaceId === workspaceId);

  function addUser(fields) {
    const user = buildUser(fields);
    db.users.set(user.id, user);
    db.passwordsByUserId.set(user.id, PASSWORD);
    return user;
  }

  /** Adds a new user to a workspace, or the existing one whose `id` is given. */
  function addMember(workspaceId, { role = 'member', ...fields } = {}) {
    const user = db.users.get(fields.id) ?? addUser({ displayName: 'Sam Lee', ...fields });
    db.memberships.push({ workspaceId, userId: user.id, role });
    commitMemberChange(server, workspaceId, user.id);
    return user;
  }

  function addWorkspace(user, { name = 'Acme', role = 'admin' } = {}) {
    const workspace = { id: createId(), name, createdBy: user.id, createdAt: db.getInstant() };
    db.workspaces.set(workspace.id, workspace);
    addMember(workspace.id, { id: user.id, role });
    return workspace;
  }

  /** Stores built records as a project. Items are numbered from 1 in the given order. */
  function addProject(
    workspace,
    { project: fields, items = [], sprints = [], releases = [] } = {}
  ) {
    const nextNumber = items.length + 1;
    const project = buildProject({ nextNumber, ...fields, workspaceId: workspace.id });
    const projectId = insertProject(db, project).id;
    sprints.forEach((sprint) => db.sprints.set(sprint.id, { ...sprint, projectId }));
    releases.forEach((release) => db.releases.set(release.id, { ...release, projectId }));
    const sprintIdsByItemId = new Map(items.map((item) => [item.id, item.sprintId]));
    items.forEach((item, index) =>
      db.items.set(item.id, {
        ...item,
        projectId,
        number: index + 1,
        createdBy: item.createdBy ?? workspace.createdBy,
        sprintId: sprintIdsByItemId.get(item.parentId ?? item.id),
      })
    );
    for (const { id } of sprints) {
      const isCommitted = (item) => item.sprintId === id && item.type === 'story';
      db.sprintCommitments.set(id, listRecords(db.items, isCommitted));
    }
    return project;
  }

  function announceRemoval(userId, projectId, reason) {
    const event = { type: 'project.removed', projectId, version: null, data: { reason } };
    sockets.sendToUser(userId, event);
  }

  return {
    addUser,
    addMember,
    addWorkspace,
    addProject,
    issueToken: (user) => issueToken(server, user.id),

    /**
     * Adds a user, their workspace and a project in one call.
     * @param {{user?: object, role?: string, project?: object, items?: object[],
     *   sprints?: object[], releases?: object[]}} [contents]
     */
    seedProject({ user: userFields, role, ...contents } = {}) {
      const user = addUser(userFields);
      const workspace = addWorkspace(user, { role });
      const project = addProject(workspace, contents);
      return { user, workspace, project, token: issueToken(server, user.id) };
    },

    removeMember(workspaceId, userId) {
      db.memberships = db.memberships.filter(
        (row) => row.workspaceId !== workspaceId || row.userId !== userId
      );
      commitMemberChange(server, workspaceId, userId);
      for (const project of listProjects(workspaceId)) {
        announceRemoval(userId, project.id, 'membership_ended');
      }
    },

    deleteProject(projectId) {
      const { workspaceId } = db.projects.get(projectId);
      db.projects.delete(projectId);
      db.memberships
        .filter((row) => row.workspaceId === workspaceId)
        .forEach(({ userId }) => announceRemoval(userId, projectId, 'deleted'));
    },

    /** Ends every session, so that each later request answers 401. */
    revokeSessions: () => db.sessions.clear(),
  };
}
