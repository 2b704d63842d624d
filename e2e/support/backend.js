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

/** A Playwright fixture: the real server, on a new database, with its own mail catcher. */
export async function provideBackend({ baseURL }, provide, testInfo) {
  const binaryPath = process.env.FURLONG_SERVER_BINARY;
  const databaseName = `furlong_e2e_${randomBytes(6).toString('hex')}`;
  const emails = [];
  const logLines = [];
  let server;

  createDatabase(binaryPath, getDatabaseUrl(databaseName));
  const mailCatcher = await startMailCatcher((email) => emails.push(email));
  const environment = {
    ...mailCatcher.environment,
    CORS_ORIGINS: new URL(baseURL).origin,
    DATABASE_URL: getDatabaseUrl(databaseName),
    JWT_SECRET: randomBytes(32).toString('hex'),
    STORAGE_DIRECTORY: testInfo.outputPath('storage'),
  };

  async function start() {
    server = await startServer(binaryPath, {
      environment: { ...environment, BIND_ADDRESS: `127.0.0.1:${server?.port ?? 0}` },
      onLog: (line) => logLines.push(line),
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
    await testInfo.attach('server log', { body: logLines.join('\n') });
  }
}
