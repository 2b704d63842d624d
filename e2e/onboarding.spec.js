import { expect, test } from './support';
import { tapButtons } from './support/buttons';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

test('takes a new account to the empty backlog of its first project', async ({ page, openApp }) => {
  await openApp();

  await tapButtons(page, 'Create an account');
  await getField(page, 'Your name').fill('Ada Okafor');
  await getField(page, 'Email').fill('ada@example.com');
  await getField(page, 'Password').fill('correct horse');
  await tapButtons(page, 'Create account');
  await expect(page.getByText('Create your first workspace')).toBeVisible();

  await tapButtons(page, 'New workspace');
  await getField(page, 'Workspace name').fill('Northwind');
  await tapButtons(page, 'Create workspace');

  await tapButtons(page, 'New project');
  await getField(page, 'Project name').fill('Web');
  await expect(getField(page, 'Key')).toHaveValue('WEB');
  await tapButtons(page, 'Create project');

  await expect(page.getByText('Your backlog is empty')).toBeVisible();
});

test('keeps the sign-in form after a wrong password', async ({ page, account, openApp }) => {
  await openApp();
  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill('wrong password');

  await tapButtons(page, 'Sign in');

  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(account.email);
});

test('reports a sign-in that gets no answer, and stays editable', async ({ page, openApp }) => {
  await page.route('**/auth/login', () => {});
  await openApp();
  await getField(page, 'Email').fill('maya@example.com');
  await getField(page, 'Password').fill('correct horse');

  await tapButtons(page, 'Sign in');

  await expect(page.getByText('The server took too long to answer.')).toBeVisible();
  await expect(getField(page, 'Password')).toBeEditable();
});

test('connects to a typed server address', async ({ page, backend, openApp }) => {
  const address = backend.url.replace('127.0.0.1', 'localhost');
  await openApp();
  await tapButtons(page, /^Change server/);
  await getField(page, 'Server address').fill(address);

  await tapButtons(page, 'Connect');

  await expect(page.getByRole('button', { name: `Change server, now ${address}` })).toBeVisible();
});

for (const [key, expectedMessage] of [
  ['W', 'Use 2 to 6 capital letters.'],
  ['WEB', 'Another project in this workspace uses that key.'],
]) {
  test(`refuses the key ${key} and keeps the form`, async ({ page, account, project, openApp }) => {
    await openApp({ account });
    await tapButtons(page, /^Northwind/);
    await tapButtons(page, 'New project');
    await getField(page, 'Project name').fill('Website');
    await getField(page, 'Key').fill(key);

    await tapButtons(page, 'Create project');

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(getField(page, 'Project name')).toHaveValue('Website');
    const projects = await account.request('GET', `/workspaces/${project.workspaceId}/projects`);
    expect(projects.data).toHaveLength(1);
  });
}
