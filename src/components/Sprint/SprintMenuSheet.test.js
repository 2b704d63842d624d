import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildSprint } from '../../../test/builders';
import { findButton, pressButtons } from '../../../test/interactions';
import { buildActiveSprint, renderAppOnScrumBoard } from '../../../test/sprintScenario';

async function openMenu({ otherSprints = [], ...options } = {}) {
  const { sprint, items } = buildActiveSprint();
  const app = await renderAppOnScrumBoard({
    sprints: [sprint, ...otherSprints],
    items,
    ...options,
  });
  await pressButtons('Sprint actions');
  return { ...app, sprint, unfinishedStory: items[1] };
}

describe('starting', () => {
  it('commits to the points of the planned stories', async () => {
    const sprint = buildSprint();
    const items = [buildItem({ points: 5, sprintId: sprint.id })];
    const { fakeApi } = await renderAppOnScrumBoard({ sprints: [sprint], items });

    await pressButtons('Sprint actions', /^Start sprint,/, 'Start sprint');

    expect(await findButton(/^Sprint 1, Active/)).toBeOnTheScreen();
    expect(fakeApi.db.sprints.get(sprint.id).committedPoints).toBe(5);
  });

  it('is refused while another sprint is active, which it names', async () => {
    const sprints = [buildSprint({ state: 'active' }), buildSprint({ name: 'Sprint 2' })];
    await renderAppOnScrumBoard({ sprints });

    await pressButtons(/^Sprint 1, Active/, /^Sprint 2, Planned/, 'Start');

    expect(await findButton('Start sprint')).toBeDisabled();
    expect(screen.getByText(/^Sprint 1 is still active/)).toBeOnTheScreen();
  });

  it.each([
    [409, 'sprint_already_active', /^Another sprint is already active/],
    [422, 'invalid_dates', 'The end date must be after the start date.'],
  ])("explains the server's %i %s", async (status, code, expected) => {
    const { fakeApi } = await renderAppOnScrumBoard({ sprints: [buildSprint()] });
    fakeApi.failNext('POST /sprints/{id}/start', { status, body: { code, message: code } });

    await pressButtons('Start', 'Start sprint');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('reports a failure in a toast once the sheet was dismissed', async () => {
    const sprint = buildSprint();
    const { fakeApi, user } = await renderAppOnScrumBoard({ sprints: [sprint] });
    const releaseRequests = fakeApi.holdRequests('POST /sprints/{id}/start');

    await pressButtons('Start', 'Start sprint');
    await act(() => fakeApi.connectAs(user).sprints.delete(sprint.id));
    await waitFor(() =>
      expect(screen.queryByText('Start sprint', { includeHiddenElements: true })).toBeNull()
    );
    await act(async () => releaseRequests());

    expect(await screen.findByText('That sprint no longer exists.')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('moves unfinished stories to the next sprint by default, and shows it', async () => {
    const nextSprint = buildSprint({ name: 'Sprint 2' });
    const { fakeApi, unfinishedStory } = await openMenu({ otherSprints: [nextSprint] });

    await pressButtons(/^Close sprint,/, 'Close sprint');

    expect(await findButton(/^Sprint 2, Planned/)).toBeOnTheScreen();
    expect(fakeApi.getItem(unfinishedStory.id).sprintId).toBe(nextSprint.id);
  });

  it('opens the "No sprint" view after moving them to the backlog', async () => {
    await openMenu({ otherSprints: [buildSprint({ name: 'Sprint 2' })] });

    await pressButtons(/^Close sprint,/, /^Backlog, They keep/, 'Close sprint');

    expect(await findButton(/^No sprint/)).toBeSelected();
    expect(screen.getByText('B')).toBeOnTheScreen();
  });

  it('offers no target when everything is finished, and shows the result', async () => {
    const { sprint, items } = buildActiveSprint();
    await renderAppOnScrumBoard({
      sprints: [sprint, buildSprint({ name: 'Sprint 2' })],
      items: [items[0]],
    });

    await pressButtons('Sprint actions', /^Close sprint,/);
    expect(await screen.findByText("There's no unfinished work to move.")).toBeOnTheScreen();
    await pressButtons('Close sprint');

    expect(await findButton(/^Sprint 1, Closed/)).toBeOnTheScreen();
    expect(await screen.findByText('A')).toBeOnTheScreen();
  });

  it('can be tried again after a server error', async () => {
    const { fakeApi, sprint } = await openMenu();
    fakeApi.failNext('POST /sprints/{id}/close', { status: 500 });

    await pressButtons(/^Close sprint,/, 'Close sprint');
    await screen.findByRole('alert');
    await pressButtons('Close sprint');

    await waitFor(() => expect(fakeApi.db.sprints.get(sprint.id).state).toBe('closed'));
  });
});

describe('deleting', () => {
  it('removes the sprint after an admin confirms', async () => {
    await openMenu();

    await pressButtons(/^Delete sprint/, 'Delete');

    expect(await screen.findByText('No sprint yet — create one')).toBeOnTheScreen();
  });

  it('sends nothing when the admin cancels', async () => {
    const { fakeApi } = await openMenu();

    await pressButtons(/^Delete sprint/, 'Cancel');

    expect(fakeApi.listRequests('DELETE /sprints/{id}')).toEqual([]);
  });

  it('is hidden from a member who is not an admin', async () => {
    await openMenu({ role: 'member' });

    await findButton(/^Close sprint/);

    expect(screen.queryByText('Delete sprint')).toBeNull();
  });
});

it('disables closing and deleting while offline, with the reason, but not editing', async () => {
  const { setOffline } = await openMenu();

  await setOffline(true);

  expect(await findButton(/^Close sprint/)).toBeDisabled();
  expect(await findButton(/^Delete sprint/)).toBeDisabled();
  expect(await findButton(/^Edit sprint/)).toBeEnabled();
  expect(screen.getByText(/deleting a sprint needs a connection/)).toBeOnTheScreen();
});
