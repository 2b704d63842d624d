import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

async function requestCode(fakeApi = createFakeApi()) {
  const user = fakeApi.addUser();
  await renderApp({ fakeApi, session: {} });
  await fillField('Email', user.email);
  await pressButton('Forgot password?');
  await pressButton('Email me a code');
  return { fakeApi, user };
}

async function submitCode(code) {
  await fillField('Reset code', code);
  await pressButton('Save and sign in');
}

it('keeps the new password after a wrong code, and signs in with the right one', async () => {
  const { fakeApi, user } = await requestCode();
  await fillField('New password', 'battery staple');

  await submitCode('WRONG');
  await screen.findByText(/^That code doesn't work/);
  await submitCode(fakeApi.db.resetCodesByUserId.get(user.id));

  expect(await screen.findByText('Create your first workspace')).toBeOnTheScreen();
  expect(fakeApi.db.passwordsByUserId.get(user.id)).toBe('battery staple');
});

it('says so when the server cannot send email', async () => {
  const fakeApi = createFakeApi();
  fakeApi.db.isEmailEnabled = false;

  await requestCode(fakeApi);

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn't set up to send email/);
});
