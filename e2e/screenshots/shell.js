import { getButton, tapButtons, tapFirstButton } from '../support/buttons';
import { fillField } from '../support/fields';
import { failRequests, stallRequests } from '../support/network';
import { createUser } from '../support/project';
import { defineScene } from '../support/scene';

const LONG_PROJECT_NAME = 'Warehouse management and delivery routing for the northern region';

async function addProjects({ accounts, workspace }) {
  for (const [name, key] of [
    ['Mobile app', 'MA'],
    [LONG_PROJECT_NAME, 'WMWMWM'],
  ]) {
    await accounts.maya.request('POST', '/projects', { workspaceId: workspace.id, name, key });
  }
}

async function addStory(page, title) {
  await tapFirstButton(page, 'Add story');
  await fillField(page, 'Story title', title);
  await page.keyboard.press('Enter');
}

defineScene('sign-in', async ({ page, openApp }) => {
  await openApp();
  await fillField(page, 'Email', 'maya@example.com');
  await fillField(page, 'Password', 'wrong password');
  await tapFirstButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
});

defineScene('sign-up', async ({ page, openApp }) => {
  await openApp();
  await tapFirstButton(page, 'Create an account');
  await page.getByText('Your name').waitFor();
});

defineScene('server-address', async ({ page, openApp }) => {
  await openApp();
  await tapFirstButton(page, /^Change server/);
  await page.getByText('Connect to your server').waitFor();
});

defineScene('workspaces-empty', async ({ page, backend, openApp }) => {
  await openApp({ account: await createUser(backend.url, 'Noor Haddad') });
  await page.getByText('Create your first workspace').waitFor();
});

defineScene('workspaces', async ({ page, demo, openApp }) => {
  await demo.accounts.sam.request('POST', '/workspaces', { name: 'Open source projects' });
  await openApp({ account: demo.accounts.sam });
  await page.getByText('Northwind', { exact: true }).waitFor();
});

defineScene('projects', async ({ page, demo, openApp }) => {
  await addProjects(demo);
  await openApp({ account: demo.accounts.maya });
  await tapFirstButton(page, /^Northwind/);
  await page.getByText('Mobile app').waitFor();
});

defineScene('project-form', async ({ page, demo, openApp }) => {
  await openApp({ account: demo.accounts.maya });
  await tapFirstButton(page, /^Northwind/);
  await tapFirstButton(page, 'New project');
  await fillField(page, 'Project name', 'Payments');
});

defineScene('menu', async ({ page, openDemo }) => {
  await openDemo('ScrumBoard');
  await tapFirstButton(page, 'Open menu');
  await page.getByText('Northwind', { exact: true }).waitFor();
});

defineScene('project-switcher', async ({ page, demo, openDemo }) => {
  await addProjects(demo);
  await openDemo();
  await tapFirstButton(page, 'Open menu');
  await tapFirstButton(page, /^Switch project, now/);
  await page.getByText('Mobile app').waitFor();
});

defineScene('sign-out-pending', async ({ page, backend, openDemo }) => {
  await openDemo();
  await page.getByRole('button', { name: 'Add story' }).waitFor();
  await backend.stop();
  await addStory(page, 'Track a parcel');
  await tapFirstButton(page, 'Open menu');
  await tapFirstButton(page, 'Sign out');
  await page.getByRole('alertdialog').waitFor();
});

defineScene('server-unreachable', async ({ page, backend, openDemo }) => {
  await openDemo();
  await page.getByRole('button', { name: 'Add story' }).waitFor();
  await backend.stop();
  await addStory(page, 'Track a parcel');
  await page.getByText("Can't reach the server. 1 change").waitFor();
});

defineScene('not-saved', async ({ page, openDemo }) => {
  await failRequests(page, '**/items');
  await openDemo();
  await addStory(page, 'Let a customer change the delivery slot after paying');
  await tapFirstButton(page, /^Something you typed/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('project-load-error', async ({ page, backend, openDemo }) => {
  await backend.stop();
  await openDemo();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('project-removed', async ({ page, demo, openApp }) => {
  const { maya, sam } = demo.accounts;
  await openApp({ account: sam, project: demo.project });
  await page.getByRole('button', { name: 'Add story' }).waitFor();
  await maya.request('DELETE', `/workspaces/${demo.workspace.id}/members/${sam.user.id}`);
  await page.getByText('This project is no longer available').waitFor();
});

defineScene('crash', async ({ page, demo, openDemo }) => {
  const fields = { projectId: demo.project.id, type: 'story', title: 'Malformed comment' };
  const story = await demo.accounts.maya.request('POST', '/items', fields);
  // A comment without a body throws during its render.
  const comment = { id: 'malformed', itemId: story.id, createdAt: story.createdAt, body: null };
  const json = { data: [comment], nextCursor: null };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(/\/comments/, (route) => route.fulfill({ json, headers }));
  await openDemo();
  await tapButtons(page, 'Search');
  await page.locator('input').fill(story.title);
  await page.getByTestId('item-summary').first().tap();
  await getButton(page, 'Restart Furlong').waitFor();
});

defineScene('forgot-password', async ({ page, openApp }) => {
  await openApp();
  await tapButtons(page, 'Forgot password?', 'Email me a code');
  await page.getByRole('alert').waitFor();
});

defineScene('workspaces-loading', async ({ page, demo, openApp }) => {
  await stallRequests(page, '**/workspaces');
  await openApp({ account: demo.accounts.maya });
  await page.getByRole('progressbar').waitFor();
});

defineScene('workspaces-error', async ({ page, demo, openApp }) => {
  await failRequests(page, '**/workspaces');
  await openApp({ account: demo.accounts.maya });
  await getButton(page, 'Retry').waitFor();
});

defineScene('workspace-form-offline', async ({ page, demo, openApp }) => {
  await openApp({ account: demo.accounts.maya });
  await tapButtons(page, 'New workspace');
  await fillField(page, 'Workspace name', 'Side projects');
  await page.context().setOffline(true);
  await page.getByText('This needs a connection.').last().waitFor();
});

defineScene('projects-empty', async ({ page, demo, openApp }) => {
  await demo.accounts.maya.request('POST', '/workspaces', { name: 'Side projects' });
  await openApp({ account: demo.accounts.maya });
  await tapButtons(page, /^Side projects/);
  await page.getByText('Create your first project').waitFor();
});

defineScene('menu-long-names', async ({ page, demo, openDemo }) => {
  const { maya } = demo.accounts;
  await maya.request('PATCH', `/projects/${demo.project.id}`, { name: LONG_PROJECT_NAME });
  await maya.request('PATCH', '/me', { displayName: 'Maya Wilhelmina Kowalski-Featherstonehaugh' });
  await openDemo();
  await tapButtons(page, 'Open menu');
  await page.getByText('Northwind', { exact: true }).waitFor();
});

defineScene('sign-in-session-ended', async ({ page, demo, openDemo }) => {
  await demo.accounts.maya.request('POST', '/auth/logout');
  await openDemo();
  await page.getByText(/^Your session has ended/).waitFor();
});
