import { createPreferenceStore } from '../src/session/preferenceStore';
import { createSessionStore } from '../src/session/sessionStore';

/**
 * Writes what an earlier launch would have left on the device, so that the app starts signed in.
 * @param {{storage: object, secureStorage: object}} device
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {{token: string, user: object}} [options.account] Without it, the app starts at Sign in.
 * @param {string} [options.projectId] Without it, the app starts at the workspace picker.
 * @param {string} [options.screen] The route name of one of the menu's screens.
 */
export async function storeSession(device, { serverUrl, account, projectId, screen = 'Backlog' }) {
  const { setServerUrl, startSession } = (await createSessionStore(device)).getState();
  await setServerUrl(serverUrl);
  if (!account) return;

  await startSession({ serverUrl, token: account.token, user: account.user });
  if (!projectId) return;

  const scope = `${serverUrl}:${account.user.id}`;
  const { setValue } = (await createPreferenceStore({ storage: device.storage, scope })).getState();
  await setValue('lastProjectId', projectId);
  await setValue('lastBoard', screen);
}
