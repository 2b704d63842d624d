import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildSprint, createId } from '../../test/builders';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { openItem, renderItemDetail } from '../../test/renderItemDetail';

describe('fields', () => {
  it('sets the points with one tap in the picker', async () => {
    const { getStoredStory } = await renderItemDetail();

    await pressButton('Points: Not estimated');
    await pressButton('5 points');

    expect(screen.getByRole('button', { name: 'Points: 5 points' })).toBeOnTheScreen();
    await waitFor(() => expect(getStoredStory().points).toBe(5));
  });

  it('clears an estimate of 0 points with "?"', async () => {
    const { getStoredStory } = await renderItemDetail({ story: { points: 0 } });

    await pressButton('Points: 0 points');
    await pressButton('Not estimated');

    await waitFor(() => expect(getStoredStory().points).toBeNull());
  });

  it('assigns a teammate', async () => {
    const { getStoredStory, sam } = await renderItemDetail();

    await pressButton('Assignee: Unassigned');
    await pressButton(/^Sam Lee/);

    await waitFor(() => expect(getStoredStory().assigneeId).toBe(sam.id));
  });

  it('restores the previous status with Undo', async () => {
    const { getStoredStory } = await renderItemDetail();
    await pressButton('Status: To Do');
    await pressButton('In Progress');
    await waitFor(() => expect(getStoredStory().status).toBe('in_progress'));

    await pressButton('Undo');

    await waitFor(() => expect(getStoredStory().status).toBe('todo'));
  });

  it('plans the story into a sprint', async () => {
    const sprint = buildSprint();
    const { getStoredStory } = await renderItemDetail({ sprints: [sprint] });

    await pressButton('Sprint: No sprint');
    await pressButton(/^Sprint 1/);

    await waitFor(() => expect(getStoredStory().sprintId).toBe(sprint.id));
  });

  it('marks a change that waits for a connection', async () => {
    const { setOffline } = await renderItemDetail();
    await setOffline(true);

    await pressButton('Points: Not estimated');
    await pressButton('5 points');

    expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  });

  it("changes an issue's severity", async () => {
    const sprint = buildSprint({ state: 'active' });
    const issue = buildItem({ type: 'issue', title: 'Crash', sprintId: sprint.id });
    const { fakeApi } = await renderApp({
      items: [issue],
      sprints: [sprint],
      screen: 'ScrumBoard',
    });
    await openItem('Crash');

    await pressButton('Severity: Medium');
    await pressButton('Critical');

    await waitFor(() => expect(fakeApi.getItem(issue.id).severity).toBe('critical'));
  });
});

describe('deletion', () => {
  it('deletes the story and its tasks after a confirmation that counts them', async () => {
    const { fakeApi, project } = await renderItemDetail({ tasks: [{}, {}] });
    await pressButton('More');
    await pressButton('Delete story');
    expect(screen.getByText(/its 2 tasks/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'Backlog' })).toBeOnTheScreen();
    await waitFor(() => expect(fakeApi.listItems(project.id)).toEqual([]));
  });

  it('keeps the story when the confirmation is canceled', async () => {
    await renderItemDetail();
    await pressButton('More');
    await pressButton('Delete story');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Checkout');
  });

  it.each([
    { role: 'member', owner: 'their own', expectedCount: 1 },
    { role: 'member', owner: "a teammate's", expectedCount: 0 },
    { role: 'admin', owner: "a teammate's", expectedCount: 1 },
  ])(
    'shows $expectedCount Delete options to the $role for $owner story',
    async ({ role, owner, expectedCount }) => {
      const createdBy = owner === 'their own' ? null : createId();
      await renderItemDetail({ role, story: { createdBy } });

      await pressButton('More');

      await screen.findByRole('button', { name: 'Plan to…' });
      expect(screen.queryAllByRole('button', { name: 'Delete story' })).toHaveLength(expectedCount);
    }
  );

  it('says that the story was deleted beside a description typed offline', async () => {
    const { fakeApi, story, user, setOffline } = await renderItemDetail();
    await setOffline(true);
    await fillField('Description', 'Typed offline');
    await fakeApi.connectAs(user).items.delete(story.id);

    await setOffline(false);

    expect(await screen.findByText(/^Its item was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Typed offline')).toBeOnTheScreen();
  });

  it('closes the open picker and says so when the story is deleted on another phone', async () => {
    const { fakeApi, story, user } = await renderItemDetail();
    await pressButton('Points: Not estimated');

    await act(() => fakeApi.connectAs(user).items.delete(story.id));

    expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Story points')).not.toBeOnTheScreen();
  });
});
