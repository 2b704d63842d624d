const TRANSIENT_CLIENT_STATUSES = [407, 408, 429];

/**
 * Whether the request did not reach a server that could process it. The server refuses only with
 * 400 to 500, and its 404 has a code. A proxy whose backend is down answers a bare 404, or 52x.
 */
export function isTransientFailure({ kind, status, code }) {
  if (kind !== 'response' || status < 400 || status > 500) return true;
  return TRANSIENT_CLIENT_STATUSES.includes(status) || (status === 404 && code === null);
}

/** Whether the server itself, rather than a proxy, says that the record is gone. */
export function isNotFound(error) {
  return error.code === 'not_found';
}
