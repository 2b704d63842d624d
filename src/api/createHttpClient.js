import { create as createAxios } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10000;

function convertToApiError({ response, code, message }) {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError({ kind: isTimeout ? 'timeout' : 'network', message });
  }
  const body = response.data?.code ? response.data : {};
  const { status } = response;
  const retryAfterSeconds = Number(response.headers['retry-after']) || null;
  return new ApiError({
    kind: 'response',
    status,
    body,
    message: body.message ?? message,
    retryAfterSeconds,
  });
}

/**
 * @typedef {{clientId: string, sequence?: number}} QueuePosition Identifies a write's client. With
 *   `sequence`, the server answers a repeat with the first result.
 * @typedef {ReturnType<typeof createHttpClient>} HttpClient
 */

/** Wraps axios with the bearer token, the timeout and the conversion to `ApiError`. */
export function createHttpClient({ baseUrl, getToken, onUnauthorized, adapter }) {
  const instance = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });

  async function sendRequest(config) {
    const token = getToken();
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...config.headers };
    try {
      return await instance.request({ ...config, headers });
    } catch (cause) {
      const error = convertToApiError(cause);
      // A late 401 for an earlier token must not end the session that replaced it.
      if (error.code === 'unauthorized' && token && token === getToken()) onUnauthorized?.();
      throw error;
    }
  }

  return {
    /** Resolves with the response body. `options` is axios request configuration. */
    async request(method, url, data, options) {
      return (await sendRequest({ method, url, data, ...options })).data;
    },

    /**
     * Sends a project write.
     * @param {QueuePosition} [position]
     * @returns {Promise<{data: any, version: number|null}>} The body and `Project-Version`.
     */
    async write(method, url, data, position) {
      const headers = position && {
        'Client-Id': position.clientId,
        ...(position.sequence && { 'Client-Sequence': String(position.sequence) }),
      };
      const response = await sendRequest({ method, url, data, headers });
      const version = response.headers['project-version'];
      return { data: response.data, version: version === undefined ? null : Number(version) };
    },
  };
}
