const { execFileSync, spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');
const { ROOT_DIRECTORY } = require('./environment');

function runCargo(cargoArguments, stdout) {
  try {
    return execFileSync('cargo', [...cargoArguments, '--manifest-path', 'server/Cargo.toml'], {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', stdout, 'inherit'],
    });
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error('cargo is not on PATH. Install Rust from https://rustup.rs and try again.');
  }
}

/**
 * Builds the server, unless `FURLONG_SERVER_BINARY` names a binary that is already built. A debug
 * build includes the `create_database` example.
 * @param {'debug' | 'release'} profile
 * @returns {string} The binary's path.
 */
function buildServer(profile = 'debug') {
  if (process.env.FURLONG_SERVER_BINARY) return process.env.FURLONG_SERVER_BINARY;
  const options = profile === 'release' ? ['--release'] : ['--example', 'create_database'];
  runCargo(['build', '--bins', ...options], 'inherit');
  const metadata = JSON.parse(runCargo(['metadata', '--no-deps', '--format-version=1'], 'pipe'));
  return path.join(metadata.target_directory, profile, 'furlong-server');
}

/** Creates the database if it does not exist. A failure's message says what to do. */
function createDatabase(binaryPath, databaseUrl) {
  const examplePath = path.join(path.dirname(binaryPath), 'examples', 'create_database');
  const { error, status, stderr } = spawnSync(examplePath, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
  if (error) throw error;
  if (status !== 0) throw new Error(stderr.trim());
}

/**
 * Starts the server and resolves once it listens.
 * @param {string} binaryPath
 * @param {{environment: Record<string, string>, onLog: (line: string) => void}} options
 * @returns {Promise<{port: number, pid: number, exited: Promise<unknown>, stop: (signal?: string) => Promise<void>}>}
 */
async function startServer(binaryPath, { environment, onLog }) {
  // The port is read from an info line, which a RUST_LOG such as `warn` would hide.
  const logFilter = process.env.RUST_LOG && `furlong_server=info,${process.env.RUST_LOG}`;
  const child = spawn(binaryPath, {
    env: { ...process.env, RUST_LOG: logFilter, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const stopChild = () => child.kill();
  process.on('exit', stopChild);
  const exited = once(child, 'close').finally(() => process.off('exit', stopChild));

  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      readline.createInterface({ input }).on('line', (line) => {
        onLog(line);
        const match = line.match(/listening on \S+:(\d+)/);
        if (match) resolve(Number(match[1]));
      });
    }
    exited.then(([code]) => reject(new Error(`furlong-server exited with code ${code}`)), reject);
  });

  async function stop(signal) {
    child.kill(signal);
    await exited;
  }

  return { port, pid: child.pid, exited, stop };
}

module.exports = { buildServer, createDatabase, startServer };
