import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { buildItem } from '../../test/builders';
import { addStory, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { darkTheme } from '../theme/palettes';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('../screens/ScrumBoardScreen', () => ({
  ScrumBoardScreen() {
    throw new Error('ScrumBoardScreen failed to render');
  },
}));

it('keeps the chosen appearance after signing out and restarting', async () => {
  const { restart } = await renderApp({ screen: 'Settings' });
  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await pressButton(/^Sign out/);
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  await restart();
  await screen.findByRole('button', { name: 'Sign in' });

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(darkTheme.colors.background);
});

it('starts at the workspace picker when the stored screen no longer exists', async () => {
  await renderApp({ screen: 'RemovedScreen' });

  expect(await screen.findByText('Workspaces')).toBeOnTheScreen();
});

describe('after a render error', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  it('restarts at the workspace picker', async () => {
    await renderApp({ screen: 'ScrumBoard' });

    await pressButton('Restart Furlong');

    expect(await screen.findByText('Workspaces')).toBeOnTheScreen();
  });

  it('still sends the queue', async () => {
    const { fakeApi, project, setOffline } = await renderApp({
      items: [buildItem({ title: 'A' })],
    });
    await screen.findByText('A');
    await setOffline(true);
    await addStory('B');
    await pressButton('Open menu');
    await pressButton('Scrum Board');
    await screen.findByText('Something went wrong');

    await setOffline(false);

    await waitFor(() => expect(fakeApi.listItems(project.id)).toHaveLength(2));
  });
});
