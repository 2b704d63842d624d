import { once } from 'node:events';
import http from 'node:http';
import WebSocket from 'ws';

const HEARTBEAT_INTERVAL_MS = 15000;
const CURSOR_EVENT_TYPE = /^(item|sprint|release|project)\./;

/** Opens the real HTTP connection and the real socket that consecutive schedules share. */
export async function connectToServer(port, token) {
  const agent = new http.Agent({ keepAlive: true });
  const socket = new WebSocket(`ws://127.0.0.1:${port}/ws?token=${token}`);
  const eventsByKey = new Map();
  socket.on('message', (text) => {
    const event = JSON.parse(text);
    if (!CURSOR_EVENT_TYPE.test(event.type)) return;
    eventsByKey.set(`${event.projectId}:${event.version}`, event);
  });
  await once(socket, 'open');
  const heartbeat = JSON.stringify({ type: 'heartbeat' });
  const heartbeatTimer = setInterval(() => socket.send(heartbeat), HEARTBEAT_INTERVAL_MS);

  return {
    /** Resolves with `{status, headers, data}`, where `data` is the body's text. */
    async send({ method, path, headers, body }) {
      const request = http.request({ host: '127.0.0.1', port, agent, method, path, headers });
      const [response] = await once(request.end(body), 'response');
      let data = '';
      await once(
        response.setEncoding('utf8').on('data', (chunk) => (data += chunk)),
        'end'
      );
      return { status: response.statusCode, headers: response.headers, data };
    },

    async waitForEvent(projectId, version) {
      const key = `${projectId}:${version}`;
      while (!eventsByKey.has(key)) {
        await once(socket, 'message', { signal: AbortSignal.timeout(60_000) });
      }
      const event = eventsByKey.get(key);
      eventsByKey.delete(key);
      return event;
    },

    close() {
      clearInterval(heartbeatTimer);
      socket.terminate();
      agent.destroy();
    },
  };
}
