import { expect, test } from './support';
import { getButton, tapButtons } from './support/buttons';
import { createUser } from './support/project';

/** Returns the invitee's `account` and the invite's `code`. */
async function inviteUser({ backend, project }) {
  const account = await createUser(backend.url, 'Noor Haddad');
  const route = `/workspaces/${project.workspaceId}/invites`;
  const { code } = await project.admin.request('POST', route, { email: account.email });
  return { account, code };
}

const acceptInvite = (account, code) => account.request('POST', '/invites/accept', { code });

test('replaces the code of a resent invite', async ({ page, backend, project, openApp }) => {
  const { account, code } = await inviteUser({ backend, project });
  await openApp({ project, screen: 'Members' });

  await tapButtons(page, /^noor@/, /^Resend/);
  const newCode = await page.getByText(/^\w{4}(-\w{4}){3}$/).innerText();

  await expect(acceptInvite(account, code)).rejects.toMatchObject({ code: 'invalid_code' });
  await expect(acceptInvite(account, newCode)).resolves.toMatchObject({ name: 'Northwind' });
});

test('revokes an invite, whose code stops working', async ({ page, backend, project, openApp }) => {
  const { account, code } = await inviteUser({ backend, project });
  await openApp({ project, screen: 'Members' });

  await tapButtons(page, /^noor@/, 'Revoke invite', 'Revoke');

  await expect(page.getByText('Invite revoked')).toBeVisible();
  await expect(page.getByText(/^Pending invites/)).toHaveCount(0);
  await expect(acceptInvite(account, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test("removes a declined invite from the admin's list at once", async ({
  page,
  backend,
  project,
  openApp,
  openAnotherDevice,
}) => {
  const { account } = await inviteUser({ backend, project });
  await openApp({ project, screen: 'Members' });
  await getButton(page, /^noor@/).waitFor();
  const noor = await openAnotherDevice({ account });

  await tapButtons(noor.page, 'Decline', 'Decline invite');

  await expect(getButton(page, /^noor@/)).toHaveCount(0);
});

test('makes a member an admin, who gets the controls at once', async ({
  page,
  project,
  openApp,
  openAnotherDevice,
}) => {
  const account = await project.addMember('Sam Lindgren');
  const sam = await openAnotherDevice({ project, account, screen: 'Members' });
  await sam.page.getByText(/^Only admins can invite/).waitFor();
  await openApp({ project, screen: 'Members' });

  await tapButtons(page, /^Sam Lindgren/, /^Admin/);

  await expect(getButton(sam.page, 'Invite')).toBeVisible();
});

test('leaves a workspace', async ({ page, project, openApp }) => {
  const account = await project.addMember('Sam Lindgren');
  await openApp({ project, account, screen: 'Members' });

  await tapButtons(page, 'Leave workspace', 'Leave');

  await expect(page.getByText('Create your first workspace')).toBeVisible();
  expect((await project.fetchRecords()).members).toHaveLength(1);
});

test('renames the workspace, for a teammate too', async ({
  page,
  project,
  openApp,
  openAnotherDevice,
}) => {
  const account = await project.addMember('Sam Lindgren');
  const sam = await openAnotherDevice({ project, account, screen: 'Members' });
  await sam.page.getByText('Northwind').waitFor();
  await openApp({ project, screen: 'Members' });

  await tapButtons(page, /^Workspace name/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Southwind');
  await tapButtons(page, 'Save');

  await expect(getButton(page, /^Workspace name, Southwind/)).toBeVisible();
  await expect(sam.page.getByText('Southwind')).toBeVisible();
});
