import { makeRandomEdit } from './randomEdits';

const buildErrorResponse = (status, code) => ({
  status,
  headers: {},
  data: JSON.stringify({ code }),
});
const INJECTED_RESPONSES = [
  buildErrorResponse(503, 'unavailable'),
  buildErrorResponse(500, 'internal'),
];

/** Sends `request` to the server unless it has been there, and offers its event to every device. */
export async function executeRequest({ project, devices }, request) {
  if (request.response) return;
  const { response, event } = await project.execute(request);
  request.response = response;
  if (event) devices.forEach(({ network }) => network.queueMessage(event));
}

async function advanceRequest({ network }, random, simulation) {
  const request = random.pick(network.requests);
  await executeRequest(simulation, request);
  const outcome = random.pickWeighted([
    { weight: 7, name: 'delivered', run: () => network.finishRequest(request, request.response) },
    { weight: 1, name: 'lost', run: () => network.finishRequest(request, null) },
    { weight: 2, name: 'delayed', run() {} },
  ]);
  outcome.run();
  const sequence = request.headers['Client-Sequence'] ?? '';
  return `${request.method} ${request.path} ${sequence}: ${request.response.status} ${outcome.name}`;
}

function failRequest({ network }, random) {
  const request = random.pick(network.requests);
  if (request.response) network.finishRequest(request, null);
  else if (random.isTrue(0.5)) network.abandonRequest(request);
  else network.finishRequest(request, random.pick(INJECTED_RESPONSES));
  return `${request.method} ${request.path}`;
}

/** The next message usually arrives once. Any can also be early, repeated or lost. */
function deliverMessage({ network }, random) {
  const index = random.isTrue(0.7) ? 0 : random.getInteger(network.inbox.length);
  const message = network.inbox[index];
  if (random.isTrue(0.85)) network.inbox.splice(index, 1);
  if (random.isTrue(0.1)) return `${message.type} ${message.version} lost`;
  network.deliverMessage(message);
  return `${message.type} ${message.version}`;
}

function restartApp(device, random) {
  const { entries } = device.storage;
  const cacheKey = random.pick([...entries.keys()].filter((key) => key.startsWith('cache:')));
  if (cacheKey && random.isTrue(0.15)) entries.set(cacheKey, entries.get(cacheKey).slice(0, -5));
  const options = { isOnline: random.isTrue(0.7), shouldReload: random.isTrue(0.1) };
  device.restart(options);
  return JSON.stringify(options);
}

function toggleConnection(device) {
  device.sync.setDeviceOnline(!device.getState().isDeviceOnline);
  return device.getState().isDeviceOnline;
}

function limitStorage({ storage }, random) {
  const changeCount = random.pick([0, 1, 2, 3, 4, Infinity, Infinity, Infinity]);
  storage.allowChanges(changeCount);
  return changeCount;
}

const dropSocket = ({ network }) => void network.dropSocket();
const advanceClock = ({ clock }, random) => clock.advance(random.pick([300, 1000, 5000]));

/** Runs one step that is possible on a random device, and returns its description. */
export async function runRandomStep(simulation) {
  const { random } = simulation;
  const device = random.pick(simulation.devices);
  const { network, storage } = device;
  const { projectStatus, isDeviceOnline } = device.getState();
  const { run } = random.pickWeighted([
    { run: makeRandomEdit, weight: projectStatus === 'ready' ? 5 : 0 },
    { run: advanceRequest, weight: network.requests.length > 0 ? 14 : 0 },
    { run: failRequest, weight: network.requests.length > 0 ? 2 : 0 },
    { run: deliverMessage, weight: network.inbox.length > 0 ? 6 : 0 },
    { run: limitStorage, weight: storage.isIdle() ? 1.5 : 5 },
    { run: restartApp, weight: storage.isIdle() ? 0.5 : 3 },
    { run: toggleConnection, weight: isDeviceOnline ? 0.5 : 2 },
    { run: dropSocket, weight: 0.3 },
    { run: advanceClock, weight: 2 },
  ]);
  return `${device.name} ${run.name} ${(await run(device, random, simulation)) ?? ''}`;
}
