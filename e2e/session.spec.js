import { expect, test } from './support';
import { tapButtons } from './support/buttons';

async function addStory(page, title) {
  await tapButtons(page, 'Add story');
  await page.getByLabel('Story title').fill(title);
  await page.keyboard.press('Enter');
}

const waitUntilStored = (page, text) =>
  page.waitForFunction((value) => JSON.stringify(localStorage).includes(value), text);

test.beforeEach(async ({ page, project, openApp }) => {
  await project.createItem({ title: 'Gift cards' });
  await openApp({ project });
  await expect(page.getByText('Gift cards')).toBeVisible();
});

test('returns to the last screen when restarted without the server', async ({ page, backend }) => {
  await tapButtons(page, 'Open menu');
  await tapButtons(page, 'Scrum Board');
  await waitUntilStored(page, 'Gift cards');
  await backend.stop();

  await page.reload();

  await expect(page.getByText('No sprint yet — create one')).toBeVisible();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
});

test('confirms when a change made offline has synced', async ({ page, project }) => {
  await page.context().setOffline(true);
  await addStory(page, 'Track a parcel');
  await expect(page.getByText("You're offline. 1 change will sync later.")).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText('All changes synced')).toBeVisible();
  expect((await project.fetchRecords()).items).toHaveLength(2);
});

test('sends a pending change after a revoked session signs in again', async ({
  page,
  account,
  project,
}) => {
  await page.context().setOffline(true);
  await addStory(page, 'Track a parcel');
  await account.request('POST', '/auth/logout');
  await page.context().setOffline(false);

  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await tapButtons(page, 'Sign in');

  await expect(page.getByText(`${project.key}-2`)).toBeVisible();
});

test('removes the project from the device on sign-out', async ({ page }) => {
  await waitUntilStored(page, 'Gift cards');
  await tapButtons(page, 'Open menu');
  await tapButtons(page, 'Sign out');

  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['serverUrl']);
});
