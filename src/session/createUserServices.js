import { createApiClient } from '../api/createApiClient';
import { createSyncClient } from '../sync/createSyncClient';
import { keepOrphanedDrafts } from './commentDrafts';
import { createUploadQueue } from './createUploadQueue';
import { createPreferenceStore } from './preferenceStore';
import { createQueryCache } from './queryCache';
import { shouldRefreshToken } from './token';

/**
 * Builds everything that belongs to the current session's user on their server: the API client,
 * the sync client, the uploads, the query cache and the preferences.
 * @param {{device: object, sessionStore: import('zustand').StoreApi<any>}} options
 */
export async function createUserServices({ device, sessionStore }) {
  const { storage, createSocket, createId, httpAdapter } = device;
  const { session, isNewSignIn, updateSession, endSession } = sessionStore.getState();
  const { serverUrl, user } = session;
  const scope = `${serverUrl}:${user.id}`;

  // Held here and not read from the store, so a late request never carries the next user's token.
  let { token } = session;
  const isCurrentSession = () => sessionStore.getState().session?.token === token;

  const api = createApiClient({
    baseUrl: serverUrl,
    adapter: httpAdapter,
    getToken: () => token,
    onUnauthorized() {
      if (isCurrentSession()) endSession({ isExpired: true });
    },
  });
  const [preferenceStore, queryCache] = await Promise.all([
    createPreferenceStore({ storage, scope }),
    createQueryCache({ storage, scope }),
  ]);
  const { queryClient } = queryCache;
  const sync = createSyncClient({
    api,
    storage,
    createSocket,
    createId,
    queryClient,
    userId: user.id,
    // Files are not stored by project. If this fails, signing out deletes them.
    onProjectRemoved: () => device.files.clearDownloads().catch(() => {}),
  });
  const uploads = createUploadQueue({ api, sync, queryClient, preferenceStore, device });

  return {
    user,
    api,
    sync,
    uploads,
    queryClient,
    preferenceStore,

    /** @returns {() => void} Stops the services. Stored data, the queue included, stays. */
    start() {
      const stopPersisting = queryCache.startPersisting();
      const stopKeepingDrafts = keepOrphanedDrafts({ sync, preferenceStore });
      const { lastProjectId } = preferenceStore.getState().values;
      uploads.start(sync.start({ shouldReload: isNewSignIn }));
      if (lastProjectId) sync.openProject(lastProjectId);
      return () => {
        sync.stop();
        uploads.stop();
        stopPersisting();
        stopKeepingDrafts();
      };
    },

    async refreshTokenIfDue() {
      if (!shouldRefreshToken(token)) return;
      try {
        const result = await api.auth.refresh();
        if (!isCurrentSession()) return;
        token = result.token;
        await updateSession({ token, user: result.user });
      } catch {
        // The previous token stays valid, and the next launch or foreground tries again.
      }
    },

    /** Stores the changed profile, unless the user signed out during its request. */
    async updateUser(changedUser) {
      if (isCurrentSession()) await updateSession({ user: changedUser });
    },

    /** Does not wait for the server: offline, the token is deleted without being revoked. */
    async signOut() {
      api.auth.logOut().catch(() => {});
      uploads.stop();
      await Promise.allSettled([
        endSession({ isExpired: false }),
        sync.clear(),
        queryCache.clear(),
        device.files.clearDownloads(),
        device.files.clearPickedFiles(),
        preferenceStore.getState().clear(),
      ]);
    },
  };
}
