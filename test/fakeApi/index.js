import { createApiClient } from '../../src/api/createApiClient';
import { systemClock } from '../../src/sync/clock';
import { createDatabase, listItems } from './database';
import { createSeedingMethods } from './seeding';
import { createSocketHub } from './sockets';
import { createDirectAdapter, createTransport } from './transport';

export { PASSWORD } from './seeding';

const BASE_URL = 'https://furlong.test';

/**
 * Creates an in-memory server with the real routes and rules. Give the app its `httpAdapter` and
 * `createSocket`. seeding.js arranges its data, and transport.js makes it fail.
 *
 * @example
 * const fakeApi = createFakeApi();
 * const { user, token, workspace, project } = fakeApi.seedProject({ items: [buildItem()] });
 * const teammate = fakeApi.connectAs(fakeApi.addMember(workspace.id, { displayName: 'Sam Lee' }));
 * fakeApi.failNext('PATCH /items/{id}', { status: 500 });
 */
export function createFakeApi({ clock = systemClock } = {}) {
  let isOffline = false;
  const db = createDatabase(clock);
  const sockets = createSocketHub({ db, clock, isOffline: () => isOffline });
  const server = { db, clock, sockets };
  const seeding = createSeedingMethods(server);

  return {
    ...seeding,
    ...createTransport(server, () => isOffline),
    baseUrl: BASE_URL,
    db,
    sockets,
    createSocket: sockets.createSocket,
    getItem: (id) => db.items.get(id),
    /** Returns a project's items in rank order. */
    listItems: (projectId) => listItems(db, projectId),

    /** Cuts or restores the app's requests and sockets. Clients of `connectAs` keep working. */
    setOffline(value) {
      isOffline = value;
      if (isOffline) sockets.dropAll();
    },

    /** Returns an API client on another phone, with `updateItem(id, changes)` as a shortcut. */
    connectAs(user) {
      const token = seeding.issueToken(user);
      const adapter = createDirectAdapter(server);
      const api = createApiClient({ baseUrl: BASE_URL, getToken: () => token, adapter });
      const updateItem = (id, changes) =>
        api.items.update(id, { ...changes, updatedAt: db.items.get(id).updatedAt });
      return { ...api, updateItem };
    },
  };
}
