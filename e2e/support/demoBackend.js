import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { loadDemoData } from '../../dev/demo';
import { runBackend } from './backend';

/**
 * A worker fixture: a backend with `demo`, the result of `loadDemoData`, and `reset()`. Restoring a
 * dump takes a fraction of the time that loading the demo into a new database does.
 */
// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies here.
export function provideDemoBackend({}, provide, { project, workerIndex }) {
  const directory = path.join(project.outputDir, `demo-${workerIndex}`);
  const dumpPath = path.join(directory, 'database.sql');
  const storageDirectory = path.join(directory, 'storage');
  const storageCopyDirectory = path.join(directory, 'storage-copy');
  fs.mkdirSync(storageDirectory, { recursive: true });

  return runBackend({ storageDirectory, onLog() {} }, async (backend) => {
    const { url, databaseUrl } = backend;
    const demo = await loadDemoData(url, databaseUrl);
    execFileSync('pg_dump', ['--clean', '--file', dumpPath, databaseUrl]);
    fs.cpSync(storageDirectory, storageCopyDirectory, { recursive: true });

    async function reset() {
      await backend.stop();
      const options = ['--no-psqlrc', '--single-transaction', '--set', 'ON_ERROR_STOP=1'];
      execFileSync('psql', [...options, '--file', dumpPath, databaseUrl]);
      fs.cpSync(storageCopyDirectory, storageDirectory, { recursive: true });
      await backend.start();
    }

    await provide({ ...backend, demo, reset });
  });
}
