/** Thrown by a route to answer with the server's error shape. */
export class HttpError extends Error {
  constructor(status, code, details) {
    super(code);
    this.status = status;
    this.body = { code, message: code.replace(/_/g, ' '), ...details };
  }
}

export function requireFound(record) {
  if (!record) throw new HttpError(404, 'not_found');
  return record;
}

export function requireValid(field, isValid) {
  if (!isValid) throw new HttpError(422, 'validation_failed', { field });
}
