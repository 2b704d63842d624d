import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildSprint } from '../../test/builders';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { getCardLabel, renderScrumBoard } from '../../test/renderScrumBoard';

const STORIES = [
  { title: 'A', points: 5, tasks: ['A1', 'A2'] },
  { title: 'B', points: 3, tasks: ['B1'] },
];

const getCard = (title) => screen.getByLabelText(getCardLabel(title));
const listActions = (title) => getCard(title).props.accessibilityActions.map(({ label }) => label);
const performAction = (title, actionName) =>
  fireEvent(getCard(title), 'accessibilityAction', { nativeEvent: { actionName } });

async function submitTitle(label, title) {
  await fireEvent.changeText(await screen.findByLabelText(label), title);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}

describe('lanes', () => {
  it('counts the cards of each column', async () => {
    await renderScrumBoard([...STORIES, { type: 'issue', title: 'I', status: 'closed' }]);
    expect(screen.getByLabelText('To Do, 3 cards')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done, 1 card')).toBeOnTheScreen();
  });

  it('draws a story without tasks as a card in its column', async () => {
    const { items } = await renderScrumBoard([{ title: 'A', status: 'in_progress' }]);
    const cell = screen.getByTestId(`zone-in_progress:${items.A.id}`);
    expect(within(cell).getByText('A')).toBeOnTheScreen();
  });

  it('shows the tasks of a done story only once its lane is expanded', async () => {
    await renderScrumBoard([{ title: 'A', status: 'done', tasks: ['A1'] }]);
    expect(screen.queryByText('A1')).toBeNull();
    await pressButton('Expand A');
    expect(screen.getByText('A1')).toBeOnTheScreen();
  });

  it('opens the item of a pressed card', async () => {
    await renderScrumBoard(STORIES);
    await fireEvent.press(getCard('A1'));
    expect(await screen.findByDisplayValue('A1')).toBeOnTheScreen();
  });

  it('leads from an empty sprint to the Backlog', async () => {
    await renderScrumBoard([]);
    await pressButton('Plan from the Backlog');
    expect(await screen.findByRole('heading', { name: 'Backlog' })).toBeOnTheScreen();
  });
});

describe('adding', () => {
  it('adds a story to the sprint', async () => {
    const { fakeApi, project, sprint } = await renderScrumBoard([]);
    await pressButton('Add a story');
    await submitTitle('Story title', 'New');
    await waitFor(() =>
      expect(fakeApi.listItems(project.id)).toMatchObject([{ title: 'New', sprintId: sprint.id }])
    );
  });

  it('keeps a typed title across a switch of sprint, and adds it to the new one', async () => {
    const next = buildSprint({ name: 'Next' });
    const sprints = [buildSprint({ name: 'Current', state: 'active' }), next];
    const { fakeApi, project } = await renderApp({ screen: 'ScrumBoard', sprints });
    await pressButton('Add a story');
    await fireEvent.changeText(await screen.findByLabelText('Story title'), 'Draft');
    await pressButton(/^Current, /);
    await pressButton(/^Next, /);
    await pressButton('Add');
    await waitFor(() =>
      expect(fakeApi.listItems(project.id)).toMatchObject([{ title: 'Draft', sprintId: next.id }])
    );
  });

  it('adds a task to a collapsed lane and shows it', async () => {
    const { items } = await renderScrumBoard(STORIES);
    await pressButton('Collapse B');
    await pressButton('Options for B');
    await pressButton('Add a task');
    await submitTitle('Task title', 'B2');
    expect(within(screen.getByTestId(`lane-${items.B.id}`)).getByText('B2')).toBeOnTheScreen();
  });
});

describe('the lane menu', () => {
  it('reorders a lane', async () => {
    const { listTitles } = await renderScrumBoard([{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
    await pressButton('Options for C');
    await pressButton('Move to top');
    await waitFor(() => expect(listTitles()).toEqual(['C', 'A', 'B']));
  });

  it('moves a story back to the backlog', async () => {
    const { items, fakeApi } = await renderScrumBoard(STORIES);
    await pressButton('Options for A');
    await pressButton('Plan to…');
    await pressButton(/^Move to backlog/);
    await waitFor(() => expect(fakeApi.getItem(items.A1.id).sprintId).toBeNull());
  });
});

describe('the assignee filter', () => {
  async function filterByCurrentUser() {
    await pressButton('Filter by assignee');
    await pressButton(/^Alex Rivera/);
  }

  it("hides other people's cards", async () => {
    const { items, fakeApi, user } = await renderScrumBoard(STORIES);
    await act(() => fakeApi.connectAs(user).updateItem(items.A2.id, { assigneeId: user.id }));
    await filterByCurrentUser();
    expect(await screen.findByText('A2')).toBeOnTheScreen();
    expect(screen.queryByText('A1')).toBeNull();
  });

  it('names the person when nothing matches', async () => {
    await renderScrumBoard(STORIES);
    await filterByCurrentUser();
    expect(await screen.findByText(/Nothing in this sprint is assigned to Alex/)).toBeOnTheScreen();
  });

  it('shows every lane again once it is cleared', async () => {
    await renderScrumBoard(STORIES);
    await filterByCurrentUser();
    await fireEvent.press((await screen.findAllByRole('button', { name: 'Clear filter' }))[0]);
    expect(screen.getByText('B1')).toBeOnTheScreen();
  });
});

describe('accessibility actions', () => {
  it('offers every move that a drag can make', async () => {
    await renderScrumBoard(STORIES);
    expect(listActions('A1')).toEqual([
      'Move to In Progress',
      'Move to Done',
      'Move down',
      'Move to another story',
    ]);
  });

  it('announces a move to another column', async () => {
    await renderScrumBoard(STORIES);
    await performAction('A', 'Move to Done');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'WEB-1 moved to Done'
    );
  });

  it('announces a move within a cell', async () => {
    await renderScrumBoard(STORIES);
    await performAction('A2', 'Move up');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'A2 is now above A1'
    );
  });

  it('moves a task to the chosen story', async () => {
    const { items, fakeApi } = await renderScrumBoard(STORIES);
    await performAction('A1', 'Move to another story');
    await pressButton(/^B, WEB-/);
    await waitFor(() => expect(fakeApi.getItem(items.A1.id).parentId).toBe(items.B.id));
  });
});

it('offers no moves once the sprint has closed', async () => {
  const { fakeApi, user, sprint } = await renderScrumBoard(STORIES);
  await act(() => fakeApi.connectAs(user).sprints.close(sprint.id, null));
  await screen.findByText(/^Closed\. This is how/);
  const card = await screen.findByLabelText(getCardLabel('A1'));
  expect(card.props.accessibilityActions).toBeUndefined();
});
