import { addDays, formatISO } from 'date-fns';
import { createAccount } from '../../dev/backend/account';

/** Signs up `<first name>@example.com` through the API. */
export function createUser(serverUrl, displayName) {
  const email = `${displayName.split(' ')[0].toLowerCase()}@example.com`;
  return createAccount(serverUrl, { email, displayName, password: 'correct horse' });
}

/** Creates the workspace Northwind and its project Web (WEB), with `account` as the admin. */
export async function createProject(serverUrl, account, projectFields) {
  const workspace = await account.request('POST', '/workspaces', { name: 'Northwind' });
  const project = await account.request('POST', '/projects', {
    workspaceId: workspace.id,
    name: 'Web',
    key: 'WEB',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...projectFields,
  });

  return {
    ...project,
    admin: account,

    /** Appends an item, a story unless `fields.type` says otherwise. */
    createItem: (fields) =>
      account.request('POST', '/items', { projectId: project.id, type: 'story', ...fields }),

    /** Creates a planned sprint that runs for two weeks from today. */
    createSprint: (fields) =>
      account.request('POST', '/sprints', {
        projectId: project.id,
        name: 'Sprint 1',
        startDate: formatISO(new Date(), { representation: 'date' }),
        endDate: formatISO(addDays(new Date(), 13), { representation: 'date' }),
        ...fields,
      }),

    startSprint: (sprintId) => account.request('POST', `/sprints/${sprintId}/start`),

    /** Creates an open release that starts today. */
    createRelease: (fields) =>
      account.request('POST', '/releases', {
        projectId: project.id,
        name: 'Release 1',
        startDate: formatISO(new Date(), { representation: 'date' }),
        ...fields,
      }),

    fetchItem: (itemId) => account.request('GET', `/items/${itemId}`),

    /** Returns the server's `{items, sprints, releases, members}`, with items in creation order. */
    async fetchRecords() {
      const records = await account.request(
        'GET',
        `/projects/${project.id}/changes?sinceVersion=0`
      );
      records.items.sort((first, second) => first.number - second.number);
      return records;
    },

    /** Signs up a non-admin member and returns their account. */
    async addMember(displayName) {
      const member = await createUser(serverUrl, displayName);
      await account.addMember(workspace.id, member);
      return member;
    },
  };
}
