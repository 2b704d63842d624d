import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';

const SHUTDOWN_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' };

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
 * @param {Record<string, string>} [settings] PostgreSQL settings, by name.
 */
export async function startCluster(settings = {}) {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'furlong-'));
  const dataDirectory = path.join(directory, 'data');
  const owner = getOwner();
  if (owner.uid) fs.chownSync(directory, owner.uid, owner.gid);

  const processOptions = { ...owner, cwd: directory };
  const initdbArguments = ['--username=furlong', '--auth=trust', '--encoding=UTF8', '--no-locale'];
  execFileSync(
    path.join(binaryDirectory, 'initdb'),
    [...initdbArguments, '--no-sync', dataDirectory],
    processOptions
  );
  const allSettings = {
    ...settings,
    port: 5432,
    listen_addresses: '',
    unix_socket_directories: directory,
  };
  const settingArguments = Object.entries(allSettings).map(([name, value]) => `--${name}=${value}`);
  let child;
  let exited;

  // A child process and not a pg_ctl daemon, so that Ctrl-C ends it with the test.
  function start() {
    child = spawn(
      path.join(binaryDirectory, 'postgres'),
      ['-D', dataDirectory, ...settingArguments],
      {
        ...processOptions,
        stdio: ['ignore', 'ignore', 'pipe'],
      }
    );
    exited = once(child, 'close');
    return new Promise((resolve, reject) => {
      let lastLine;
      readline.createInterface({ input: child.stderr }).on('line', (line) => {
        lastLine = line;
        if (line.includes('ready to accept connections')) resolve();
      });
      exited.then(() => reject(new Error(`postgres exited: ${lastLine}`)), reject);
    });
  }

  /** @param {'fast'|'immediate'} mode `immediate` is a crash: the next start replays the WAL. */
  async function stop(mode) {
    child.kill(SHUTDOWN_SIGNALS[mode]);
    await exited;
  }

  await start();
  const url = `postgres:///postgres?host=${directory}&port=5432&user=furlong`;
  return {
    url,
    /** Returns the rows of `sql`, each as a line of text. */
    selectRows: (sql) =>
      readOutput(path.join(binaryDirectory, 'psql'), '-XAtc', sql, url).split('\n'),
    directory,
    start,
    stop,
    async remove() {
      await stop('immediate');
      fs.rmSync(directory, { recursive: true });
    },
  };
}
