import { screen } from '@testing-library/react-native';

import { buildItem } from '../../test/builders';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

const ITEMS = [
  buildItem({ number: 1, title: 'Café menu' }),
  buildItem({ number: 2, type: 'issue', title: 'Wrong total', description: 'Only in the cafe' }),
];

async function searchFor(query) {
  await pressButton('Search');
  await fillField('Search this project', query);
}

it('highlights matches in titles and descriptions while offline', async () => {
  const { setOffline } = await renderApp({ items: ITEMS });
  await screen.findByText('Café menu');
  await setOffline(true);
  await searchFor('CAFE');
  const matches = await screen.findAllByTestId('search-match');
  expect(matches.map((match) => match.props.children)).toEqual(['Café', 'cafe']);
});

it('filters the matches by type', async () => {
  await renderApp({ items: ITEMS });
  await searchFor('cafe');
  await pressButton('Issues 1');
  expect(screen.getByTestId('item-summary')).toHaveTextContent(/Wrong total/);
});

it('says when the type filter hides every match', async () => {
  await renderApp({ items: ITEMS });
  await searchFor('cafe');
  await pressButton('Tasks 0');
  expect(screen.getByText('The type filter hides 2 other matches.')).toBeOnTheScreen();
});

it('opens a match', async () => {
  await renderApp({ items: ITEMS });
  await searchFor('web-2');
  await pressButton('Wrong total, Issue WEB-2');
  expect(await screen.findByDisplayValue('Only in the cafe')).toBeOnTheScreen();
});
