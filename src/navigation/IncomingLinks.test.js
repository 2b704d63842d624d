import { screen } from '@testing-library/react-native';

import { buildItem, createId } from '../../test/builders';
import { createFakeApi } from '../../test/fakeApi';
import { pressButton, signIn } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { renderItemDetail } from '../../test/renderItemDetail';
import { formatItemLink } from '../domain/itemLink';

it('opens the link that the share button shares, from a cold start', async () => {
  const { device, restart } = await renderItemDetail();
  await pressButton('Share a link');
  const [heading, url] = device.shareText.mock.lastCall[0].split('\n');

  device.links.getInitialUrl.mockResolvedValue(url);
  await restart();

  expect(heading).toBe('WEB-1 Checkout');
  expect(await screen.findByDisplayValue('Checkout')).toBeOnTheScreen();
});

it('holds a link until the user has signed in', async () => {
  const fakeApi = createFakeApi();
  const story = buildItem({ title: 'Checkout' });
  const { user, project } = fakeApi.seedProject({ items: [story] });
  const { device } = await renderApp({ fakeApi, session: {} });
  await screen.findByLabelText('Email');

  await device.links.open(formatItemLink({ projectId: project.id, itemId: story.id }));
  await screen.findByText('Sign in to open that item.');
  await signIn(user);

  expect(await screen.findByDisplayValue('Checkout')).toBeOnTheScreen();
});

it('does not call an item deleted while it cannot ask the server', async () => {
  const { device, project, setOffline } = await renderItemDetail();
  await setOffline(true);

  await device.links.open(formatItemLink({ projectId: project.id, itemId: createId() }));

  await screen.findByText("This item isn't on this device");
  await setOffline(false);
  expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
});

it('reports a damaged link', async () => {
  const { device } = await renderItemDetail();

  await device.links.open('furlong://projects/123');

  expect(await screen.findByText(/That link doesn't lead to an item/)).toBeOnTheScreen();
});
