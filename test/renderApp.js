import { act, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createDeviceServices } from '../src/platform';
import { createId } from './builders';
import { createFakeApi } from './fakeApi';
import { createMemoryStorage } from './memoryStorage';
import { storeSession } from './storeSession';

function createNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(serverUrl, onChange) {
      listeners.add(onChange);
      onChange(isConnected);
      return () => listeners.delete(onChange);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createLinks() {
  const listeners = new Set();
  return {
    getInitialUrl: jest.fn(async () => null),
    subscribe(onOpen) {
      listeners.add(onOpen);
      return () => listeners.delete(onOpen);
    },
    open: (url) => act(() => listeners.forEach((listener) => listener(url))),
  };
}

/** The pickers are cancelled unless a test calls `mockResolvedValue` with files. */
function createFiles() {
  return {
    pickPhotos: jest.fn(async () => []),
    pickDocuments: jest.fn(async () => []),
    // Jest's FormData takes a File, whose bytes are the picked file's `content`, or zeros.
    toFormPart: ({ name, mimeType, sizeBytes, content = new Uint8Array(sizeBytes) }) =>
      new File([content], encodeURIComponent(name), { type: mimeType }),
    shareDownload: jest.fn(async () => {}),
    clearDownloads: jest.fn(async () => {}),
    clearPickedFiles: jest.fn(async () => {}),
  };
}

function createTestDevice(fakeApi) {
  return {
    ...createDeviceServices(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: createNetwork(),
    haptics: { lift: jest.fn(), drop: jest.fn(), select: jest.fn() },
    files: createFiles(),
    links: createLinks(),
    shareText: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    createId,
    createSocket: fakeApi.createSocket,
    httpAdapter: fakeApi.httpAdapter,
    getTimeZone: () => 'UTC',
  };
}

/**
 * Mounts the real app on the fake API. The project is still loading when this resolves, so start
 * with a `findBy` query.
 *
 * @example
 * const { fakeApi, project, restart } = await renderApp({ items: [buildItem({ title: 'A' })] });
 * await screen.findByText('A');
 *
 * @param {object} [options] Other options (`items`, `sprints`, `releases`, `project`, `role`,
 *   `user`) go to `fakeApi.seedProject`.
 * @param {ReturnType<typeof createFakeApi>} [options.fakeApi]
 * @param {{user?: object, project?: object}} [options.session] Data already in `fakeApi` to start
 *   with, instead of seeding a project. Without `project` the app starts at the workspace picker,
 *   and without `user` at Sign in.
 * @param {string} [options.screen] The route name of one of the menu's screens.
 * @param {object} [options.device] Replaces entries of the device services.
 */
export async function renderApp({
  fakeApi = createFakeApi(),
  session,
  screen: routeName,
  device: deviceOverrides,
  ...projectContents
} = {}) {
  const { user, workspace, project } = session ?? fakeApi.seedProject(projectContents);
  const device = { ...createTestDevice(fakeApi), ...deviceOverrides };
  await storeSession(device, {
    serverUrl: fakeApi.baseUrl,
    account: user && { user, token: fakeApi.issueToken(user) },
    projectId: project?.id,
    screen: routeName,
  });
  await render(<App device={device} />);

  return {
    fakeApi,
    device,
    user,
    workspace,
    project,

    /** Unmounts the app and mounts it again on the same storage. */
    async restart() {
      await screen.unmount();
      await render(<App device={device} />);
    },

    /** Disconnects or reconnects the device. `fakeApi.setOffline` cuts off only the server. */
    setOffline: (isOffline) =>
      act(() => {
        fakeApi.setOffline(isOffline);
        device.network.setConnected(!isOffline);
      }),
  };
}
