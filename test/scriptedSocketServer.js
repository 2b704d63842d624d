import { once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';

/** Starts a real WebSocket server on loopback that sends only what a test tells it to. */
export async function startScriptedSocketServer() {
  const connectionUrls = [];
  const receivedMessages = [];
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket, request) => {
    connectionUrls.push(request.url);
    socket.on('message', (data) => receivedMessages.push(JSON.parse(data)));
  });
  await once(server, 'listening');

  const sendText = (text) => server.clients.forEach((socket) => socket.send(text));
  const dropConnections = () => server.clients.forEach((socket) => socket.terminate());

  return {
    /** The path and query of every connection so far. */
    connectionUrls,
    receivedMessages,
    sendText,
    dropConnections,
    sendEvent: (event) => sendText(JSON.stringify(event)),
    closeConnections: (code) => server.clients.forEach((socket) => socket.close(code)),
    /** Connects to this server, whatever host `url` names. */
    createSocket(url) {
      const { pathname, search } = new URL(url);
      return new WebSocket(`ws://127.0.0.1:${server.address().port}${pathname}${search}`);
    },
    async stop() {
      dropConnections();
      server.close();
      await once(server, 'close');
    },
  };
}
