import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import openApi from '../../server/openapi.json';
import { createApiClient } from '../../src/api/createApiClient';
import { buildItem, buildRelease, buildSprint } from '../builders';
import { createFakeApi, PASSWORD } from '.';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApi, 'openapi');
const SPRINT_FIELDS = { name: 'Sprint 3', startDate: '2027-03-08', endDate: '2027-03-19' };

function listViolations(content, value) {
  if (value instanceof FormData) return 'multipart/form-data' in content ? [] : ['a form'];
  const reference = content?.['application/json'].schema.$ref;
  if (!reference) return value === undefined ? [] : ['a body that is not documented'];
  const validate = ajv.getSchema(`openapi${reference}`);
  return validate(value) ? [] : validate.errors;
}

function setUpClient() {
  const fakeApi = createFakeApi();
  const [active, planned] = [buildSprint({ state: 'active' }), buildSprint()];
  const story = buildItem({ points: 3, sprintId: active.id });
  const items = [story, buildItem({ type: 'task', parentId: story.id })];
  const seed = fakeApi.seedProject({
    items,
    sprints: [active, planned],
    releases: [buildRelease()],
  });
  const { baseUrl, httpAdapter: adapter } = fakeApi;
  const api = createApiClient({ baseUrl, adapter, getToken: () => seed.token });
  return { ...seed, fakeApi, api, story, active, planned, projectId: seed.project.id };
}

const SCENARIOS = {
  async accounts({ api, user }) {
    await api.auth.checkHealth();
    await api.auth.signUp({ email: 'new@example.com', password: PASSWORD, displayName: 'New' });
    await api.auth.logIn({ email: user.email, password: PASSWORD });
    await api.auth.refresh();
    await api.auth.logOut();
  },
  async 'workspaces and projects'({ api }) {
    const { id: workspaceId } = await api.workspaces.create({ name: 'Labs' });
    await api.workspaces.list();
    await api.projects.create({ workspaceId, name: 'App', key: 'APP', timeZone: 'UTC' });
    await api.projects.list(workspaceId);
  },
  async 'items and their changes'({ api, projectId, story }) {
    await api.projects.fetchChanges(projectId, 0);
    await api.items.create({ projectId, type: 'issue', title: 'Crash' });
    await api.items.update(story.id, {
      status: 'done',
      points: 5,
      sprintId: null,
      updatedAt: null,
    });
    await api.activity.list(projectId, { limit: 2 });
    await api.items.delete(story.id);
    await api.projects.fetchChanges(projectId, 1);
  },
  async sprints({ api, projectId, active, planned }) {
    await api.sprints.create({ projectId, ...SPRINT_FIELDS });
    await api.sprints.update(planned.id, { goal: 'Ship' });
    await api.analytics.fetchSprint(planned.id);
    await api.sprints.close(active.id, planned.id);
    await api.sprints.start(planned.id);
    await api.analytics.fetchSprint(active.id);
    await api.sprints.delete(planned.id);
  },
  async 'comments and notifications'({ api, fakeApi, workspace, user, story }) {
    const teammate = fakeApi.connectAs(fakeApi.addMember(workspace.id));
    await teammate.comments.create({ itemId: story.id, body: `@${user.displayName}` });
    const { data: comment } = await api.comments.create({ itemId: story.id, body: 'A' });
    await api.comments.update(comment.id, { body: 'B', mentions: [] });
    const filePart = new File(['a'], 'a.txt', { type: 'text/plain' });
    await api.comments.uploadAttachment(comment.id, { attachmentId: story.id, filePart });
    await api.comments.list(story.id);
    await api.comments.delete(comment.id);
    const { data: notifications } = await api.notifications.list();
    await api.notifications.markRead(notifications[0].id);
    await api.notifications.markAllRead();
  },

  async 'release analytics'({ api, projectId }) {
    const { releases } = await api.projects.fetchChanges(projectId, 0);
    await api.analytics.fetchRelease(releases[0].id);
  },
  async 'members and invites'({ api, fakeApi, user, workspace }) {
    const workspaceId = workspace.id;
    const member = { workspaceId, userId: fakeApi.addMember(workspaceId).id };
    await api.members.updateRole(member, 'admin');
    await api.members.list(workspaceId);
    await api.members.remove(member);
    const { id } = await api.invites.create(workspaceId, 'new@example.com');
    await api.invites.resend(id);
    await api.invites.list(workspaceId);
    await api.invites.delete(id);
    const other = fakeApi.seedProject({ user: { displayName: 'Ada' } });
    const otherApi = fakeApi.connectAs(other.user);
    const { code } = await otherApi.invites.create(other.workspace.id, user.email);
    await api.invites.listReceived();
    await api.invites.accept(code);
  },
  async settings({ api, fakeApi, user: { id, email }, workspace, projectId }) {
    await api.workspaces.rename(workspace.id, 'Labs');
    await api.projects.update(projectId, { name: 'App', timeZone: 'Asia/Tokyo' });
    await api.projects.delete(projectId);
    await api.account.uploadAvatar(new Blob(['photo']));
    await api.account.update({ displayName: 'Al', avatarUrl: null });
    await api.account.changePassword({ currentPassword: PASSWORD, newPassword: 'battery staple' });
    await api.auth.requestPasswordReset(email);
    const code = fakeApi.db.resetCodesByUserId.get(id);
    await api.auth.resetPassword({ email, code, password: PASSWORD });
    await api.account.delete(PASSWORD);
  },
  async imports({ api, projectId }) {
    await api.imports.upload(projectId, {
      filePart: new File(['Title'], 'backlog.csv'),
      onProgress: () => {},
    });
  },
  async errors({ api, story, planned }) {
    await api.items.update(story.id, { points: 5, updatedAt: null });
    await Promise.allSettled([
      api.items.update(story.id, { points: 8, updatedAt: null }),
      api.items.update(story.id, { points: 4, updatedAt: null }),
      api.sprints.start(planned.id),
    ]);
  },
};

it.each(Object.keys(SCENARIOS))('exchanges what the server documents for %s', async (name) => {
  const setup = setUpClient();

  await SCENARIOS[name](setup);

  for (const { route, body, response } of setup.fakeApi.requests) {
    const [method, path] = route.split(' ');
    const { requestBody, responses } = openApi.paths[path][method.toLowerCase()];
    const { content } = responses[response.status < 300 ? response.status : 'default'];
    const violations = [
      ...listViolations(requestBody?.content, body),
      ...listViolations(content, response.body),
    ];
    expect({ route, violations }).toEqual({ route, violations: [] });
  }
});
