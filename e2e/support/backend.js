import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { startMailCatcher } from '../../dev/backend/mailCatcher';
import { createDatabase, startServer } from '../../dev/backend/server';

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/**
 * Runs the real server on a new database, with its own mail catcher, until `provide` resolves.
 * @param {{storageDirectory: string, onLog: (line: string) => void}} options
 * @param {(backend: object) => Promise<void>} provide
 */
export async function runBackend({ storageDirectory, onLog }, provide) {
  const binaryPath = process.env.FURLONG_SERVER_BINARY;
  const databaseName = `furlong_e2e_${randomBytes(6).toString('hex')}`;
  const emails = [];
  let server;

  createDatabase(binaryPath, getDatabaseUrl(databaseName));
  const mailCatcher = await startMailCatcher((email) => emails.push(email));
  const environment = {
    ...mailCatcher.environment,
    CORS_ORIGINS: new URL(process.env.FURLONG_APP_URL).origin,
    DATABASE_URL: getDatabaseUrl(databaseName),
    JWT_SECRET: randomBytes(32).toString('hex'),
    STORAGE_DIRECTORY: storageDirectory,
  };

  async function start() {
    server = await startServer(binaryPath, {
      environment: { ...environment, BIND_ADDRESS: `127.0.0.1:${server?.port ?? 0}` },
      onLog,
    });
  }

  async function waitForEmail(address) {
    const findEmail = () => emails.findLast(({ to }) => to.includes(address));
    await expect.poll(findEmail, `an email to ${address}`).toBeDefined();
    return findEmail();
  }

  try {
    await start();
    const url = `http://127.0.0.1:${server.port}`;
    await provide({
      url,
      databaseUrl: environment.DATABASE_URL,
      start,
      stop: () => server.stop(),
      waitForEmail,
    });
  } finally {
    await server?.stop();
    await mailCatcher.stop();
    const maintenanceUrl = getDatabaseUrl('postgres');
    execFileSync('dropdb', ['--force', '--maintenance-db', maintenanceUrl, databaseName]);
  }
}

/** A Playwright fixture: a backend for one test, with its log attached to the report. */
// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies here.
export async function provideBackend({}, provide, testInfo) {
  const logLines = [];
  const storageDirectory = testInfo.outputPath('storage');
  try {
    await runBackend({ storageDirectory, onLog: (line) => logLines.push(line) }, provide);
  } finally {
    await testInfo.attach('server log', { body: logLines.join('\n') });
  }
}
