import { QueryClient } from '@tanstack/react-query';
import { createApiClient } from '../../src/api/createApiClient';
import { createSyncClient } from '../../src/sync/createSyncClient';
import { createManualClock } from '../manualClock';
import { createEditLog } from './editLog';
import { createPausableStorage } from './pausableStorage';
import { createSimulatedNetwork } from './simulatedNetwork';

const LAUNCH_DURATION_MS = 1000;

/** Runs the app's API and sync clients on a simulated network, storage and clock. */
export function createSimulatedDevice({ name, account, project, random }) {
  const network = createSimulatedNetwork({ deviceName: name, project });
  const device = {
    name,
    account,
    network,
    editLog: createEditLog(),
    getState: () => device.sync.store.getState(),

    /** Kills the app, and launches it on what had reached storage. */
    restart({ isOnline, shouldReload }) {
      network.detachApp();
      device.editLog.recordRestart();
      launchApp(device.storage.entries, { isOnline, shouldReload });
    },
  };

  function launchApp(storedEntries, { isOnline, shouldReload }) {
    // New ones, so that the killed app's timers and waiting writes never run.
    device.clock = createManualClock(device.clock && device.clock.now() + LAUNCH_DURATION_MS);
    device.storage = createPausableStorage(storedEntries);
    device.sync = createSyncClient({
      api: createApiClient({
        baseUrl: 'http://furlong.test',
        getToken: () => account.token,
        adapter: network.httpAdapter,
      }),
      storage: device.storage,
      clock: device.clock,
      createSocket: network.createSocket,
      queryClient: new QueryClient(),
      userId: account.user.id,
      createId: random.createId,
      random: random.getFraction,
    });
    device.sync.setDeviceOnline(isOnline);
    device.sync.start({ shouldReload });
    device.sync.openProject(project.id);
  }

  launchApp(new Map(), { isOnline: true });
  return device;
}
