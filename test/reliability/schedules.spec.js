import { createTeam, startDeployment } from './deployment';
import { runSchedule } from './runSchedule';
import { connectToServer } from './serverConnection';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 100);
const WORKER_COUNT = Math.min(4, SCHEDULE_COUNT);
const PROGRESS_INTERVAL = 500;
const TIMEOUT_MS = 120_000 + SCHEDULE_COUNT * 2000;

let deployment;

beforeAll(async () => {
  // Nothing crashes this cluster, so it need not wait for the disk.
  deployment = await startDeployment({ fsync: 'off', synchronous_commit: 'off' });
});

afterAll(() => deployment.remove());

/** Runs seeds from the shared iterator, each in a project of its own, until one fails. */
async function runWorker(server, seeds, totals) {
  const team = await createTeam(server.url);
  const connection = await connectToServer(server.port, team.maya.token);
  try {
    for (const seed of seeds) {
      const labels = await runSchedule({ connection, team, seed });
      ['schedule', ...labels].forEach((label) => (totals[label] = (totals[label] ?? 0) + 1));
      if (seed % PROGRESS_INTERVAL === 0) process.stderr.write(`seed ${seed} passed\n`);
    }
  } finally {
    connection.close();
  }
}

function* generateSeeds() {
  for (let index = 0; index < SCHEDULE_COUNT; index += 1) yield FIRST_SEED + index;
}

it(
  `converges, and applies or reports every edit once, in ${SCHEDULE_COUNT} random schedules`,
  async () => {
    const server = await deployment.startInstance();
    const seeds = generateSeeds();
    const totals = {};

    const results = await Promise.allSettled(
      Array.from({ length: WORKER_COUNT }, () => runWorker(server, seeds, totals))
    );

    process.stderr.write(`${JSON.stringify(totals)}\n`);
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    expect(totals.schedule).toBe(SCHEDULE_COUNT);
  },
  TIMEOUT_MS
);
