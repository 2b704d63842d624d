import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildSprint } from '../../../test/builders';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function renderBacklog({ title = 'Checkout' } = {}) {
  const story = buildItem({ title });
  const sprint = buildSprint();
  const { fakeApi, workspace, setOffline } = await renderApp({ items: [story], sprints: [sprint] });
  const teammate = fakeApi.connectAs(fakeApi.addMember(workspace.id, { displayName: 'Sam Lee' }));
  await screen.findByText(title);
  const updateStory = (changes) => act(() => teammate.updateItem(story.id, changes));
  return { fakeApi, sprint, updateStory, setOffline };
}

const findRow = (name) => screen.findByRole('button', { name });

it("replaces the empty state with a teammate's change as it happens", async () => {
  const { updateStory } = await renderBacklog();
  await pressButton('Activity');
  await screen.findByText('No activity yet');

  await updateStory({ points: 5 });

  expect(await findRow('Sam Lee estimated Checkout, from ? to 5, Now')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('names the backlog and the sprint of a planned story', async () => {
  const { sprint, updateStory } = await renderBacklog();
  await updateStory({ sprintId: sprint.id });

  await pressButton('Activity');

  expect(await findRow(/planned Checkout, from Backlog to Sprint 1/)).toBeOnTheScreen();
});

it('shows markup in a title as text', async () => {
  const { updateStory } = await renderBacklog({ title: '<b>{{time}}</b>' });
  await updateStory({ points: 5 });

  await pressButton('Activity');

  expect(await findRow('Sam Lee estimated <b>{{time}}</b>, from ? to 5, Now')).toBeOnTheScreen();
});

it("opens a row's item", async () => {
  const { updateStory } = await renderBacklog();
  await updateStory({ status: 'in_progress' });
  await pressButton('Activity');

  await pressButton(/moved Checkout, from To Do to In Progress/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Checkout');
});

it('appends the next page at the end of the list, under the same heading', async () => {
  const { updateStory } = await renderBacklog();
  for (let index = 0; index < 31; index += 1) await updateStory({ points: index % 2 });
  await pressButton('Activity');
  await screen.findByText('Today');

  await fireEvent(screen.getByLabelText('Recent activity'), 'endReached');

  await waitFor(() => expect(screen.getByLabelText('Recent activity').props.data).toHaveLength(32));
});

it('loads after Retry when the first request failed', async () => {
  const { fakeApi } = await renderBacklog();
  await act(() => fakeApi.setOffline(true));
  await pressButton('Activity');
  await screen.findByText("That didn't load");
  fakeApi.setOffline(false);

  await pressButton('Retry');

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

it('waits while the device is offline, and loads when it reconnects', async () => {
  const { setOffline } = await renderBacklog();
  await setOffline(true);
  await pressButton('Activity');
  await screen.findByText('Waiting for a connection');

  await setOffline(false);

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
