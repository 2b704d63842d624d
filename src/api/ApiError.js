/** The failure of a request. `status` and `code` are null unless `kind` is 'response'. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {'network'|'timeout'|'response'} details.kind
   * @param {string} details.message
   * @param {number} [details.status]
   * @param {object} [details.body] The server's `{code, message, field?}` and any additions.
   * @param {number|null} [details.retryAfterSeconds] The `Retry-After` of a throttled request.
   */
  constructor({ kind, message, status = null, body = {}, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = body.code ?? null;
    this.field = body.field ?? null;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
