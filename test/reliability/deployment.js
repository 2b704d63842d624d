import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { createAccount } from '../../dev/backend/account';
import { startServer } from '../../dev/backend/server';
import { startCluster } from './postgresCluster';

/** Starts a PostgreSQL cluster, on which `startInstance` runs servers. `remove` ends them all. */
export async function startDeployment(clusterSettings) {
  const cluster = await startCluster(clusterSettings);
  const servers = [];
  const environment = {
    DATABASE_URL: cluster.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    STORAGE_DIRECTORY: path.join(cluster.directory, 'storage'),
    RUST_LOG: 'warn,furlong_server=info,furlong_server::router=warn',
  };

  return {
    cluster,
    async startInstance(port = 0) {
      const server = await startServer(process.env.FURLONG_SERVER_BINARY, {
        environment: { ...environment, BIND_ADDRESS: `127.0.0.1:${port}` },
        onLog() {},
      });
      servers.push(server);
      return { ...server, url: `http://127.0.0.1:${server.port}` };
    },
    async remove() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await cluster.remove();
    },
  };
}

/** Signs up Maya, an admin, and Sam, a member, in one workspace. */
export async function createTeam(serverUrl) {
  const signUp = (displayName) =>
    createAccount(serverUrl, {
      displayName,
      email: `${randomBytes(8).toString('hex')}@example.com`,
      password: 'correct horse',
    });
  const [maya, sam] = await Promise.all([signUp('Maya'), signUp('Sam')]);
  const workspace = await maya.request('POST', '/workspaces', { name: 'Northwind' });
  await maya.addMember(workspace.id, sam);
  return { maya, sam, workspaceId: workspace.id };
}
