import { createSyncStore } from '../store/createSyncStore';
import { selectPendingCount } from '../store/selectors';
import { systemClock } from './clock';
import { createMutationQueue } from './createMutationQueue';
import { createProjectActions } from './createProjectActions';
import { createProjectCache } from './createProjectCache';
import { createQueryInvalidator } from './createQueryInvalidator';
import { createQueueSender } from './createQueueSender';
import { createReplicator } from './createReplicator';
import { createSocketConnection } from './createSocketConnection';
import { isTransientFailure } from './failures';
import { createScopedStorage } from './scopedStorage';

/** Each sign-in reloads from the server, so another user's cache would only take up space. */
async function removeAllCaches(storage) {
  const caches = createScopedStorage(storage, 'cache:');
  // The cache is left uninitialized, so keys that fail to be removed are not read.
  await caches
    .listKeys()
    .then(caches.remove)
    .catch(() => {});
}

/**
 * Creates the sync client of one user on one server. docs/sync.md describes the protocol.
 *
 * @param {object} options
 * @param {ReturnType<import('../api/createApiClient').createApiClient>} options.api
 * @param {object} options.storage AsyncStorage.
 * @param {(url: string) => WebSocket} options.createSocket
 * @param {import('@tanstack/react-query').QueryClient} options.queryClient
 * @param {string} options.userId
 * @param {() => string} options.createId Returns a new UUID.
 * @param {() => void} [options.onProjectRemoved] Called when the user loses access to a project.
 * @param {import('./clock').Clock} [options.clock]
 * @param {() => number} [options.random] The source of retry jitter, from 0 up to 1.
 * @param {number} [options.cacheBudget] Characters that all cached projects may take.
 */
export function createSyncClient(options) {
  const { api, storage, userId, clock = systemClock, random = Math.random } = options;
  const store = createSyncStore();
  const eventListeners = new Set();
  let isRunning = false;
  let loading = null;
  let resolveLoaded;
  const loaded = new Promise((resolve) => {
    resolveLoaded = resolve;
  });

  const createStorage = (area) => createScopedStorage(storage, `${area}:${api.baseUrl}:${userId}:`);
  const canConnect = () => isRunning && store.getState().isDeviceOnline;

  function notify(notice) {
    store.setState(({ notices }) => ({ notices: [...notices, notice] }));
  }

  /** Records whether a request, which failed with `error` if there is one, reached the server. */
  function reportOutcome(error) {
    const isServerReachable = !error || !isTransientFailure(error);
    if (isServerReachable !== store.getState().isServerReachable) {
      store.setState({ isServerReachable });
    }
  }

  const context = {
    ...options,
    clock,
    random,
    store,
    notify,
    reportOutcome,
    canConnect,
    isRunning: () => isRunning,
  };
  const queries = createQueryInvalidator(context);
  const cache = createProjectCache({
    storage: createStorage('cache'),
    budget: options.cacheBudget,
    clock,
  });
  const queue = createMutationQueue({ ...context, cache, storage: createStorage('queue') });
  const replicator = createReplicator({
    ...context,
    cache,
    queue,
    waitUntilLoaded: () => loaded,
    onProjectRemoved(projectId) {
      queries.removeProject(projectId);
      options.onProjectRemoved?.();
    },
  });
  const sender = createQueueSender({ ...context, queue, replicator });
  const socket = createSocketConnection({
    ...context,
    onMessage: handleMessage,
    onConnect() {
      reportOutcome(null);
      queries.invalidateAll();
      exchangeChanges();
    },
    // A socket does not say why it failed. A request tells an outage from an ended session.
    onDisconnect: replicator.pull,
  });

  function handleMessage(message) {
    const { type, projectId, data } = message;
    if (type === 'heartbeat') {
      if (replicator.handleVersions(data.versions)) queries.invalidateAll();
      return;
    }
    if (type === 'project.removed') replicator.removeProject(projectId, data.reason);
    else if (replicator.handleEvent(message)) queries.invalidateAll();
    else queries.handleEvent(message);
    eventListeners.forEach((listener) => listener(message));
  }

  function exchangeChanges() {
    sender.sendNow();
    return replicator.pull();
  }

  async function reconnect() {
    await loaded;
    if (canConnect()) socket.connectNow();
    await exchangeChanges();
  }

  function disconnect() {
    socket.disconnect();
    sender.stop();
    replicator.stop();
  }

  async function loadStoredState(shouldReload) {
    if (shouldReload) await removeAllCaches(storage);
    else await cache.initialize();
    await queue.load({ shouldReload });
    queue.removeExpiredConflicts();
    resolveLoaded();
  }

  function stop() {
    isRunning = false;
    disconnect();
    queries.stop();
  }

  function enqueue(draft) {
    queue.enqueue(draft);
    sender.requestSend();
  }

  /**
   * Sends the queue, then `request`, and resolves once the view shows the result. `request` gets the
   * client id, so that the items it changes do not conflict with this client's next edits.
   */
  async function runOnlineWrite(request) {
    const queueError = await sender.sendNow();
    if (queueError) throw queueError;
    try {
      const { data } = await request({ clientId: queue.getClientId() });
      reportOutcome(null);
      return data;
    } catch (error) {
      reportOutcome(error);
      throw error;
    } finally {
      // Also after a failure: a refusal suggests a stale view, and a timed-out write may be stored.
      const pulling = replicator.pull();
      if (store.getState().isServerReachable) await pulling;
      if (isRunning) queries.invalidateProject(store.getState().projectId);
    }
  }

  return {
    store,
    userId,
    clock,
    enqueue,
    runOnlineWrite,
    stop,
    actions: createProjectActions({ ...context, enqueue, runOnlineWrite }),
    openProject: replicator.openProject,
    getPendingCount: () => selectPendingCount(store.getState()),
    keepUnsavedText: queue.keepUnsavedText,
    keepOrphanedComment: queue.keepOrphanedComment,
    discardUnsavedText: queue.discardUnsavedText,

    /**
     * Resolves once the stored queue is read.
     * @param {{shouldReload?: boolean}} [startOptions] True after a sign-in: discards the cache.
     */
    async start({ shouldReload = false } = {}) {
      isRunning = true;
      loading ??= loadStoredState(shouldReload);
      await loading;
      reconnect();
    },

    /** Stops, and deletes the user's queue and cache from the device. */
    async clear() {
      stop();
      await loading;
      await Promise.all([queue.clear(), cache.clear()]);
    },

    /** Resolves after a pull, whatever its outcome. */
    refresh() {
      if (store.getState().projectStatus === 'error') store.setState({ projectStatus: 'loading' });
      if (isRunning) queries.invalidateAll();
      return reconnect();
    },

    /** Call when the app returns to the foreground. */
    async resume() {
      await loaded;
      if (isRunning) queue.removeExpiredConflicts();
      await reconnect();
    },

    setDeviceOnline(isDeviceOnline) {
      if (isDeviceOnline === store.getState().isDeviceOnline) return;
      store.setState({ isDeviceOnline, isServerReachable: true });
      if (isDeviceOnline) reconnect();
      else disconnect();
    },

    retryUnsavedText(id) {
      queue.retryUnsavedText(id);
      sender.requestSend();
    },

    /** Calls `listener` with each socket event, and returns the function that unsubscribes it. */
    subscribeToEvents(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },
  };
}
