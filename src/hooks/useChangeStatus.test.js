import { act, screen, waitFor } from '@testing-library/react-native';

import { findButton, pressButton, pressButtons } from '../../test/interactions';
import { openItem, renderItemDetail } from '../../test/renderItemDetail';
import { renderScrumBoard } from '../../test/renderScrumBoard';

it("leaves a teammate's later status alone on Undo, and says so", async () => {
  const { story, teammate, getStoredStory } = await renderItemDetail();
  await pressButtons('Status: To Do', 'In Progress');
  await waitFor(() => expect(getStoredStory().status).toBe('in_progress'));
  await act(() => teammate.updateItem(story.id, { status: 'done' }));
  await findButton('Status: Done');

  await pressButton('Undo');

  expect(screen.getByText('Not undone: “Checkout” has changed since.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Status: Done' })).toBeOnTheScreen();
});

it('offers no Undo when reopening takes a story out of its closed sprint', async () => {
  const { fakeApi, user, sprint } = await renderScrumBoard([{ title: 'A', status: 'done' }]);
  await act(() => fakeApi.connectAs(user).sprints.close(sprint.id, null));
  await screen.findByText(/^Closed\. This is how/);
  await openItem('A');

  await pressButtons('Status: Done', 'To Do');

  expect(screen.getByText(/^WEB-1 moved to To Do and left .*, which is closed$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
