import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/backend/environment';
import { test as baseTest } from '.';
import { provideDemoBackend } from './demoBackend';

const STABLE_INTERVAL_MS = 300;
const MAX_CAPTURE_COUNT = 8;

const test = baseTest.extend({
  demoBackend: [provideDemoBackend, { scope: 'worker' }],
  async backend({ demoBackend }, provide) {
    await demoBackend.reset();
    await provide(demoBackend);
  },
});

/** Captures until two pictures match, so no sheet is caught halfway. A spinner never settles. */
async function captureStableScreenshot(page, filePath) {
  let previousImage;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) return;
    previousImage = image;
    await page.waitForTimeout(STABLE_INTERVAL_MS);
  }
}

/**
 * Declares a picture: screenshots/<name>-<project>.png, taken after `arrange` resolves.
 * @param {string} name
 * @param {(fixtures: object) => Promise<void>} arrange Receives `page`, `touch`, `backend`,
 *   `openApp`, `demo` (the result of `loadDemoData`) and `openDemo(screen?)`, which opens the demo
 *   project as its admin.
 */
export function defineScene(name, arrange) {
  test(name, async ({ page, touch, backend, openApp }, testInfo) => {
    const { demo } = backend;
    const openDemo = (screen) =>
      openApp({ account: demo.accounts.maya, project: demo.project, screen });
    await arrange({ page, touch, backend, openApp, demo, openDemo });

    const fileName = `${name}-${testInfo.project.name}.png`;
    await captureStableScreenshot(page, path.join(ROOT_DIRECTORY, 'screenshots', fileName));
  });
}
