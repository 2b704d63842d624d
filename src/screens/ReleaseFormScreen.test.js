import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findButton, pressButton, pressButtons } from '../../test/interactions';
import { renderReleaseBoard } from '../../test/renderReleaseBoard';

it('prefills the next name, and opens the new release on the board', async () => {
  await renderReleaseBoard([]);

  await pressButtons('New release', 'Create release');

  expect(await findButton('Release 2, No end date')).toBeOnTheScreen();
});

it('suggests an end date four weeks away', async () => {
  await renderReleaseBoard([]);

  await pressButtons('New release', 'Add an end date');

  expect(screen.getByText('29 days')).toBeOnTheScreen();
});

it('refuses an empty name', async () => {
  await renderReleaseBoard([]);

  await pressButton('New release');
  await fillField('Name', ' ');
  await pressButton('Create release');

  expect(screen.getByText('Fill this in to continue.')).toBeOnTheScreen();
});

it('removes the end date, and sends only that change', async () => {
  const { fakeApi } = await renderReleaseBoard([]);

  await pressButtons('Release actions', /^Edit release/, 'Remove the end date', 'Save');

  expect(await findButton('Release 1, No end date')).toBeOnTheScreen();
  await waitFor(() =>
    expect(fakeApi.listRequests('PATCH /releases/{id}').map(({ body }) => body)).toEqual([
      { dueDate: null },
    ])
  );
});
