import { flushPromises } from '../manualClock';
import { checkHistory, checkReplica, checkView } from './invariants';
import { executeRequest, runRandomStep } from './randomSteps';
import { createRecordedProject } from './recordedProject';
import { createRandom } from './seededRandom';
import { createSimulatedDevice } from './simulatedDevice';

const STEP_COUNT = 60;
const MAX_SETTLE_ROUND_COUNT = 200;

async function finishStep({ devices, project }, checkedReplicas) {
  await flushPromises();
  for (const device of devices) {
    device.editLog.recordStep(device.sync, device.storage);
    const { replica } = device.getState();
    if (!replica || checkedReplicas.has(replica)) continue;
    checkReplica(device, project);
    checkedReplicas.add(replica);
  }
}

/**
 * Lets `device` make progress, and resolves with false when it has nothing to do. The only fault is
 * a lost event, which a heartbeat must repair if it was the last.
 */
async function runSettlingStep(simulation, device) {
  const { network, clock } = device;
  const { mutations, replica } = device.getState();
  const [request] = network.requests;
  if (network.inbox.length > 0) {
    const message = network.inbox.shift();
    if (message.type === 'heartbeat' || simulation.random.isTrue(0.9))
      network.deliverMessage(message);
  } else if (request) {
    await executeRequest(simulation, request);
    network.finishRequest(request, request.response);
  } else if (mutations.length > 0 || replica?.version !== simulation.project.getVersion()) {
    await clock.advance(5000);
  } else {
    return false;
  }
  return true;
}

/** Restores the network and storage. The devices must catch up by themselves, with no pull to refresh. */
async function settleDevices(simulation, checkedReplicas) {
  for (const { storage, sync } of simulation.devices) {
    storage.allowChanges(Infinity);
    sync.setDeviceOnline(true);
  }
  await finishStep(simulation, checkedReplicas);
  for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round += 1) {
    let isSettled = true;
    for (const device of simulation.devices) {
      if (!(await runSettlingStep(simulation, device))) continue;
      isSettled = false;
      await finishStep(simulation, checkedReplicas);
    }
    if (isSettled) return;
  }
  throw new Error(`the devices did not settle in ${MAX_SETTLE_ROUND_COUNT} rounds`);
}

/**
 * Runs the schedule of `seed` on three devices, two of them Maya's, and checks the outcome.
 * @returns {Promise<string[]>} A label for each edit and notice, for the run's totals.
 */
export async function runSchedule({ connection, team, seed }) {
  const random = createRandom(seed);
  const project = await createRecordedProject({ connection, team, seed, random });
  const accounts = { phone: team.maya, tablet: team.maya, teammate: team.sam };
  const devices = Object.entries(accounts).map(([name, account]) =>
    createSimulatedDevice({ name, account, project, random })
  );
  const simulation = { project, devices, random };
  const checkedReplicas = new WeakSet();
  const trace = [];

  try {
    await settleDevices(simulation, checkedReplicas);
    while (trace.length < STEP_COUNT) {
      trace.push(await runRandomStep(simulation));
      await finishStep(simulation, checkedReplicas);
    }
    await settleDevices(simulation, checkedReplicas);

    const fullLoad = await project.fetchChanges(0);
    devices.forEach((device) => checkView(device, fullLoad));
    devices.forEach((device) => device.restart({ isOnline: false }));
    await finishStep(simulation, checkedReplicas);
    devices.forEach((device) => checkView(device, fullLoad));
    checkHistory(simulation, fullLoad);
  } catch (cause) {
    throw new Error(`seed ${seed}: ${cause.message}\n${trace.join('\n')}`, { cause });
  }
  return devices.flatMap(({ editLog }) => [
    ...Array.from(editLog.editsBySequence.values(), ({ durability }) => `${durability} edit`),
    ...editLog.notices.map(({ type }) => `${type} notice`),
  ]);
}
