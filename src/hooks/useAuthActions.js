import { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/createApiClient';
import { useDevice } from './useDevice';
import { useSessionState } from './useSession';

const UNKNOWN_SERVER = { code: 'unknown_server', field: 'address' };

/** Returns the requests of the signed-out screens. Each rejects with the failure. */
export function useAuthActions() {
  const { httpAdapter } = useDevice();
  const { serverUrl, setServerUrl, startSession } = useSessionState((state) => state);

  const createAuthClient = (baseUrl) =>
    createApiClient({ baseUrl, getToken: () => null, adapter: httpAdapter }).auth;
  const storeSession = ({ token, user }) => startSession({ serverUrl, token, user });

  return {
    async signIn({ email, password }) {
      await storeSession(
        await createAuthClient(serverUrl).logIn({ email: email.trim(), password })
      );
    },

    async signUp({ displayName, email, password }) {
      const account = { displayName: displayName.trim(), email: email.trim(), password };
      await storeSession(await createAuthClient(serverUrl).signUp(account));
    },

    /** Resolves the same way whether or not `email` has an account. */
    async requestPasswordReset(email) {
      const { isEmailEnabled } = await createAuthClient(serverUrl).requestPasswordReset(email);
      if (!isEmailEnabled) {
        const message = `${serverUrl} has no SMTP_URL, so it cannot send a reset code`;
        throw new ApiError({ kind: 'response', message, body: { code: 'email_disabled' } });
      }
    },

    /** Sets the password and signs in. */
    async resetPassword(fields) {
      await storeSession(await createAuthClient(serverUrl).resetPassword(fields));
    },

    /** Stores `url` as the server if its health check passes. */
    async connectToServer(url) {
      const health = await createAuthClient(url)
        .checkHealth()
        .catch((error) => {
          if (error.kind !== 'response' || error.status >= 500) throw error;
        });
      if (health?.status !== 'ok') {
        const message = `GET ${url}/health must answer with status "ok"`;
        throw new ApiError({ kind: 'response', message, body: UNKNOWN_SERVER });
      }
      await setServerUrl(url);
    },
  };
}
