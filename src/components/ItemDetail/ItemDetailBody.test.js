import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';

import { buildItem, buildSprint } from '../../../test/builders';
import { findAncestor } from '../../../test/findAncestor';
import { dragRow } from '../../../test/gestures';
import { pressButton } from '../../../test/interactions';
import { renderItemDetail } from '../../../test/renderItemDetail';

const TASKS = [{ title: 'Form' }, { title: 'API' }, { title: 'Email' }];

function waitForTaskOrder({ fakeApi, project }, expectedTitles) {
  return waitFor(() => {
    const tasks = fakeApi.listItems(project.id).filter((item) => item.type === 'task');
    expect(tasks.map((task) => task.title)).toEqual(expectedTitles);
  });
}

const tickTask = (title) => userEvent.press(screen.getByRole('checkbox', { name: title }));

describe("a story's tasks", () => {
  it('adds a task for each Return', async () => {
    const app = await renderItemDetail();
    await pressButton('Add a task');

    for (const title of ['Form', 'API']) {
      await fireEvent.changeText(screen.getByLabelText('Task title'), title);
      await fireEvent(screen.getByLabelText('Task title'), 'submitEditing');
    }

    await waitForTaskOrder(app, ['Form', 'API']);
  });

  it('asks before leaving with a task title that was typed but not added', async () => {
    await renderItemDetail();
    await pressButton('Add a task');
    await fireEvent.changeText(screen.getByLabelText('Task title'), 'Form');

    await pressButton('Back');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it("finishes a ticked task without changing its story's status", async () => {
    const { fakeApi, tasks, getStoredStory } = await renderItemDetail({ tasks: TASKS });

    await tickTask('API');

    expect(screen.getByText('Tasks 1/3')).toBeOnTheScreen();
    await waitFor(() => expect(fakeApi.getItem(tasks[1].id).status).toBe('done'));
    expect(getStoredStory().status).toBe('todo');
  });

  it.each([
    { tasks: TASKS, offer: 'Start story', expectedStatus: 'in_progress' },
    { tasks: [TASKS[0]], offer: 'Finish story', expectedStatus: 'done' },
  ])('offers "$offer" after a tick', async ({ tasks, offer, expectedStatus }) => {
    const { getStoredStory } = await renderItemDetail({ tasks });
    await tickTask('Form');

    await pressButton(offer);

    await waitFor(() => expect(getStoredStory().status).toBe(expectedStatus));
  });

  it('assigns a task from its row', async () => {
    const { fakeApi, tasks, sam } = await renderItemDetail({ tasks: TASKS });

    await pressButton('Assignee for API: Unassigned');
    await pressButton(/^Sam Lee/);

    await waitFor(() => expect(fakeApi.getItem(tasks[1].id).assigneeId).toBe(sam.id));
  });

  it('reorders a task with a drag', async () => {
    const app = await renderItemDetail({ tasks: TASKS });

    await dragRow(screen.getByText('Email'), -2);

    await waitForTaskOrder(app, ['Email', 'Form', 'API']);
  });

  it('reorders a task with an accessibility action', async () => {
    const app = await renderItemDetail({ tasks: TASKS });

    await fireEvent(screen.getByRole('button', { name: 'Form, To Do' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    await waitForTaskOrder(app, ['API', 'Form', 'Email']);
  });

  it('mounts only the first rows of 300 tasks', async () => {
    await renderItemDetail({ tasks: Array.from({ length: 300 }, () => ({})) });

    expect(screen.getAllByTestId('task-row').length).toBeLessThan(40);
  });
});

describe('a task', () => {
  async function renderTaskAndTarget() {
    const sprint = buildSprint();
    const target = buildItem({ title: 'Gift cards', sprintId: sprint.id });
    const app = await renderItemDetail({ tasks: TASKS, items: [target], sprints: [sprint] });
    await pressButton('API, To Do');
    return { ...app, target, getParentId: () => app.fakeApi.getItem(app.tasks[1].id).parentId };
  }

  it('leads back to its story', async () => {
    await renderTaskAndTarget();

    await pressButton('Checkout, WEB-1 · No sprint');

    expect(await screen.findByText('Tasks 0/3')).toBeOnTheScreen();
  });

  it('moves up without a drag', async () => {
    const app = await renderTaskAndTarget();

    await pressButton('Move up');

    expect(screen.getByText('Task 1 of 3')).toBeOnTheScreen();
    await waitForTaskOrder(app, ['API', 'Form', 'Email']);
  });

  it("moves to another story and shows that story's sprint", async () => {
    const { target, getParentId } = await renderTaskAndTarget();

    await pressButton('Move to another story');
    await pressButton(/^Gift cards/);

    await waitFor(() => expect(getParentId()).toBe(target.id));
    expect(screen.getByText('WEB-5 · Sprint 1')).toBeOnTheScreen();
  });

  it('returns to its previous story with Undo', async () => {
    const { story, target, getParentId } = await renderTaskAndTarget();
    await pressButton('Move to another story');
    await pressButton(/^Gift cards/);
    await waitFor(() => expect(getParentId()).toBe(target.id));

    await pressButton('Undo');

    await waitFor(() => expect(getParentId()).toBe(story.id));
  });
});

describe('when the keyboard shrinks the list to 200 dp', () => {
  const LIST_TOP = 100;
  let scrollToOffset;

  beforeEach(() => {
    scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  });
  afterEach(() => scrollToOffset.mockRestore());

  async function tapDescription(y) {
    await renderItemDetail();
    const input = screen.getByLabelText('Description');
    View.prototype.measure.mockImplementationOnce((onSuccess) =>
      onSuccess(0, 0, 390, 600, 0, LIST_TOP)
    );
    await fireEvent(input, 'touchStart', { nativeEvent: { pageY: LIST_TOP + y } });
    await fireEvent(input, 'focus');
    const list = findAncestor(input, ({ type }) => type === 'RCTScrollView');
    await fireEvent(list.parent, 'layout', {
      nativeEvent: { layout: { width: 390, height: 200 } },
    });
  }

  it('scrolls to a caret that the keyboard would cover', async () => {
    await tapDescription(300);

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 144, animated: false });
  });

  it('does not scroll for a caret that stays visible', async () => {
    await tapDescription(120);

    expect(scrollToOffset).not.toHaveBeenCalled();
  });
});
