/**
 * The network of one device. Nothing moves by itself: a schedule decides when each request reaches
 * the server, what its sender hears, and which socket message arrives next.
 */
export function createSimulatedNetwork({ deviceName, project }) {
  let socket = null;

  const network = {
    /** Each is `{method, path, headers, body, response, settle}`. `settle` is null once abandoned. */
    requests: [],
    inbox: [],

    httpAdapter: (config) =>
      new Promise((resolve, reject) => {
        const query = config.params ? `?${new URLSearchParams(config.params)}` : '';
        network.requests.push({
          deviceName,
          method: config.method.toUpperCase(),
          path: config.url + query,
          headers: config.headers.toJSON(),
          body: config.data,
          response: null,
          settle(response) {
            if (!response) reject({ code: 'ETIMEDOUT', message: 'timeout' });
            else if (response.status < 300) resolve({ ...response });
            else reject({ response: { ...response } });
          },
        });
      }),

    createSocket() {
      const created = { send: queueHeartbeat, close: closeSocket };
      socket = created;
      queueHeartbeat();
      Promise.resolve().then(() => created.onopen());
      return created;
    },

    queueMessage: (message) => socket && network.inbox.push(message),
    deliverMessage: (message) => socket.onmessage({ data: JSON.stringify(message) }),
    dropSocket: () => socket?.onclose(),

    /** Ends `request`. Without `response`, its sender gets a timeout. */
    finishRequest(request, response) {
      network.requests = network.requests.filter((other) => other !== request);
      request.settle?.(response);
    },

    /** Times the sender out, while the request can still reach the server later. */
    abandonRequest(request) {
      request.settle?.(null);
      request.settle = null;
    },

    /** Forgets the killed app. Its requests are already on their way. */
    detachApp() {
      closeSocket();
      network.requests.forEach((request) => (request.settle = null));
    },
  };

  function queueHeartbeat() {
    const versions = { [project.id]: project.getVersion() };
    network.queueMessage({ type: 'heartbeat', data: { versions } });
  }

  function closeSocket() {
    socket = null;
    network.inbox = [];
  }

  return network;
}
