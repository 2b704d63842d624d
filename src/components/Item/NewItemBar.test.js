import { screen } from '@testing-library/react-native';

import { fillField, pressButtons } from '../../../test/interactions';
import { renderBacklog } from '../../../test/renderBacklog';

async function typeTitle() {
  await renderBacklog();
  await pressButtons('Add story');
  await fillField('Story title', 'Gift cards');
}

it.each([
  ['closing the bar', ['Close']],
  ['leaving through the menu', ['Open menu', 'Scrum Board']],
])('keeps the typed title when %s is canceled', async (_action, buttonNames) => {
  await typeTitle();
  await pressButtons(...buttonNames, 'Cancel');
  expect(screen.getByLabelText('Story title')).toHaveDisplayValue('Gift cards');
});

it('leaves through the menu once the user discards the title', async () => {
  await typeTitle();
  await pressButtons('Open menu', 'Scrum Board', 'Discard');
  expect(await screen.findByText(/^No sprint yet/)).toBeOnTheScreen();
});
