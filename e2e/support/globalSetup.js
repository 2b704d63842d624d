import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';
import { ROOT_DIRECTORY } from '../../dev/backend/environment';
import { buildServer } from '../../dev/backend/server';

async function exportAndServeApp() {
  execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web'], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const serveFile = serveStatic(path.join(ROOT_DIRECTORY, 'dev', 'dist'));
  const httpServer = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end())
  );
  await once(httpServer.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${httpServer.address().port}`;
}

/** Builds the server and the app, and passes their locations to the workers. */
export default async function setUpRun() {
  process.env.FURLONG_SERVER_BINARY = buildServer();
  process.env.FURLONG_APP_URL ||= await exportAndServeApp();
}
