import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildRelease, buildSprint } from '../../test/builders';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import {
  buildStories,
  listRowTitles,
  pressSwipeAction,
  renderBacklog,
  submitTitle,
  waitForRowTitles,
} from '../../test/renderBacklog';

describe('quick add', () => {
  it('appends each submitted story and stays open for the next', async () => {
    const { listStoredItems } = await renderBacklog({ items: buildStories('A') });
    await pressButton('Add story');

    await submitTitle('B');
    await submitTitle('C');

    expect(listRowTitles()).toEqual(['A', 'B', 'C']);
    expect(screen.getByLabelText('Story title')).toHaveDisplayValue('');
    await waitFor(() => expect(listStoredItems()).toHaveLength(3));
  });

  it('opens from the prompt of an empty backlog', async () => {
    await renderBacklog();

    await pressButton('Add a story');

    expect(screen.getByLabelText('Story title')).toBeOnTheScreen();
  });

  it.each([
    ['blank', '   ', 'Fill this in to continue.'],
    ['201-character', 'x'.repeat(201), /That title is too long/],
  ])('refuses a %s title and keeps the text', async (_, title, expectedMessage) => {
    await renderBacklog({ items: buildStories('A') });
    await pressButton('Add story');

    await submitTitle(title);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Story title').props.value).toBe(title);
    expect(listRowTitles()).toEqual(['A']);
  });

  it('does not submit when Enter confirms a word in an input method editor', async () => {
    await renderBacklog();
    await pressButton('Add story');
    const field = screen.getByLabelText('Story title');

    await fireEvent.changeText(field, 'けんさく');
    await fireEvent(field, 'keyPress', { nativeEvent: { key: 'Enter' } });
    await fireEvent.changeText(field, '検索');

    expect(field).toHaveDisplayValue('検索');
    expect(listRowTitles()).toEqual([]);
  });

  it('clears a filter that would hide the new story', async () => {
    await renderBacklog({ items: buildStories('A') });
    await pressButton('Filter');
    await pressButton('Assignee, Anyone');
    await pressButton(/^Alex Rivera/);

    await pressButton('Add story');
    await submitTitle('B');

    expect(listRowTitles()).toEqual(['A', 'B']);
  });
});

describe('points', () => {
  it('shows the picked points on the chip and in the activity feed', async () => {
    await renderBacklog({ items: buildStories('A') });

    await pressButton('Points for A: Not estimated');
    await pressButton('5 points');

    expect(screen.getByRole('button', { name: 'Points for A: 5 points' })).toHaveTextContent('5');
    await pressButton(/activity/i);
    expect(await screen.findByRole('button', { name: /estimated A/ })).toBeOnTheScreen();
  });
});

describe('views', () => {
  const release = buildRelease({ name: 'Spring' });
  const sprint = buildSprint();
  const contents = {
    releases: [release],
    sprints: [sprint],
    items: [
      buildItem({ title: 'A' }),
      buildItem({ title: 'B', releaseId: release.id }),
      buildItem({ title: 'C', sprintId: sprint.id }),
    ],
  };

  it('lists only unplanned stories by default', async () => {
    await renderBacklog(contents);
    expect(listRowTitles()).toEqual(['A']);
  });

  it('adds the stories of a release, with its badge, in "No sprint"', async () => {
    await renderBacklog(contents);

    await pressButton('No sprint 2');

    expect(listRowTitles()).toEqual(['A', 'B']);
    expect(screen.getByText('Spring')).toBeOnTheScreen();
  });

  it('remembers the view after a restart', async () => {
    const { restart } = await renderBacklog(contents);
    await pressButton('No sprint 2');

    await restart();

    await waitForRowTitles(['A', 'B']);
  });

  it('hides done stories until their group is expanded', async () => {
    await renderBacklog({ items: [buildItem({ title: 'A', status: 'done' }), buildItem()] });
    expect(listRowTitles()).not.toContain('A');

    await pressButton('Done 1');

    expect(listRowTitles().at(-1)).toBe('A');
  });

  it('names the filter that hides every story, and clears it', async () => {
    await renderBacklog({ items: [buildItem({ title: 'A', points: 3 })] });
    await pressButton('Filter');
    await pressButton(/^Unestimated/);
    expect(screen.getByText('Only showing: Unestimated.')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(listRowTitles()).toEqual(['A']);
  });

  it('marks one average sprint once a sprint has closed', async () => {
    await renderBacklog({
      sprints: [buildSprint({ state: 'closed', donePoints: 8, totalPoints: 8 })],
      items: [buildItem({ points: 5 }), buildItem({ points: 5 })],
    });
    expect(screen.getByText('About one sprint · 8 pts')).toBeOnTheScreen();
  });

  it('requests the changes on pull to refresh', async () => {
    const { fakeApi } = await renderBacklog({ items: buildStories('A') });
    const countPulls = () => fakeApi.listRequests('GET /projects/{id}/changes').length;
    const pullCount = countPulls();

    await act(() => screen.getByTestId('backlog-list').props.refreshControl.props.onRefresh());

    await waitFor(() => expect(countPulls()).toBeGreaterThan(pullCount));
  });
});

describe('row menu', () => {
  it('deletes a story after confirmation', async () => {
    await renderBacklog({ items: buildStories('A', 'B') });

    await pressSwipeAction('A', 'More');
    await pressButton('Delete story');
    await pressButton('Delete');

    await waitForRowTitles(['B']);
  });

  it("hides Delete from a member on a teammate's story", async () => {
    await renderBacklog({ role: 'member', items: [buildItem({ title: 'A', createdBy: 'other' })] });

    await pressSwipeAction('A', 'More');

    expect(screen.getByText('Plan to…')).toBeOnTheScreen();
    expect(screen.queryByText('Delete story')).toBeNull();
  });
});

it("shows the project's key before the totals when its name is long", async () => {
  await renderApp({
    project: { name: 'Online Shop', key: 'OS' },
    items: [buildItem({ points: 8 })],
  });

  expect(await screen.findByText('OS · 1 story · 8 pts')).toBeOnTheScreen();
});
