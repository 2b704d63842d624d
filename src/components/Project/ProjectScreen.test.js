import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { setWindowWidth } from '../../../test/windowSize';

async function renderBacklog() {
  const app = await renderApp({ items: [buildItem({ title: 'Gift cards' })] });
  await screen.findByText('Gift cards');
  return app;
}

beforeEach(() => setWindowWidth(390));

it('returns to the last screen after an offline restart', async () => {
  const { device, restart, setOffline } = await renderBacklog();
  await pressButton('Open menu');
  await pressButton('Scrum Board');
  await waitFor(async () => expect(String(await device.storage.getAllKeys())).toContain('cache:'));

  await setOffline(true);
  await restart();

  expect(await screen.findByText('No sprint yet — create one')).toBeOnTheScreen();
});

it('returns to the project chosen in the switcher after a restart', async () => {
  const { fakeApi, workspace, restart } = await renderBacklog();
  fakeApi.addProject(workspace, {
    project: { name: 'Mobile', key: 'MOB' },
    items: [buildItem({ title: 'Push alerts' })],
  });
  await pressButton('Open menu');
  await pressButton(/^Switch project/);
  await pressButton('Mobile');

  await restart();

  expect(await screen.findByText('Push alerts')).toBeOnTheScreen();
});

it('loads a project on Retry after its first load failed', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setOffline(true);
  await renderApp({ fakeApi, items: [buildItem({ title: 'Gift cards' })] });
  await screen.findByText(/^This project isn't on your device yet/);

  fakeApi.setOffline(false);
  await pressButton('Retry');

  expect(await screen.findByText('Gift cards')).toBeOnTheScreen();
});

it('shows no toast over the screen that reports a deleted project', async () => {
  const { fakeApi, project } = await renderBacklog();

  await act(() => fakeApi.deleteProject(project.id));

  await screen.findByText('This project is no longer available');
  expect(screen.queryByText(/is no longer available to you/)).toBeNull();
});

it('leads from a deleted project to the workspace picker', async () => {
  const { fakeApi, project } = await renderBacklog();

  await act(() => fakeApi.deleteProject(project.id));
  await pressButton('Choose another project');

  expect(await screen.findByText('0 projects · 1 member')).toBeOnTheScreen();
});

it('opens the activity panel from the header on a phone', async () => {
  await renderBacklog();

  await pressButton('Activity');

  expect(await screen.findByRole('button', { name: 'Close activity' })).toBeOnTheScreen();
});

it('docks the activity panel beside the content on a tablet', async () => {
  await renderBacklog();

  await setWindowWidth(820);

  expect(screen.getByRole('button', { name: 'Close activity' })).toBeOnTheScreen();
  expect(screen.getByText('Gift cards')).toBeOnTheScreen();
});

it('docks an open activity panel when a rotation makes room for it', async () => {
  await renderBacklog();
  await pressButton('Activity');

  await setWindowWidth(820);

  expect(screen.getByText('Gift cards')).toBeOnTheScreen();
});

it('closes the activity panel with one press after a rotation has docked it', async () => {
  await renderBacklog();
  await pressButton('Activity');
  await setWindowWidth(820);

  await pressButton('Close activity');

  expect(screen.queryByRole('button', { name: 'Close activity' })).not.toBeOnTheScreen();
});
