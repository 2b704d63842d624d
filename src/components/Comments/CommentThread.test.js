import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { fillField, pressButton, pressButtons } from '../../../test/interactions';
import { openItem } from '../../../test/renderItemDetail';
import {
  findComment,
  openCommentMenu,
  renderThread,
  sendComment,
} from '../../../test/renderThread';

const getInput = () => screen.getByLabelText('Comment');

it("shows a teammate's comment live, and opens its link and its item key", async () => {
  const { addComment, device } = await renderThread({ items: [buildItem({ title: 'Search' })] });
  await screen.findByText('No comments yet');

  await act(() => addComment('See https://example.com/spec and WEB-2.'));
  await userEvent.press(await screen.findByText('https://example.com/spec'));
  await userEvent.press(screen.getByText('WEB-2'));

  expect(device.openUrl).toHaveBeenCalledWith('https://example.com/spec');
  expect(await screen.findByDisplayValue('Search')).toBeOnTheScreen();
});

it('inserts the picked member at the cursor and mentions them', async () => {
  const { listComments, sam } = await renderThread();

  await fillField('Comment', 'Hi @s look');
  await fireEvent(getInput(), 'selectionChange', {
    nativeEvent: { selection: { start: 5, end: 5 } },
  });
  await pressButton('Mention Sam Lee');
  expect(getInput()).toHaveProp('selection', { start: 8, end: 8 });
  await pressButton('Send comment');

  await waitFor(() =>
    expect(listComments()).toMatchObject([{ body: 'Hi @Sam look', mentions: [sam.id] }])
  );
  expect(getInput()).toHaveDisplayValue('');
});

it('marks an edit, and then returns to the draft of the new comment', async () => {
  const { listComments } = await renderThread();
  await sendComment('Frist');
  await fillField('Comment', 'Second');

  await openCommentMenu(/Frist/);
  await pressButton('Edit');
  await screen.findByDisplayValue('Frist');
  await fillField('Comment', 'First');
  await pressButton('Save comment');

  expect(await findComment(/Now, \(edited\), First/)).toBeOnTheScreen();
  expect(listComments()).toMatchObject([{ body: 'First' }]);
  expect(getInput()).toHaveDisplayValue('Second');
});

it("offers a member only Copy on a teammate's comment, to a screen reader too", async () => {
  const { addComment, device } = await renderThread({ role: 'member' });
  await act(() => addComment('Ready'));
  const comment = await findComment(/Ready/);

  await fireEvent(comment, 'accessibilityAction', { nativeEvent: { actionName: 'Copy' } });

  expect(comment.props.accessibilityActions.map(({ name }) => name)).toEqual(['Copy', 'Copy link']);
  expect(device.copyText).toHaveBeenCalledWith('Ready');
});

it("lets an admin delete a teammate's comment after a confirmation", async () => {
  const { addComment, listComments } = await renderThread();
  await act(() => addComment('Wrong item'));

  await openCommentMenu(/Wrong item/);
  await pressButton('Delete');
  await screen.findByText('Delete this comment?');
  await pressButton('Delete');

  await screen.findByText('No comments yet');
  expect(listComments()).toEqual([]);
});

it('keeps a queued comment and a draft through an offline restart', async () => {
  const { listComments, restart, setOffline } = await renderThread();
  await setOffline(true);
  await sendComment('From the train');
  await fillField('Comment', 'Half a thought');

  await restart();
  await openItem('Checkout');
  await findComment(/Waiting to send, From the train/);
  expect(getInput()).toHaveDisplayValue('Half a thought');
  await setOffline(false);

  await findComment(/Now, From the train/);
  expect(listComments()).toHaveLength(1);
});

it('keeps the text of a refused comment for a retry', async () => {
  const { fakeApi, listComments } = await renderThread();
  fakeApi.failNext('POST /comments', { status: 500 });
  await sendComment('Worth keeping');

  await pressButton('Retry');

  await findComment(/Now, Worth keeping/);
  expect(listComments()).toHaveLength(1);
});

it('explains why a comment over the limit cannot be sent', async () => {
  await renderThread();

  await fillField('Comment', 'a'.repeat(5001));

  expect(screen.getByText(/That comment is too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it('loads earlier comments on request', async () => {
  const { addComment } = await renderThread();
  await act(() => Promise.all(Array.from({ length: 31 }, (_, i) => addComment(`Note ${i}.`))));
  await screen.findByText('Note 30.');
  expect(screen.queryByText('Note 0.')).toBeNull();

  await userEvent.press(screen.getByText('Show earlier comments'));

  expect(await screen.findByText('Note 0.')).toBeOnTheScreen();
});

describe('an unsent draft', () => {
  it('is offered back when a teammate deletes its item', async () => {
    const { fakeApi, story, workspace } = await renderThread();
    await fillField('Comment', 'A long reply');
    const admin = fakeApi.addMember(workspace.id, { role: 'admin' });

    await act(() => fakeApi.connectAs(admin).items.delete(story.id));

    expect(await screen.findByText(/^Its item was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('A long reply')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('stays on its item while another project is open', async () => {
    const { fakeApi, project, user, workspace } = await renderThread();
    const fields = { workspaceId: workspace.id, name: 'Mobile', key: 'MOB', timeZone: 'UTC' };
    await fakeApi.connectAs(user).projects.create(fields);
    await fillField('Comment', 'A long reply');

    await pressButtons('Back', 'Open menu', /^Switch project/, /^Mobile/);
    await screen.findByRole('button', { name: 'Add a story' });
    await pressButtons('Open menu', /^Switch project/, new RegExp(`^${project.name}`));
    await openItem('Checkout');

    expect(getInput()).toHaveDisplayValue('A long reply');
  });

  it('is counted in the sign-out warning', async () => {
    await renderThread();
    await fillField('Comment', 'A long reply');

    for (const name of ['Back', 'Open menu', 'Sign out']) await pressButton(name);

    expect(await screen.findByText("1 change hasn't synced")).toBeOnTheScreen();
  });
});
