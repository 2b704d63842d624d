import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

/** Opens the workspace picker as priya@example.com, after Acme has invited `email`. */
async function renderInvitee(email = 'priya@example.com') {
  const fakeApi = createFakeApi();
  const { user: admin, workspace } = fakeApi.seedProject();
  const invite = await fakeApi.connectAs(admin).invites.create(workspace.id, email);
  const user = fakeApi.addUser({ displayName: 'Priya' });
  await renderApp({ fakeApi, session: { user } });
  return { fakeApi, invite };
}

async function submitCode(code) {
  await fillField('Invite code', code);
  await pressButton('Join workspace');
}

it('accepts a listed invite with its code, and then lists the workspace instead', async () => {
  const { invite } = await renderInvitee();

  await pressButton('Accept');
  await submitCode(invite.code);
  await screen.findByText('Key WEB');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Acme/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('joins with a shared code when no invite is listed', async () => {
  const { invite } = await renderInvitee('another.address@example.com');

  await pressButton('Join with a code');
  await submitCode(` ${invite.code} `);

  expect(await screen.findByText('Key WEB')).toBeOnTheScreen();
});

it('declines an invite', async () => {
  const { fakeApi } = await renderInvitee();

  await pressButton('Decline');
  await pressButton('Decline invite');

  expect(await screen.findByText('Create your first workspace')).toBeOnTheScreen();
  expect(fakeApi.db.invites.size).toBe(0);
});

it.each([
  ['1', 'in 1 second'],
  ['45', 'in 45 seconds'],
  ['841', 'in 15 minutes'],
])('shows the wait for Retry-After %s', async (seconds, expected) => {
  const { fakeApi } = await renderInvitee();
  fakeApi.failNext('POST /invites/accept', { status: 429, headers: { 'retry-after': seconds } });

  await pressButton('Accept');
  await submitCode('WRONG');

  expect(await screen.findByText(`Too many attempts. Try again ${expected}.`)).toBeOnTheScreen();
});
