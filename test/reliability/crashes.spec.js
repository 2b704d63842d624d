import { createTeam, startDeployment } from './deployment';
import { startLiveClient, waitUntil } from './liveClient';

// Each phase of a test waits for this many acknowledgements to every writer.
const PHASE_WRITE_COUNT = 20;

let deployment;
let clients;

beforeEach(async () => {
  clients = [];
  deployment = await startDeployment();
});

afterEach(async () => {
  clients.forEach((client) => client.stop());
  await deployment.remove();
});

/** Starts two instances with two busy writers each, and an idle reader on the second. */
async function startWriting() {
  const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  const { maya, sam, workspaceId } = await createTeam(instances[0].url);
  const project = await maya.request('POST', '/projects', { workspaceId, name: 'Web', key: 'WEB' });
  const startClient = async ({ url }, account) => {
    const client = await startLiveClient({ url, account, projectId: project.id });
    clients.push(client);
    return client;
  };
  const reader = await startClient(instances[1], sam);
  const writersByInstance = await Promise.all(
    instances.map((instance) => Promise.all([maya, sam].map((user) => startClient(instance, user))))
  );
  const writers = writersByInstance.flat();
  writers.forEach((writer) => writer.startWriting());
  await waitForProgress(writers);
  return { instances, reader, writers, writersByInstance };
}

function waitForProgress(writers) {
  return Promise.all(
    writers.map(({ acknowledgements }) => {
      const expectedCount = acknowledgements.length + PHASE_WRITE_COUNT;
      return waitUntil(() => acknowledgements.length >= expectedCount, 'acknowledged writes');
    })
  );
}

/** Waits until `client` shows every item that `writers` have had acknowledged so far. */
function waitForAcknowledgedItems(client, writers) {
  const acknowledgements = writers.flatMap((writer) => writer.acknowledgements);
  const isShown = ({ id, updatedAt }) => client.sync.actions.getItem(id)?.updatedAt >= updatedAt;
  return waitUntil(() => acknowledgements.every(isShown), 'every acknowledged item');
}

async function expectEveryEditStoredOnce({ reader, writers }) {
  writers.forEach((writer) => writer.stopWriting());
  await waitUntil(() => writers.every(({ sync }) => sync.getPendingCount() === 0), 'empty queues');
  const { version, items } = await reader.fetchRecords();
  const isCaughtUp = (client) => client.getState().replica.version === version;
  await waitUntil(() => clients.every(isCaughtUp), `version ${version} on every client`);

  const summarizeItem = ({ id, title, status }) => `${id} ${title} ${status}`;
  const expectedItems = writers.flatMap((writer) => writer.expectedItems);
  expect(items.map(summarizeItem).sort()).toEqual(expectedItems.map(summarizeItem).sort());
  expect(Math.max(...items.map(({ number }) => number))).toBe(items.length);
  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  for (const client of clients) {
    expect(indexById(client.getState().view.items.list)).toEqual(indexById(items));
    expect(client.getState().notices).toEqual([]);
  }
}

it('loses no write when an instance is killed, and the other one carries on', async () => {
  const setup = await startWriting();
  const { instances, reader, writers, writersByInstance } = setup;

  await instances[0].stop('SIGKILL');

  await waitForProgress(writersByInstance[1]);
  await waitForAcknowledgedItems(reader, writers);
  await deployment.startInstance(instances[0].port);
  await waitForProgress(writers);
  await expectEveryEditStoredOnce(setup);
});

it.each([
  ['restarts', 'fast'],
  ['crashes', 'immediate'],
])('loses no write when PostgreSQL %s, and both instances recover', async (_, mode) => {
  const setup = await startWriting();
  const { reader, writers } = setup;

  await deployment.cluster.stop(mode);
  const isFailing = (writer) => !writer.getState().isServerReachable;
  await waitUntil(() => writers.some(isFailing), 'a failed write');
  await deployment.cluster.start();

  await waitForProgress(writers);
  const eventCount = reader.events.length;
  await waitUntil(() => reader.events.length > eventCount, 'an event on the socket');
  await expectEveryEditStoredOnce(setup);
});

it('delivers events again after the LISTEN connections go silent', async () => {
  const setup = await startWriting();
  const { reader, writers } = setup;
  const listenerPids = deployment.cluster
    .selectRows("SELECT pid FROM pg_stat_activity WHERE query ~ '^(LISTEN|SELECT .LISTEN)'")
    .map(Number);
  expect(listenerPids).toHaveLength(2);

  listenerPids.forEach((pid) => process.kill(pid, 'SIGSTOP'));

  try {
    await waitForProgress(writers);
    const { version } = await reader.fetchRecords();
    await waitUntil(() => reader.events.at(-1).version > version, 'a later event on the socket');
    await expectEveryEditStoredOnce(setup);
  } finally {
    listenerPids.forEach((pid) => process.kill(pid, 'SIGCONT'));
  }
});
