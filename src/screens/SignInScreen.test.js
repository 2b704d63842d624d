import { screen } from '@testing-library/react-native';

import { createFakeApi, PASSWORD } from '../../test/fakeApi';
import { pressButton, signIn } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { SESSION_KEY } from '../session/sessionStore';

async function renderSignIn() {
  const fakeApi = createFakeApi();
  const { user } = fakeApi.seedProject();
  return { ...(await renderApp({ fakeApi, session: {} })), user };
}

it('opens the workspace picker after signing in', async () => {
  const { user } = await renderSignIn();

  await signIn(user);

  expect(await screen.findByText('Acme')).toBeOnTheScreen();
});

it('keeps the token in secure storage only', async () => {
  const { user, device } = await renderSignIn();

  await signIn(user);
  await screen.findByText('Acme');

  const { token } = JSON.parse(await device.secureStorage.getItem(SESSION_KEY));
  const storedEntries = await device.storage.multiGet(await device.storage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(token);
});

it('refuses an invalid email without a request', async () => {
  const { fakeApi } = await renderSignIn();

  await signIn({ email: 'maya' });

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(fakeApi.requests).toEqual([]);
});

it('keeps the form after a wrong password', async () => {
  const { user } = await renderSignIn();

  await signIn(user, 'wrong password');

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

it.each([
  [{ kind: 'timeout' }, /^The server took too long/],
  [{ kind: 'network' }, /^Can't reach the server/],
  [{ status: 429 }, /^Too many attempts/],
  [{ status: 502 }, /^The server isn't available/],
  [{ status: 500 }, /^Something went wrong/],
])('explains the failure %j and keeps the password', async (fault, expectedMessage) => {
  const { fakeApi, user } = await renderSignIn();
  fakeApi.failNext('POST /auth/login', fault);

  await signIn(user);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

it('signs in on a second attempt after a timeout', async () => {
  const { fakeApi, user } = await renderSignIn();
  fakeApi.failNext('POST /auth/login', { kind: 'timeout' });
  await signIn(user);
  await screen.findByText(/^The server took too long/);

  await pressButton('Sign in');

  expect(await screen.findByText('Acme')).toBeOnTheScreen();
});
