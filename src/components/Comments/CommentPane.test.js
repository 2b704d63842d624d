import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/interactions';
import { findComment, renderThread, sendComment } from '../../../test/renderThread';
import { setWindowWidth } from '../../../test/windowSize';

beforeEach(() => setWindowWidth(820));

it('sends a comment while a task is being added beside it', async () => {
  const { listComments } = await renderThread();
  await pressButton('Add a task');

  await sendComment('Looks good');

  expect(await findComment(/Looks good/)).toBeOnTheScreen();
  await waitFor(() => expect(listComments()).toMatchObject([{ body: 'Looks good' }]));
});

it('keeps the draft when the window becomes too narrow for the pane', async () => {
  await renderThread();
  await fillField('Comment', 'Half a thought');

  await setWindowWidth(390);

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Half a thought');
});
