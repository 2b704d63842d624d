import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

const INVITED_EMAIL = 'priya@example.com';
const LAST_ADMIN_REASON = /^Leave workspace, You're the only admin/;

/** Opens Members as Alex, in a workspace with Sam, who has the other role, and one invite. */
async function renderMembers({ role = 'admin' } = {}) {
  const fakeApi = createFakeApi();
  const session = fakeApi.seedProject({ role });
  const { workspace, user } = session;
  const sam = fakeApi.addMember(workspace.id, { role: role === 'admin' ? 'member' : 'admin' });
  const admin = fakeApi.connectAs(role === 'admin' ? user : sam);
  const invite = await admin.invites.create(workspace.id, INVITED_EMAIL);
  const app = await renderApp({ fakeApi, session, screen: 'Members' });
  await screen.findByText(INVITED_EMAIL);
  return { ...app, invite };
}

async function sendInvite(email) {
  await pressButton('Invite');
  await fillField('Email', email);
  await pressButton('Send invite');
}

it('asks the admin to share the code when the server sends no email', async () => {
  const { fakeApi, device } = await renderMembers();
  fakeApi.db.isEmailEnabled = false;

  await sendInvite('noor@example.com');
  await pressButton('Share');

  const { code } = fakeApi.listRequests('POST /workspaces/{id}/invites')[0].response.body;
  expect(screen.getByText(/^No email was sent/)).toBeOnTheScreen();
  expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining(code));
});

it('refuses to invite a member, and keeps the address', async () => {
  await renderMembers();

  await sendInvite('sam.lee@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already a member/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam.lee@example.com');
});

it('shows a new code after a resend', async () => {
  const { fakeApi, device, invite } = await renderMembers();

  await pressButton(/^priya@/);
  await pressButton(/^Resend/);
  await pressButton('Copy');

  const { code } = fakeApi.db.invites.get(invite.id);
  expect(code).not.toBe(invite.code);
  expect(device.copyText).toHaveBeenCalledWith(code);
});

it('removes a revoked invite from the list', async () => {
  await renderMembers();

  await pressButton(/^priya@/);
  await pressButton('Revoke invite');
  await pressButton('Revoke');

  await waitFor(() => expect(screen.queryByText(INVITED_EMAIL)).not.toBeOnTheScreen());
});

it('replaces an invite with its member when it is accepted', async () => {
  const { fakeApi, invite } = await renderMembers();
  const priya = fakeApi.connectAs(fakeApi.addUser({ displayName: 'Priya Nair' }));

  await act(() => priya.invites.accept(invite.code));

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(INVITED_EMAIL)).not.toBeOnTheScreen());
});

it('removes an invite from the list when it is declined', async () => {
  const { fakeApi, invite } = await renderMembers();
  const priya = fakeApi.connectAs(fakeApi.addUser({ email: INVITED_EMAIL }));

  await act(() => priya.invites.delete(invite.id));

  await waitFor(() => expect(screen.queryByText(INVITED_EMAIL)).not.toBeOnTheScreen());
});

it('lets the last admin leave only after making another admin', async () => {
  await renderMembers();
  expect(screen.getByRole('button', { name: LAST_ADMIN_REASON })).toBeDisabled();

  await pressButton(/^Sam Lee/);
  await pressButton(/^Admin/);

  expect(await screen.findByRole('button', { name: 'Leave workspace' })).toBeEnabled();
});

it('shows a member the people and invites without controls', async () => {
  await renderMembers({ role: 'member' });

  expect(screen.getByText('Sam Lee')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Invite|Sam|priya|Workspace name)/ })).toBeNull();
});

it('returns to the workspace picker after leaving, and after a restart', async () => {
  const { restart } = await renderMembers({ role: 'member' });

  await pressButton('Leave workspace');
  await pressButton('Leave');
  await screen.findByText('Create your first workspace');
  await restart();

  expect(await screen.findByText('Create your first workspace')).toBeOnTheScreen();
});

it('disables inviting and removing while offline, and says why', async () => {
  const { setOffline } = await renderMembers();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
  expect(screen.getByText('Inviting needs a connection.')).toBeOnTheScreen();
  await pressButton(/^Sam Lee/);
  expect(await screen.findByRole('button', { name: 'Remove from workspace' })).toBeDisabled();
});

it('manages the members of a workspace that has no project', async () => {
  const fakeApi = createFakeApi();
  const user = fakeApi.addUser();
  fakeApi.addMember(fakeApi.addWorkspace(user).id);
  await renderApp({ fakeApi, session: { user } });

  for (const name of [/^Acme/, 'Members', /^Sam Lee/, 'Remove from workspace', 'Remove']) {
    await pressButton(name);
  }

  expect(await screen.findByText(/^It's just you so far/)).toBeOnTheScreen();
});
