// `npm run dev`: the database, the server, the mail catcher, the demo data and Expo.
const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const { ROOT_DIRECTORY, loadEnvironment } = require('../backend/environment');
const { startMailCatcher } = require('../backend/mailCatcher');
const { buildServer, createDatabase, startServer } = require('../backend/server');
const { loadDemoData } = require('../demo');
const { DEMO_PASSWORD, PEOPLE } = require('../demo/team');

const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', '.local');
const FIRST_SERVER_PORT = 3000;
const FIRST_EXPO_PORT = 8081;

function readOrCreateSecret() {
  const secretPath = path.join(LOCAL_DIRECTORY, 'jwt-secret');
  if (!fs.existsSync(secretPath)) {
    fs.mkdirSync(LOCAL_DIRECTORY, { recursive: true });
    fs.writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(secretPath, 'utf8');
}

/** Counts up from `port`, so the address, and with it the stored session, survives a restart. */
async function findFreePort(port) {
  const listener = net.createServer().listen(port);
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort(port + 1);
    throw error;
  }
  await once(listener.close(), 'close');
  return port;
}

function printEmail({ to, subject, text }) {
  console.log(`\n[mail] To: ${to.join(', ')}\n[mail] Subject: ${subject}\n\n${text}`);
}

async function loadDemoDataOnce(serverUrl) {
  try {
    await loadDemoData(serverUrl, process.env.DATABASE_URL);
  } catch (error) {
    if (error.code !== 'email_taken') throw error;
  }
}

function printSummary(serverUrl, appUrl) {
  const logins = Object.values(PEOPLE).map(
    ({ email, displayName }) => `  ${email.padEnd(26)}${displayName}`
  );
  console.log(`
Server   ${serverUrl}
Browser  ${appUrl}
Phone    Open the project in Expo Go, on the same network as this computer.

Demo logins, all with the password ${DEMO_PASSWORD}. The first is the admin.
${logins.join('\n')}
`);
}

function startExpo(expoPort, serverPort) {
  const expoArguments = ['start', 'dev', '--port', String(expoPort), ...process.argv.slice(2)];
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: String(serverPort) },
    stdio: 'inherit',
  });
  process.on('exit', () => child.kill());
  return { exited: once(child, 'exit') };
}

async function runDevelopmentStack() {
  loadEnvironment();
  // A line for each request would scroll the logins, the QR code and the emails out of view.
  process.env.RUST_LOG ??= 'warn';
  const binaryPath = buildServer();
  createDatabase(binaryPath, process.env.DATABASE_URL);

  // Each child process is stopped by an 'exit' listener, which a default signal handler skips.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  const expoPort = await findFreePort(FIRST_EXPO_PORT);
  const mailCatcher = await startMailCatcher(printEmail);
  const server = await startServer(binaryPath, {
    environment: {
      ...mailCatcher.environment,
      BIND_ADDRESS: `0.0.0.0:${await findFreePort(FIRST_SERVER_PORT)}`,
      CORS_ORIGINS: `http://localhost:${expoPort},http://127.0.0.1:${expoPort}`,
      JWT_SECRET: readOrCreateSecret(),
      STORAGE_DIRECTORY: path.join(LOCAL_DIRECTORY, 'storage'),
    },
    onLog: (line) => console.log(`[server] ${line}`),
  });

  const serverUrl = `http://127.0.0.1:${server.port}`;
  await loadDemoDataOnce(serverUrl);
  printSummary(serverUrl, `http://localhost:${expoPort}`);

  const expo = startExpo(expoPort, server.port);
  const [exitCode] = await Promise.race([server.exited, expo.exited]);
  process.exit(exitCode ?? 1);
}

runDevelopmentStack().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
