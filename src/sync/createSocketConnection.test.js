import { buildItem } from '../../test/builders';
import { flushPromises } from '../../test/manualClock';
import { startScriptedSocketServer } from '../../test/scriptedSocketServer';
import { setUpSync } from '../../test/syncHarness';

const WAIT_TIMEOUT_MS = 5000;
let server;
let stopPhone;

async function waitUntil(condition) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadlineMs) throw new Error(`timed out waiting until ${condition}`);
    await flushPromises();
  }
  await flushPromises();
}

/** Opens a project whose socket is the scripted server's, so only the test sends events. */
async function setUpConnectedPhone() {
  const sockets = [];
  const createSocket = (url) => sockets[sockets.push(server.createSocket(url)) - 1];
  const story = buildItem({ title: 'A' });
  const setup = await setUpSync({ items: [story] }, { createSocket });
  const { phone, project, teammate } = setup;
  stopPhone = phone.sync.stop;
  const waitUntilOpen = () => waitUntil(() => sockets.at(-1).readyState === sockets[0].OPEN);
  const waitUntilClosed = () => waitUntil(() => sockets.at(-1).readyState === sockets[0].CLOSED);
  await waitUntilOpen();

  /** Renames the story on the server, and returns the event for it. */
  async function renameStory(title) {
    const { data, version } = await teammate.updateItem(story.id, { title });
    return { type: 'item.updated', projectId: project.id, version, data };
  }

  /** Resolves once the phone has handled `events`, which a socket delivers in order. */
  async function deliverEvents(...events) {
    const listener = jest.fn();
    phone.sync.subscribeToEvents(({ type }) => type === 'test.marker' && listener());
    [...events, { type: 'test.marker' }].forEach(server.sendEvent);
    await waitUntil(() => listener.mock.calls.length > 0);
  }

  return { ...setup, sockets, renameStory, deliverEvents, waitUntilOpen, waitUntilClosed };
}

beforeEach(async () => {
  server = await startScriptedSocketServer();
});

afterEach(async () => {
  stopPhone();
  await server.stop();
});

it('connects with the session token', async () => {
  const { phone } = await setUpConnectedPhone();
  expect(server.connectionUrls).toEqual([`/ws?token=${phone.token}`]);
});

it('ignores a repeated event', async () => {
  const { phone, renameStory, deliverEvents } = await setUpConnectedPhone();
  const [first, second] = [await renameStory('B'), await renameStory('C')];

  await deliverEvents(first, second, first);

  expect(phone.listTitles()).toEqual(['C']);
});

it('pulls what a gap skipped', async () => {
  const { phone, project, teammate, renameStory, deliverEvents } = await setUpConnectedPhone();
  await teammate.items.create({ projectId: project.id, type: 'story', title: 'Skipped' });

  await deliverEvents(await renameStory('B'));

  expect(phone.listTitles()).toEqual(['B', 'Skipped']);
});

it('pulls when a heartbeat is ahead of the cursor', async () => {
  const { phone, project, renameStory, deliverEvents } = await setUpConnectedPhone();
  const { version } = await renameStory('B');

  await deliverEvents({ type: 'heartbeat', data: { versions: { [project.id]: version } } });

  expect(phone.listTitles()).toEqual(['B']);
});

it('does not advance the cursor for an activity event', async () => {
  const { phone, renameStory, deliverEvents } = await setUpConnectedPhone();
  const event = await renameStory('B');

  await deliverEvents({ ...event, type: 'activity.added', data: {} }, event);

  expect(phone.listTitles()).toEqual(['B']);
});

it('ignores a message that is not JSON', async () => {
  const { phone, renameStory, deliverEvents } = await setUpConnectedPhone();

  server.sendText('<html>');
  await deliverEvents(await renameStory('B'));

  expect(phone.listTitles()).toEqual(['B']);
});

it('reconnects after a drop, and pulls what it missed', async () => {
  const { phone, clock, renameStory, waitUntilOpen, waitUntilClosed } = await setUpConnectedPhone();
  server.dropConnections();
  await waitUntilClosed();
  await renameStory('B');

  await clock.advance(1000);
  await waitUntilOpen();

  expect(phone.listTitles()).toEqual(['B']);
});

it('backs off from a server that accepts connections and then drops them', async () => {
  const { clock, sockets, waitUntilOpen, waitUntilClosed } = await setUpConnectedPhone();
  server.dropConnections();
  await waitUntilClosed();
  await clock.advance(1000);
  await waitUntilOpen();
  server.dropConnections();
  await waitUntilClosed();

  await clock.advance(1999);
  expect(sockets).toHaveLength(2);
  await clock.advance(1);
  expect(sockets).toHaveLength(3);
});

it('replaces a connection that leaves a heartbeat unanswered', async () => {
  const { clock, sockets } = await setUpConnectedPhone();
  await clock.advance(15000);
  await waitUntil(() => server.receivedMessages.length > 0);

  await clock.advance(10000 + 1000);

  expect(server.receivedMessages).toEqual([{ type: 'heartbeat' }]);
  expect(sockets).toHaveLength(2);
});

it('reports the end of the session when the server closes the socket for it', async () => {
  const { phone, fakeApi, waitUntilClosed } = await setUpConnectedPhone();

  fakeApi.revokeSessions();
  server.closeConnections(4401);
  await waitUntilClosed();

  expect(phone.onUnauthorized).toHaveBeenCalled();
});

it('closes a socket that opens after it was abandoned', async () => {
  const socket = { close: jest.fn() };
  const { phone } = await setUpSync({}, { createSocket: () => socket });
  stopPhone = phone.sync.stop;
  phone.sync.setDeviceOnline(false);
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(1);
});
