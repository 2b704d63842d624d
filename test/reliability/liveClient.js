import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { QueryClient } from '@tanstack/react-query';
import WebSocket from 'ws';
import { createApiClient } from '../../src/api/createApiClient';
import { createSyncClient } from '../../src/sync/createSyncClient';
import { createMemoryStorage } from '../memoryStorage';

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 60_000;
// Enough that a request is always in flight.
const MIN_PENDING_COUNT = 6;

export async function waitUntil(condition, description) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`timed out waiting for ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Makes `api` append the item of each successful create or update to `acknowledgements`. */
function recordAcknowledgements(api, acknowledgements) {
  for (const method of ['create', 'update']) {
    const send = api.items[method];
    api.items[method] = async (...sendArguments) => {
      const result = await send(...sendArguments);
      acknowledgements.push(result.data);
      return result;
    };
  }
}

/** Runs the app's sync client over a real connection and the real clock, with the project open. */
export async function startLiveClient({ url, account, projectId }) {
  const acknowledgements = [];
  const expectedItems = [];
  const events = [];
  const api = createApiClient({ baseUrl: url, getToken: () => account.token });
  recordAcknowledgements(api, acknowledgements);
  const sync = createSyncClient({
    api,
    storage: createMemoryStorage(),
    createSocket: (socketUrl) => new WebSocket(socketUrl),
    queryClient: new QueryClient(),
    userId: account.user.id,
    createId: randomUUID,
  });
  sync.subscribeToEvents((event) => events.push(event));
  await Promise.all([sync.start(), sync.openProject(projectId)]);

  function queueEdits() {
    while (sync.getPendingCount() < MIN_PENDING_COUNT) {
      const changes = { title: `Story ${expectedItems.length}`, status: 'done' };
      const id = sync.actions.createItem({ type: 'story', title: 'Draft' });
      sync.actions.updateItem(id, changes);
      expectedItems.push({ id, ...changes });
    }
  }

  let writeTimer;
  const stopWriting = () => clearInterval(writeTimer);

  return {
    sync,
    acknowledgements,
    expectedItems,
    events,
    getState: sync.store.getState,
    fetchRecords: () => api.projects.fetchChanges(projectId, 0),
    startWriting() {
      writeTimer = setInterval(queueEdits, POLL_INTERVAL_MS);
    },
    stopWriting,
    stop() {
      stopWriting();
      sync.stop();
    },
  };
}
