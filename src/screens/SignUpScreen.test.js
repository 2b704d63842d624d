import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

async function signUp({ email = 'ada@example.com', password = 'correct horse' } = {}) {
  await pressButton('Create an account');
  await fillField('Your name', 'Ada Okafor');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

it('takes a new account through a workspace and a project to the empty backlog', async () => {
  await renderApp({ session: {} });

  await signUp();
  await screen.findByText('Create your first workspace');
  await pressButton('New workspace');
  await fillField('Workspace name', 'Northwind');
  await pressButton('Create workspace');
  await pressButton('New project');
  await fillField('Project name', 'Web');
  await pressButton('Create project');

  expect(await screen.findByText('Your backlog is empty')).toBeOnTheScreen();
});

it('refuses a short password without a request', async () => {
  const { fakeApi } = await renderApp({ session: {} });

  await signUp({ password: 'short' });

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(fakeApi.requests).toEqual([]);
});

it('keeps the form when the email already has an account', async () => {
  const { fakeApi } = await renderApp({ session: {} });
  const { email } = fakeApi.addUser();

  await signUp({ email });

  expect(await screen.findByText(/^That email already has an account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ada Okafor');
});
