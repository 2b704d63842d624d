import { screen } from '@testing-library/react-native';

import { buildItem, buildUser } from '../../test/builders';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

it('moves an item to the done group when its status changes in place', async () => {
  const user = buildUser();
  const items = [buildItem({ title: 'Gift cards', assigneeId: user.id })];
  await renderApp({ user, items, screen: 'MyWork' });
  await pressButton(/^Status of Gift cards/);
  await pressButton('Done');
  expect(await screen.findByRole('heading', { name: /^Done since \w+, 1$/ })).toBeOnTheScreen();
});

it('shows the empty state when nothing is assigned to the user', async () => {
  await renderApp({ items: [buildItem()], screen: 'MyWork' });
  expect(await screen.findByText('Nothing on your plate')).toBeOnTheScreen();
});
