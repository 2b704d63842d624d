import { execFile, execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const readOutput = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function getOwner() {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(readOutput('id', flag, 'postgres')));
  return { uid, gid };
}

/**
 * Starts a new PostgreSQL cluster that listens only on a socket in its temporary directory.
 * @param {Record<string, string>} [settings] Added to postgresql.conf.
 */
export async function startCluster(settings = {}) {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'furlong-'));
  const dataDirectory = path.join(directory, 'data');
  const owner = getOwner();
  if (owner.uid) fs.chownSync(directory, owner.uid, owner.gid);

  const runTool = (name, ...toolArguments) =>
    promisify(execFile)(path.join(binaryDirectory, name), ['-D', dataDirectory, ...toolArguments], {
      ...owner,
      cwd: directory,
      // The port names the socket, so PGPORT must not move it.
      env: { ...process.env, PGPORT: '5432' },
    });
  const start = () => runTool('pg_ctl', 'start', '--log', path.join(directory, 'postgres.log'));
  const stop = (mode) => runTool('pg_ctl', 'stop', '--mode', mode);

  await runTool('initdb', '--username=furlong', '--auth=trust', '--encoding=UTF8', '--no-sync');
  const allSettings = { ...settings, listen_addresses: '', unix_socket_directories: directory };
  const lines = Object.entries(allSettings).map(([name, value]) => `${name} = '${value}'\n`);
  fs.appendFileSync(path.join(dataDirectory, 'postgresql.conf'), lines.join(''));
  await start();

  return {
    url: `postgres:///postgres?host=${directory}&port=5432&user=furlong`,
    directory,
    start,
    /** @param {'fast'|'immediate'} mode `immediate` is a crash: the next start replays the WAL. */
    stop,
    async remove() {
      if (fs.existsSync(path.join(dataDirectory, 'postmaster.pid'))) await stop('immediate');
      fs.rmSync(directory, { recursive: true });
    },
  };
}
