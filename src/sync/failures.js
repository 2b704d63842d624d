const TRANSIENT_STATUSES = [408, 429, 502, 503, 504];

/** Whether the request did not reach a server that could process it. */
export function isTransientFailure(error) {
  return error.kind !== 'response' || TRANSIENT_STATUSES.includes(error.status);
}

/** Whether the server itself, rather than a proxy, says that the record is gone. */
export function isNotFound(error) {
  return error.code === 'not_found';
}
