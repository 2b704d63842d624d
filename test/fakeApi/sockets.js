import { findMembership, getVersion } from './database';
import { findSession } from './tokens';

const SESSION_ENDED_CLOSE_CODE = 4401;
const ABNORMAL_CLOSE_CODE = 1006;
const WORKSPACE_CHANGED = { type: 'workspace.changed', projectId: null, version: null, data: null };

/** In-memory sockets with the WebSocket interface. Callbacks run asynchronously, in order. */
export function createSocketHub({ db, clock, isOffline }) {
  const tokensBySocket = new Map();
  const scheduleCallback = (callback) => Promise.resolve().then(callback);
  const isMember = (user, project) => findMembership(db, project.workspaceId, user.id);

  function closeSocket(socket, code) {
    tokensBySocket.delete(socket);
    scheduleCallback(() => socket.onclose?.({ code }));
  }

  /** Sends `buildMessage(user)` unless it is falsy, after checking the session again. */
  function sendMessage(socket, buildMessage) {
    const session = findSession({ db, clock }, tokensBySocket.get(socket));
    if (!session) return closeSocket(socket, SESSION_ENDED_CLOSE_CODE);
    const message = buildMessage(session.user);
    const data = JSON.stringify(message);
    if (message) scheduleCallback(() => socket.onmessage?.({ data }));
  }

  function broadcastMessage(buildMessage) {
    Array.from(tokensBySocket.keys()).forEach((socket) => sendMessage(socket, buildMessage));
  }

  function buildHeartbeat(user) {
    const projects = Array.from(db.projects.values()).filter((project) => isMember(user, project));
    const versions = Object.fromEntries(projects.map(({ id }) => [id, getVersion(db, id)]));
    return { type: 'heartbeat', projectId: null, version: null, data: { versions } };
  }

  return {
    createSocket(url) {
      const token = decodeURIComponent(url.split('token=')[1]);
      const socket = {
        send: () => tokensBySocket.has(socket) && sendMessage(socket, buildHeartbeat),
        close: () => tokensBySocket.delete(socket),
      };
      if (isOffline() || !findSession({ db, clock }, token)) {
        closeSocket(socket, ABNORMAL_CLOSE_CODE);
      } else {
        tokensBySocket.set(socket, token);
        scheduleCallback(() => socket.onopen?.());
        sendMessage(socket, buildHeartbeat);
      }
      return socket;
    },
    /** Sends `event` to the members of its project. */
    publish: (event) =>
      broadcastMessage((user) => isMember(user, db.projects.get(event.projectId)) && event),
    announceWorkspaceChange: (workspaceId) =>
      broadcastMessage((user) => findMembership(db, workspaceId, user.id) && WORKSPACE_CHANGED),
    sendToUser: (userId, event) => broadcastMessage((user) => user.id === userId && event),
    dropAll: () => tokensBySocket.forEach((_, socket) => closeSocket(socket, ABNORMAL_CLOSE_CODE)),
  };
}
