import { expect, test } from './support';
import { getButton, tapButtons } from './support/buttons';
import { fillField } from './support/fields';
import { createUser } from './support/project';

async function readEmailedCode(backend, address) {
  const { text } = await backend.waitForEmail(address);
  return text.match(/\w{4}(-\w{4}){3}/)[0];
}

test('invites by email, and the new account joins with the emailed code', async ({
  page,
  backend,
  project,
  openApp,
  openAnotherDevice,
}) => {
  await project.createItem({ title: 'Guest checkout' });
  await openApp({ project, screen: 'Members' });
  await tapButtons(page, 'Invite');
  await fillField(page, 'Email', 'Sam@Example.com');
  await tapButtons(page, 'Send invite');
  const code = await readEmailedCode(backend, 'sam@example.com');
  await expect(page.getByText(code)).toBeVisible();

  const sam = await openAnotherDevice({ account: await createUser(backend.url, 'Sam Lindgren') });
  await expect(getButton(sam.page, 'Accept')).toBeVisible();
  await expect(sam.page.getByText('Northwind')).toHaveCount(0);
  await tapButtons(sam.page, 'Accept');
  await fillField(sam.page, 'Invite code', code.toLowerCase());
  await tapButtons(sam.page, 'Join workspace', /^Web/);

  await expect(sam.page.getByText('Guest checkout')).toBeVisible();
  await expect(page.getByText('Sam Lindgren')).toBeVisible();
  await expect(page.getByText(/^Pending invites/)).toHaveCount(0);
});

test('takes a teammate from sign-up to a mention that opens the item', async ({
  page,
  backend,
  account,
  project,
  openApp,
}) => {
  const story = await project.createItem({ title: 'Guest checkout' });
  const email = 'noor@example.com';
  await account.request('POST', `/workspaces/${project.workspaceId}/invites`, { email });
  await openApp();
  await tapButtons(page, 'Create an account');
  await fillField(page, 'Your name', 'Noor Haddad');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'correct horse');
  await tapButtons(page, 'Create account', 'Accept');
  await fillField(page, 'Invite code', await readEmailedCode(backend, email));
  await tapButtons(page, 'Join workspace', /^Web/);
  await page.getByText('Guest checkout').waitFor();

  await account.request('POST', '/comments', { itemId: story.id, body: '@Noor look' });
  await tapButtons(page, 'Notifications, 1 unread', /mentioned you in Guest checkout/);

  await expect(page.getByRole('article', { name: '@Noor look' })).toBeVisible();
});

test('removes a member, whose open project closes at once', async ({
  page,
  project,
  openApp,
  openAnotherDevice,
}) => {
  await project.createItem({ title: 'Guest checkout' });
  const account = await project.addMember('Sam Lindgren');
  const sam = await openAnotherDevice({ project, account });
  await sam.page.getByText('Guest checkout').waitFor();
  await openApp({ project, screen: 'Members' });

  await tapButtons(page, /^Sam Lindgren/, 'Remove from workspace', 'Remove');

  await expect(sam.page.getByText('This project is no longer available')).toBeVisible();
  await expect(sam.page.getByText('Guest checkout')).toHaveCount(0);
  await tapButtons(sam.page, 'Choose another project');
  await expect(sam.page.getByText('Create your first workspace')).toBeVisible();
});

test('resets a password with the emailed code, and ends the other session', async ({
  page,
  backend,
  account,
  openApp,
}) => {
  await openApp();
  await fillField(page, 'Email', account.email);
  await tapButtons(page, 'Forgot password?', 'Email me a code');

  await fillField(page, 'Reset code', await readEmailedCode(backend, account.email));
  await fillField(page, 'New password', 'battery staple');
  await tapButtons(page, 'Save and sign in');

  await expect(page.getByText('Create your first workspace')).toBeVisible();
  await expect(account.request('GET', '/me')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('shows the wait after too many failed sign-ins', async ({ page, account, openApp }) => {
  const credentials = { email: account.email, password: 'wrong password' };
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await expect(account.request('POST', '/auth/login', credentials)).rejects.toThrow('401');
  }
  await openApp();

  await fillField(page, 'Email', account.email);
  await fillField(page, 'Password', credentials.password);
  await tapButtons(page, 'Sign in');

  await expect(page.getByRole('alert')).toContainText(/Try again in \d+ minutes/);
});

test("shows an uploaded photo on a teammate's card", async ({
  page,
  account,
  project,
  openApp,
  openAnotherDevice,
}) => {
  await project.createItem({ title: 'Guest checkout', assigneeId: account.user.id });
  const sam = await openAnotherDevice({ project, account: await project.addMember('Sam Lee') });
  await openApp({ project, screen: 'Settings' });

  const fileChooser = page.waitForEvent('filechooser');
  await tapButtons(page, /^Photo/);
  const photo = { name: 'maya.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await (await fileChooser).setFiles(photo);

  const image = sam.page.locator('img[src*="/avatars/"]').first();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});

test('deletes the account and returns to Sign in', async ({ page, account, project, openApp }) => {
  await openApp({ project, screen: 'Settings' });

  await tapButtons(page, 'Delete account');
  await fillField(page, 'Password', account.password);
  await tapButtons(page, 'Delete my account');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText(/^Your session has ended/)).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('');
});
