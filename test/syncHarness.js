import { QueryClient } from '@tanstack/react-query';
import { createApiClient } from '../src/api/createApiClient';
import { createSyncClient } from '../src/sync/createSyncClient';
import { createId } from './builders';
import { createFakeApi } from './fakeApi';
import { createFaultyStorage } from './faultyStorage';
import { createManualClock, flushPromises } from './manualClock';

/** Starts a sync client with its own storage, and resolves once it has nothing left to do. */
async function startPhone(options) {
  const { fakeApi, clock, user, project, isOnline = true, shouldReload, cacheBudget } = options;
  const { storage = createFaultyStorage(), token = fakeApi.issueToken(user) } = options;
  const onUnauthorized = jest.fn();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const sync = createSyncClient({
    api: createApiClient({
      baseUrl: options.baseUrl ?? fakeApi.baseUrl,
      getToken: () => token,
      adapter: fakeApi.httpAdapter,
      onUnauthorized,
    }),
    createSocket: options.createSocket ?? fakeApi.createSocket,
    userId: user.id,
    random: () => 1,
    storage,
    queryClient,
    createId,
    clock,
    cacheBudget,
  });
  sync.setDeviceOnline(isOnline);
  sync.start({ shouldReload });
  sync.openProject(project.id);
  await flushPromises();

  return {
    ...sync.actions,
    sync,
    storage,
    token,
    queryClient,
    onUnauthorized,
    getState: sync.store.getState,
    listItems: () => sync.store.getState().view.items.list,
    listTitles: () => sync.store.getState().view.items.list.map((item) => item.title),
    async setOnline(value) {
      sync.setDeviceOnline(value);
      await flushPromises();
    },
    /** Kills the app and launches it, online, on what had reached storage. */
    async restart(overrides) {
      await flushPromises();
      sync.stop();
      const copy = createFaultyStorage(storage.entries);
      copy.capacity = storage.capacity;
      return startPhone({
        fakeApi,
        clock,
        user,
        project,
        cacheBudget,
        storage: copy,
        ...overrides,
      });
    },
  };
}

/**
 * Seeds a project on a fake API with a manual clock, and opens it on one phone.
 * @param {object} [contents] As for `fakeApi.seedProject`.
 */
export async function setUpSync(contents, phoneOptions) {
  const clock = createManualClock();
  const fakeApi = createFakeApi({ clock });
  const { user, workspace, project } = fakeApi.seedProject(contents);
  const teammateUser = fakeApi.addMember(workspace.id, { displayName: 'Sam Lee', role: 'admin' });
  const addPhone = (options) => startPhone({ fakeApi, clock, user, project, ...options });
  return {
    clock,
    fakeApi,
    user,
    workspace,
    project,
    teammateUser,
    addPhone,
    teammate: fakeApi.connectAs(teammateUser),
    phone: await addPhone(phoneOptions),
  };
}

/** Builds `count` records with `build(index)`. */
export function buildMany(count, build) {
  return Array.from({ length: count }, (_, index) => build(index));
}
