import { getButton, tapButtons } from '../support/buttons';
import { createUser } from '../support/project';
import { defineScene } from '../support/scene';

const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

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
defineTapScene('settings', 'Settings', [], /^Northwind$/);
defineTapScene('settings-password', 'Settings', ['Change password'], 'Current password');
defineTapScene('settings-delete-account', 'Settings', ['Delete account'], 'Delete my account');
defineTapScene('project-settings', 'Settings', [/^Project Settings/], 'General');
defineTapScene('project-time-zone', 'Settings', [/^Project Settings/, /^Time zone/], 'Abidjan');
defineTapScene('project-delete', 'Settings', [/^Project Settings/, /^Delete project/], /^Type WEB/);

defineScene('members-read-only', async ({ page, demo, openApp }) => {
  const { sam } = demo.accounts;
  const displayName = 'Samantha Wilhelmina Lindgren-Featherstonehaugh of the Northern Warehouse';
  await sam.request('PATCH', '/me', { displayName });
  await openApp({ account: sam, project: demo.project, screen: 'Members' });
  await page.getByText('Pending invites 1').waitFor();
});

defineScene('settings-offline', async ({ page, openDemo }) => {
  await openDemo('Settings');
  await getButton(page, 'Workspace name, Northwind').waitFor();
  await page.context().setOffline(true);
  await page.getByText(/^You're offline/).waitFor();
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
