import { createMemoryStorage } from '../../test/memoryStorage';
import { storeSession } from '../../test/storeSession';

// The status bar and home indicator of a 390 × 844 iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

async function getStorageEntries(options) {
  const storage = createMemoryStorage();
  await storeSession({ storage, secureStorage: storage }, options);
  return [...storage.entries];
}

/**
 * Loads the app in `page`. `page.reload()` is then an app restart.
 * @param {import('@playwright/test').Page} page
 * @param {string} serverUrl
 * @param {object} [options]
 * @param {object} [options.project] Opens this project.
 * @param {object} [options.account] Signs in as this user. The default is the project's admin.
 * @param {string} [options.screen] The route name of one of the menu's screens.
 */
export async function openApp(page, serverUrl, { project, account = project?.admin, screen } = {}) {
  const entries = await getStorageEntries({ serverUrl, account, projectId: project?.id, screen });
  // Only on the first load, so a restart sees what the app itself stored.
  await page.addInitScript((initialEntries) => {
    if (location.protocol === 'about:' || localStorage.length > 0) return;
    for (const [key, value] of initialEntries) localStorage.setItem(key, value);
  }, entries);

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto('/');
}

/** Appends every uncaught error in `context` to `errors`, and prints the app's console errors. */
export function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    const isNetworkMessage = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isNetworkMessage) console.error(message.text());
  });
}
