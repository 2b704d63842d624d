import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '../../test/builders';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { findComment } from '../../test/renderThread';

/** Opens the Backlog of one project. Sam's `addComment(body)` goes to a story in another. */
async function renderWithOtherProject() {
  const app = await renderApp({ user: { displayName: 'Maya Kowalski' } });
  const { fakeApi, workspace } = app;
  const story = buildItem({ title: 'Dark mode' });
  fakeApi.addProject(workspace, { project: { name: 'App', key: 'APP' }, items: [story] });
  const teammate = fakeApi.connectAs(fakeApi.addMember(workspace.id, { role: 'admin' }));
  await screen.findByRole('button', { name: 'Notifications' });
  return {
    ...app,
    story,
    teammate,
    addComment: (body) => act(() => teammate.comments.create({ itemId: story.id, body })),
    listReadStates: () => fakeApi.db.notifications.map(({ read }) => read),
  };
}

it('opens a mention in another project at its comment, on an earlier page', async () => {
  const { addComment, listReadStates } = await renderWithOtherProject();
  await addComment('@Maya look');
  for (let index = 0; index < 30; index += 1) await addComment('Later');

  await pressButton('Notifications, 1 unread');
  await pressButton(/^Unread, Sam Lee mentioned you in Dark mode/);

  expect(await findComment(/@Maya look/)).toBeSelected();
  expect(screen.getByText('APP-1')).toBeOnTheScreen();
  expect(listReadStates()).toEqual([true]);
  await pressButton('Back');
  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it('marks all read', async () => {
  const { addComment, listReadStates } = await renderWithOtherProject();
  await addComment('@Maya one');
  await addComment('@Maya two');
  await pressButton('Notifications, 2 unread');

  await pressButton('Mark all read');

  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  await waitFor(() => expect(listReadStates()).toEqual([true, true]));
});

it('clears the badge when another device reads the notifications', async () => {
  const { addComment, fakeApi, user } = await renderWithOtherProject();
  await addComment('@Maya look');
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });

  await act(() => fakeApi.connectAs(user).notifications.markAllRead());

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it('leaves a notification unread if it arrives after an offline Mark all read', async () => {
  const { addComment, listReadStates, setOffline } = await renderWithOtherProject();
  await addComment('@Maya seen');
  await pressButton('Notifications, 1 unread');
  await setOffline(true);
  await pressButton('Mark all read');
  await addComment('@Maya unseen');

  await setOffline(false);

  await screen.findByText('1 unread');
  expect(listReadStates()).toEqual([false, true]);
});

it('says that the item of a notification was deleted', async () => {
  const { addComment, story, teammate } = await renderWithOtherProject();
  await addComment('@Maya look');
  await pressButton('Notifications, 1 unread');

  await act(() => teammate.items.delete(story.id));
  await pressButton(/Dark mode, Deleted/);

  expect(await screen.findByText('APP-1 was deleted.')).toBeOnTheScreen();
});
