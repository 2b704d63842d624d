import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

function getMessageKey({ kind, code, status }) {
  if (kind === 'network' || kind === 'timeout') return kind;
  // A proxy in front of the server answers these without an error code.
  if (status >= 502 && status <= 504) return 'unavailable';
  return code ?? 'unknown';
}

/** Returns the options that choose a more exact message, when the error has the details for one. */
function getMessageOptions({ retryAfterSeconds, body }) {
  if (body?.workspaceName) return { context: 'named', name: body.workspaceName };
  if (!retryAfterSeconds) return {};
  if (retryAfterSeconds < 60) return { context: 'seconds', count: retryAfterSeconds };
  return { context: 'minutes', count: Math.ceil(retryAfterSeconds / 60) };
}

/**
 * Returns a function that describes a failed request in the user's words.
 * @returns {(error: {kind?: string, code?: string | null, status?: number | null}) => string}
 */
export function useErrorMessage() {
  const { t } = useTranslation('sync');
  return useCallback(
    (error) => t([`errors.${getMessageKey(error)}`, 'errors.unknown'], getMessageOptions(error)),
    [t]
  );
}
