import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildSprint } from '../../test/builders';
import { pressButton } from '../../test/interactions';
import {
  listRowTitles,
  pressSwipeAction,
  renderBacklog,
  waitForRowTitles,
} from '../../test/renderBacklog';

const closedSprint = buildSprint({ name: 'Sprint 1', state: 'closed', donePoints: 10 });
const activeSprint = buildSprint({ name: 'Sprint 2', state: 'active' });
const plannedSprint = buildSprint({ name: 'Sprint 3' });
const storyA = buildItem({ title: 'A', points: 5 });
const contents = {
  sprints: [closedSprint, activeSprint, plannedSprint],
  items: [
    storyA,
    buildItem({ title: 'B', points: 3 }),
    buildItem({ title: 'C', points: 8 }),
    buildItem({ title: 'Task', type: 'task', parentId: storyA.id }),
    buildItem({ title: 'Started', points: 8, sprintId: activeSprint.id }),
  ],
};

function waitForSprintTitles({ listStoredItems }, sprint, expectedTitles) {
  return waitFor(() => {
    const items = listStoredItems().filter((item) => item.sprintId === sprint.id);
    expect(items.map((item) => item.title)).toEqual(expectedTitles);
  });
}

async function selectStories(...titles) {
  await pressButton('Select');
  for (const title of titles) await fireEvent.press(screen.getByText(title));
}

describe('the plan sheet', () => {
  it('plans a swiped story with its tasks', async () => {
    const app = await renderBacklog(contents);

    await pressSwipeAction('A', 'Plan to…');
    await pressButton(/^Sprint 3/);

    expect(listRowTitles()).toEqual(['B', 'C']);
    await waitForSprintTitles(app, plannedSprint, ['A', 'Task']);
  });

  it("shows a sprint's points against the average velocity", async () => {
    await renderBacklog(contents);

    await pressSwipeAction('A', 'Plan to…');

    expect(screen.getByText('Active · 8 of about 10 pts')).toBeOnTheScreen();
    expect(screen.getByText('3 over')).toBeOnTheScreen();
  });

  it('returns the story to its position on Undo', async () => {
    await renderBacklog(contents);
    await pressSwipeAction('B', 'Plan to…');
    await pressButton(/^Sprint 3/);

    await pressButton('Undo');

    await waitForRowTitles(['A', 'B', 'C']);
  });

  it("leaves a teammate's later plan alone on Undo", async () => {
    const app = await renderBacklog(contents);
    const teammate = app.fakeApi.connectAs(app.fakeApi.addMember(app.workspace.id));
    await pressSwipeAction('A', 'Plan to…');
    await pressButton(/^Sprint 3/);
    await waitForSprintTitles(app, plannedSprint, ['A', 'Task']);
    await act(async () => {
      await teammate.updateItem(storyA.id, { sprintId: activeSprint.id });
      await teammate.updateItem(contents.items[1].id, { title: 'Renamed' });
    });
    await screen.findByText('Renamed');

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Renamed', 'C']);
  });

  it('plans the story into a sprint that is created from the sheet', async () => {
    const { fakeApi } = await renderBacklog({ items: [storyA] });

    await pressSwipeAction('A', 'Plan to…');
    await pressButton('New sprint');
    await pressButton(/^Create/);

    expect(await screen.findByText('WEB-1 planned to Sprint 1')).toBeOnTheScreen();
    await waitFor(() => expect(fakeApi.getItem(storyA.id).sprintId).not.toBeNull());
  });

  it('moves a planned story back to the backlog', async () => {
    const story = buildItem({ title: 'A', sprintId: activeSprint.id });
    const app = await renderBacklog({ sprints: [activeSprint], items: [story, buildItem()] });
    await pressButton('Open menu');
    await pressButton(/^Scrum Board/);

    await pressButton('Options for A');
    await pressButton('Plan to…');
    await pressButton(/^Move to backlog/);

    await waitForSprintTitles(app, activeSprint, []);
  });
});

describe('multi-select', () => {
  it('totals the points of the selected stories', async () => {
    await renderBacklog(contents);

    await selectStories('A', 'B', 'C', 'B');

    expect(screen.getByText('13 points')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('plans the selection in rank order and leaves selection mode', async () => {
    const app = await renderBacklog(contents);
    await selectStories('C', 'B');

    await pressButton('Plan to…');
    await pressButton(/^Sprint 3/);

    await waitForSprintTitles(app, plannedSprint, ['B', 'C']);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
