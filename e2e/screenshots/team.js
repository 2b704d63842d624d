import { getButton, tapButtons } from '../support/buttons';
import { fillField } from '../support/fields';
import { failRequests, goOffline } from '../support/network';
import { createUser } from '../support/project';
import { defineScene } from '../support/scene';

const LONG_DISPLAY_NAME =
  'Samantha Wilhelmina Lindgren-Featherstonehaugh of the Northern Warehouse';

/** Declares a scene that opens `screen`, taps `buttonNames` and waits for `text`. */
function defineTapScene(name, screen, buttonNames, text) {
  defineScene(name, async ({ page, openDemo }) => {
    await openDemo(screen);
    await tapButtons(page, ...buttonNames);
    await page.getByText(text).waitFor();
  });
}

defineTapScene('members', 'Members', [], 'Pending invites 1');
defineTapScene('members-role', 'Members', [/^Sam/], 'Remove from workspace');
defineTapScene('members-code', 'Members', [/^priya/, /^Resend/], 'Invite sent');
defineTapScene('members-invite', 'Members', ['Invite'], 'Invite a teammate');
defineTapScene('workspace-name', 'Settings', [/^Workspace name/], /^Save$/);
defineTapScene('settings-name', 'Settings', [/^Display name/], /^Teammates see it/);
defineTapScene('project-name', 'Settings', [/^Project Settings/, /^Project name/], /^Item keys/);
defineTapScene('settings', 'Settings', [], /^Northwind$/);
defineTapScene('settings-password', 'Settings', ['Change password'], 'Current password');
defineTapScene('settings-delete-account', 'Settings', ['Delete account'], 'Delete my account');
defineTapScene('project-settings', 'Settings', [/^Project Settings/], 'General');
defineTapScene('project-time-zone', 'Settings', [/^Project Settings/, /^Time zone/], 'Abidjan');
defineTapScene('project-delete', 'Settings', [/^Project Settings/, /^Delete project/], /^Type WEB/);

for (const [name, buttons, text] of [
  ['project-settings', [/^Project Settings/], 'Only admins can change this'],
  ['import', [/^Project Settings/, /^Import/], 'Only admins can import'],
]) {
  defineScene(`${name}-admins-only`, async ({ page, demo, openApp }) => {
    const { maya, sam } = demo.accounts;
    const memberRoute = `/workspaces/${demo.workspace.id}/members/${sam.user.id}`;
    await maya.request('PATCH', memberRoute, { role: 'admin' });
    await openApp({ account: sam, project: demo.project, screen: 'Settings' });
    await tapButtons(page, ...buttons);
    await maya.request('PATCH', memberRoute, { role: 'member' });
    await page.getByText(text).waitFor();
  });
}

defineScene('members-read-only', async ({ page, demo, openApp }) => {
  const { sam } = demo.accounts;
  await sam.request('PATCH', '/me', { displayName: LONG_DISPLAY_NAME });
  await openApp({ account: sam, project: demo.project, screen: 'Members' });
  await page.getByText('Pending invites 1').waitFor();
});

defineScene('settings-offline', async ({ page, openDemo }) => {
  await openDemo('Settings');
  await getButton(page, 'Workspace name, Northwind').waitFor();
  await goOffline(page);
});

defineScene('workspaces-invite', async ({ page, backend, demo, openApp }) => {
  const account = await createUser(backend.url, 'Noor Haddad');
  await account.request('POST', '/workspaces', { name: 'Side projects' });
  const route = `/workspaces/${demo.workspace.id}/invites`;
  await demo.accounts.maya.request('POST', route, { email: account.email });
  await openApp({ account });
  await getButton(page, 'Accept').waitFor();
});

defineScene('reset-password', async ({ page, openApp }) => {
  await openApp();
  await fillField(page, 'Email', 'maya@northwind.example');
  await tapButtons(page, 'Forgot password?', 'Email me a code');
  await page.getByText('Check your email').waitFor();
});

defineScene('workspace-join', async ({ page, demo, openApp }) => {
  await openApp({ account: demo.accounts.maya });
  await tapButtons(page, 'Join with a code');
  await fillField(page, 'Invite code', 'ABCD-EFGH-JKMN-PQRS');
  await tapButtons(page, 'Join workspace');
  await page.getByRole('alert').waitFor();
});

defineScene('workspace-members-alone', async ({ page, demo, openApp }) => {
  await demo.accounts.maya.request('POST', '/workspaces', { name: 'Side projects' });
  await openApp({ account: demo.accounts.maya });
  await tapButtons(page, /^Side projects/, 'Members');
  await page.getByText(/^It's just you so far/).waitFor();
});

defineScene('account-settings', async ({ page, demo, openApp }) => {
  const { sam } = demo.accounts;
  await sam.request('PATCH', '/me', { displayName: LONG_DISPLAY_NAME });
  await openApp({ account: sam });
  await tapButtons(page, 'Settings');
  await getButton(page, /^Display name, Samantha/).waitFor();
});

defineScene('members-invites-error', async ({ page, openDemo }) => {
  await failRequests(page, '**/workspaces/*/invites');
  await openDemo('Members');
  await getButton(page, 'Retry').waitFor();
});

defineScene('project-time-zone-no-match', async ({ page, openDemo }) => {
  await openDemo('Settings');
  await tapButtons(page, /^Project Settings/, /^Time zone/);
  await page.getByLabel('Search by city or country').fill('Atlantis');
  await page.getByText('No time zone matches').waitFor();
});
