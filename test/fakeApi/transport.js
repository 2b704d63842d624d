import { AxiosError } from 'axios';
import { HttpError } from './HttpError';
import { findRoute, handleRequest } from './router';

const CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  409: 'item_conflict',
  422: 'validation_failed',
  429: 'rate_limited',
  503: 'unavailable',
};

function parseRequest({ method, url, params, data, headers }) {
  return {
    method: method.toUpperCase(),
    path: url,
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.get('Authorization')?.replace('Bearer ', ''),
    clientId: headers.get('Client-Id') ?? null,
    sequence: Number(headers.get('Client-Sequence')),
  };
}

function settleResponse(config, { status, body, headers = {} }) {
  const data = body === undefined ? '' : JSON.stringify(body);
  const response = { status, data, headers, config };
  if (status < 300) return response;
  throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

function buildFaultResponse({ db }, request, { status, body, headers }) {
  if (status < 300) return { status, body, headers };
  const conflict = status === 409 && {
    item: db.items.get(findRoute(request.method, request.path).params.id),
    updatedBy: { id: request.clientId, displayName: 'Sam Lee' },
  };
  const code = CODES_BY_STATUS[status] ?? 'internal';
  return { status, headers, body: new HttpError(status, code, { ...conflict, ...body }).body };
}

/** An axios adapter that reaches the routes without faults and without being logged. */
export function createDirectAdapter(server) {
  return async (config) => settleResponse(config, handleRequest(server, parseRequest(config)));
}

/** The axios adapter of the app under test, and the controls that make it fail. */
export function createTransport(server, isOffline) {
  const requests = [];
  const faults = [];
  const holds = new Set();
  let delayMs = 0;

  function takeFault(route) {
    const index = faults.findIndex((fault) => fault.route === route);
    return index === -1 ? {} : faults.splice(index, 1)[0];
  }

  async function httpAdapter(config) {
    const throwError = (code) => Promise.reject(new AxiosError(code, code, config));
    if (isOffline()) return throwError(AxiosError.ERR_NETWORK);
    const request = parseRequest(config);
    request.route = findRoute(request.method, request.path)?.pattern;
    requests.push(request);

    if (delayMs > 0) await new Promise((resolve) => server.clock.setTimeout(resolve, delayMs));
    for (const hold of holds) if (hold.route === request.route) await hold.released;

    const fault = takeFault(request.route);
    if (fault.kind === 'network') return throwError(AxiosError.ERR_NETWORK);
    if (fault.kind === 'timeout') return throwError(AxiosError.ECONNABORTED);
    const response = fault.status
      ? buildFaultResponse(server, request, fault)
      : handleRequest(server, request);
    request.response = response;
    if (fault.kind === 'lostResponse') return throwError(AxiosError.ECONNABORTED);
    return settleResponse(config, response);
  }

  return {
    httpAdapter,
    /** Every request that left the app: `{route, method, path, query, body, response, ...}`. */
    requests,
    /** @param {string} route Such as 'PATCH /items/{id}'. */
    listRequests: (route) => requests.filter((request) => request.route === route),
    /**
     * Makes the next request to `route` fail. Only with 'lostResponse' does the server process it.
     * @param {{status: number, body?: object, headers?: object}|{kind: 'network'|'timeout'|'lostResponse'}} fault
     */
    failNext: (route, fault) => faults.push({ route, ...fault }),
    /** Delays each request on the fake API's clock. */
    setDelay(milliseconds) {
      delayMs = milliseconds;
    },
    /** Keeps requests to `route` waiting until the returned function is called. */
    holdRequests(route) {
      let release;
      const hold = { route, released: new Promise((resolve) => (release = resolve)) };
      holds.add(hold);
      return () => {
        holds.delete(hold);
        release();
      };
    },
  };
}
