import { expect, test } from './support';
import { dragToColumn, getCard, getCell } from './support/board';
import { getButton, tapButtons } from './support/buttons';

const OFFLINE_BANNER = "You're offline. 1 change will sync later.";

let sam;
let story;
let task;

const expectTaskIn = (page, column) =>
  expect(getCell(page, story, column).getByText('Form', { exact: true })).toBeVisible();
const listStoredKeys = (page, text) =>
  page.evaluate((part) => Object.keys(localStorage).filter((key) => key.includes(part)), text);

async function goOffline(page) {
  await page.context().setOffline(true);
  await page.getByText("You're offline").waitFor();
}

/** Restarts the app on a device without a network. The page itself must still load. */
async function restartOffline(page, backend) {
  await backend.stop();
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.context().setOffline(false);
  await page.reload();
}

async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await tapButtons(page, 'Sign in');
}

test.beforeEach(async ({ project }) => {
  sam = await project.addMember('Sam Lee');
  const sprint = await project.createSprint();
  story = await project.createItem({ title: 'Checkout', points: 5, sprintId: sprint.id });
  task = await project.createItem({ type: 'task', title: 'Form', parentId: story.id });
  await project.createItem({ type: 'task', title: 'Receipt', parentId: story.id });
  await project.startSprint(sprint.id);
});

test.describe('on the Scrum Board', () => {
  test.beforeEach(async ({ page, project, openApp }) => {
    await openApp({ project, screen: 'ScrumBoard' });
    await getCard(page, 'Form').waitFor();
  });

  test('marks a card moved offline, and syncs it on reconnect', async ({
    page,
    touch,
    project,
  }) => {
    await goOffline(page);
    await dragToColumn({ page, touch }, 'Form', 'done');
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
    await expect(getCard(page, 'Form').getByLabel('Waiting to sync')).toBeVisible();

    await page.context().setOffline(false);

    await expect(page.getByText('All changes synced')).toBeVisible();
    await expect(page.getByLabel('Waiting to sync')).toHaveCount(0);
    expect(await project.fetchItem(task.id)).toMatchObject({ status: 'done' });
  });

  test('shows a pending move after a cold start with no network', async ({
    page,
    touch,
    backend,
  }) => {
    await goOffline(page);
    await dragToColumn({ page, touch }, 'Form', 'done');
    await page.getByText(OFFLINE_BANNER).waitFor();

    await restartOffline(page, backend);

    await expectTaskIn(page, 'done');
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  test('syncs by itself when an unreachable server returns', async ({
    page,
    touch,
    backend,
    project,
  }) => {
    await backend.stop();
    await page.getByText("Can't reach the server").waitFor();
    await dragToColumn({ page, touch }, 'Form', 'done');
    await expect(page.getByText("Can't reach the server. 1 change")).toBeVisible();

    await backend.start();

    await expect(page.getByText('All changes synced')).toBeVisible();
    expect(await project.fetchItem(task.id)).toMatchObject({ status: 'done' });
  });

  test("keeps both an offline drag and a teammate's new title", async ({
    page,
    touch,
    project,
  }) => {
    await goOffline(page);
    await dragToColumn({ page, touch }, 'Form', 'done');
    await sam.updateItem(task.id, { title: 'Address form' });

    await page.context().setOffline(false);

    await expect(getCell(page, story, 'done').getByText('Address form')).toBeVisible();
    await expect
      .poll(() => project.fetchItem(task.id))
      .toMatchObject({ title: 'Address form', status: 'done' });
    await expect(page.getByText('Updated by')).toHaveCount(0);
  });

  test('names the teammate on a card that lost a conflict', async ({ page, touch }) => {
    await goOffline(page);
    await dragToColumn({ page, touch }, 'Form', 'done');
    await sam.updateItem(task.id, { status: 'in_progress' });

    await page.context().setOffline(false);

    await expect(getCard(page, 'Form').getByText('Updated by Sam')).toBeVisible();
    await expectTaskIn(page, 'in_progress');
    await expect(page.getByText('All changes synced')).toHaveCount(0);
  });

  test('finishes a drag although the banner appears during it', async ({ page, touch }) => {
    await touch.hold(getCard(page, 'Form'));
    await goOffline(page);

    await touch.moveTo(getCell(page, story, 'done'));
    await touch.release();

    await expectTaskIn(page, 'done');
  });

  test('returns a card whose write fails, with a toast', async ({ page, touch }) => {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await page.route(`**/items/${task.id}`, (route) => route.fulfill({ status: 500, headers }));

    await dragToColumn({ page, touch }, 'Form', 'done');

    await expect(page.getByText("Couldn't save “Form”")).toBeVisible();
    await expectTaskIn(page, 'todo');
  });

  test("shows a teammate's drag without a refresh", async ({
    page,
    project,
    openAnotherDevice,
  }) => {
    const device = await openAnotherDevice({ project, account: sam, screen: 'ScrumBoard' });

    await dragToColumn(device, 'Form', 'in_progress');

    await expectTaskIn(page, 'in_progress');
  });

  test('keeps the queue of an ended session from the next user', async ({
    page,
    touch,
    account,
    project,
  }) => {
    await goOffline(page);
    await dragToColumn({ page, touch }, 'Form', 'done');
    await account.request('POST', '/auth/logout');
    await page.context().setOffline(false);
    const fetchStatus = async () => (await sam.request('GET', `/items/${task.id}`)).status;

    await signIn(page, sam);
    await tapButtons(page, /^Northwind/, /^Web/, 'Open menu', 'Scrum Board');
    await expectTaskIn(page, 'todo');
    await tapButtons(page, 'Open menu', 'Sign out');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();
    await getButton(page, 'Sign in').waitFor();
    expect(await fetchStatus()).toBe('todo');

    await signIn(page, account);
    await expect.poll(fetchStatus).toBe('done');
  });

  test('clears a deleted project from the device, and says so', async ({ page, project }) => {
    await expect.poll(() => listStoredKeys(page, project.id)).not.toEqual([]);

    await project.admin.request('DELETE', `/projects/${project.id}`);

    await expect(page.getByText('This project is no longer available')).toBeVisible();
    await expect.poll(() => listStoredKeys(page, project.id)).toEqual([]);
  });
});

test('tells a member who was removed while offline what was not synced', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await openApp({ project, account: sam, screen: 'ScrumBoard' });
  await getCard(page, 'Form').waitFor();
  await goOffline(page);
  await dragToColumn({ page, touch }, 'Form', 'done');
  await project.admin.request(
    'DELETE',
    `/workspaces/${project.workspaceId}/members/${sam.user.id}`
  );

  await page.context().setOffline(false);

  await expect(page.getByText("1 change couldn't be synced.")).toBeVisible();
  await expect(page.getByText('This project is no longer available')).toBeVisible();
  await expect.poll(() => listStoredKeys(page, project.id)).toEqual([]);
});
