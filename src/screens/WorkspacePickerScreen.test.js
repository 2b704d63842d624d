import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

function renderPicker(fakeApi = createFakeApi()) {
  const { user } = fakeApi.seedProject();
  return renderApp({ fakeApi, session: { user } });
}

it('loads the list on Retry after a failure', async () => {
  const fakeApi = createFakeApi();
  fakeApi.failNext('GET /workspaces', { kind: 'timeout' });
  fakeApi.createSocket = () => ({ close() {} });
  await renderPicker(fakeApi);

  await pressButton('Retry');

  expect(await screen.findByText('1 project · 1 member')).toBeOnTheScreen();
});

it('shows the last loaded list after an offline restart', async () => {
  const { device, fakeApi, user, restart, setOffline } = await renderPicker();
  await waitFor(async () =>
    expect(await device.storage.getItem(`queries:${fakeApi.baseUrl}:${user.id}`)).toContain('Acme')
  );

  await setOffline(true);
  await restart();

  expect(await screen.findByText('Acme')).toBeOnTheScreen();
});

it('disables New workspace while offline, and says why', async () => {
  const { setOffline } = await renderPicker();
  await screen.findByText('Acme');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'New workspace' })).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

it('lists a created workspace after going back', async () => {
  await renderPicker();
  await pressButton('New workspace');
  await fillField('Workspace name', 'Northwind');
  await pressButton('Create workspace');
  await screen.findByText('Create your first project');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Northwind/ })).toBeOnTheScreen();
});
