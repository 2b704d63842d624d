import { createBackoff, createTimer } from './clock';

const HEARTBEAT_INTERVAL_MS = 15000;
const RESPONSE_TIMEOUT_MS = 10000;
const HEARTBEAT_MESSAGE = JSON.stringify({ type: 'heartbeat' });

function parseMessage(text) {
  try {
    const message = JSON.parse(text);
    return typeof message.type === 'string' ? message : null;
  } catch {
    return null;
  }
}

/**
 * Keeps one socket open, and reconnects with backoff. A dead connection reports nothing on a
 * phone, so one that leaves a heartbeat unanswered is dropped.
 */
export function createSocketConnection(options) {
  const { api, createSocket, clock, onConnect, onMessage, onDisconnect } = options;
  const backoff = createBackoff(options);
  const heartbeatTimer = createTimer(clock);
  const responseTimer = createTimer(clock);
  let socket = null;
  let isOpen = false;

  function closeSocket() {
    heartbeatTimer.cancel();
    responseTimer.cancel();
    const closingSocket = socket;
    socket = null;
    isOpen = false;
    closingSocket?.close();
  }

  function handleFailure() {
    closeSocket();
    backoff.schedule(openSocket);
    onDisconnect();
  }

  function sendHeartbeat() {
    responseTimer.schedule(handleFailure, RESPONSE_TIMEOUT_MS);
    heartbeatTimer.schedule(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket.send(HEARTBEAT_MESSAGE);
  }

  function handleOpen() {
    isOpen = true;
    responseTimer.cancel();
    heartbeatTimer.schedule(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    onConnect();
  }

  function handleMessage({ data }) {
    responseTimer.cancel();
    // Not on open: a server that accepts and then closes would be retried without backoff.
    backoff.reset();
    const message = parseMessage(data);
    if (message) onMessage(message);
  }

  function openSocket() {
    const current = createSocket(api.getSocketUrl());
    const ignoreIfReplaced = (handler) => (event) => current === socket && handler(event);
    socket = current;
    // Android ignores close() while a socket is connecting, and then opens it.
    current.onopen = () => (current === socket ? handleOpen() : current.close());
    current.onmessage = ignoreIfReplaced(handleMessage);
    current.onerror = ignoreIfReplaced(handleFailure);
    current.onclose = ignoreIfReplaced(handleFailure);
    responseTimer.schedule(handleFailure, RESPONSE_TIMEOUT_MS);
  }

  return {
    /** Connects without waiting for the backoff, or checks that the open socket is alive. */
    connectNow() {
      if (isOpen) sendHeartbeat();
      if (socket) return;
      backoff.reset();
      openSocket();
    },
    disconnect() {
      backoff.reset();
      closeSocket();
    },
  };
}
