import { createStore } from 'zustand/vanilla';
import { parseServerUrl } from '../domain/serverUrl';
import { readStoredJson } from './readStoredJson';
import { isTokenExpired } from './token';

/** One secure record, so a token can never be paired with another user or server. */
export const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';
const APPEARANCE_KEY = 'appearance';

/**
 * @typedef {object} Session
 * @property {string} serverUrl The only server that may receive `token`.
 * @property {string} token
 * @property {{id: string, email: string, displayName: string}} user
 */

/**
 * Loads the stored session, and the device's settings: the server and the appearance.
 * @param {{storage: object, secureStorage: object, defaultServerUrl?: string}} options
 */
export async function createSessionStore({ storage, secureStorage, defaultServerUrl = '' }) {
  const [storedSession, storedServerUrl, storedAppearance] = await Promise.all([
    readStoredJson(secureStorage, SESSION_KEY),
    readStoredJson(storage, SERVER_URL_KEY),
    readStoredJson(storage, APPEARANCE_KEY),
  ]);
  const hasValidSession = storedSession !== null && !isTokenExpired(storedSession.token);

  // If the delete fails, the next request with the revoked token ends the session again.
  const deleteStoredSession = () => secureStorage.removeItem(SESSION_KEY).catch(() => {});

  return createStore((set, get) => ({
    /** @type {string | null} The server that the sign-in forms use. */
    serverUrl: storedSession?.serverUrl ?? storedServerUrl ?? parseServerUrl(defaultServerUrl),
    /** @type {Session | null} */
    session: hasValidSession ? storedSession : null,
    /** False for a session restored at launch. */
    isNewSignIn: false,
    /** @type {string | null} Set when the session ended without the user signing out. */
    expiredEmail: hasValidSession ? null : (storedSession?.user?.email ?? null),
    /** @type {'system' | 'light' | 'dark'} */
    appearance: storedAppearance ?? 'system',

    async setAppearance(appearance) {
      set({ appearance });
      // When storage is full, the value still applies until the app restarts.
      await storage.setItem(APPEARANCE_KEY, JSON.stringify(appearance)).catch(() => {});
    },

    async setServerUrl(serverUrl) {
      await storage.setItem(SERVER_URL_KEY, JSON.stringify(serverUrl));
      await deleteStoredSession();
      set({ serverUrl });
    },

    /** @param {Session} session */
    async startSession(session) {
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      set({ session, isNewSignIn: true, expiredEmail: null });
    },

    /** Replaces the token or the user of the current session. */
    async updateSession(changes) {
      const session = { ...get().session, ...changes };
      set({ session });
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    },

    /** @param {{isExpired: boolean}} options */
    async endSession({ isExpired }) {
      set({ session: null, expiredEmail: isExpired ? get().session.user.email : null });
      await deleteStoredSession();
    },
  }));
}
