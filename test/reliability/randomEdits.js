import { POINT_VALUES } from '../../src/domain/points';
import { getAllowedStatuses } from '../../src/domain/status';
import { SPRINT_DATES } from './recordedProject';

// An online write fails whenever a fault hits it. The app shows that error where it was tapped.
const ignoreFailure = (promise) => promise.catch(() => {});

/** Makes one edit that the app's screens could make, chosen from what `device` shows. */
export function makeRandomEdit(device, random) {
  const { actions } = device.sync;
  const { view, unsavedTexts } = device.getState();
  const items = view.items.list;
  // Every device favors the first story, so that their edits collide.
  const candidates = random.isTrue(0.5) ? items.filter(({ number }) => number === 1) : items;
  const item = random.pick(candidates);
  const story = random.pick(candidates.filter(({ type }) => type === 'story'));
  const findSprint = (state) => random.pick(view.sprints.list.filter((one) => one.state === state));
  const [activeSprint, plannedSprint] = [findSprint('active'), findSprint('planned')];
  const sprintId = random.pick([activeSprint?.id, plannedSprint?.id, null]) ?? null;
  const text = `Text ${random.getInteger(1e9)}`;
  const pickStatus = () => random.pick(getAllowedStatuses(item.type));
  const anchor = { [random.pick(['afterId', 'beforeId'])]: random.pick(items)?.id };

  // Each row is a weight, what the edit needs, and the edit.
  const edits = {
    createStory: [2, true, () => actions.createItem({ type: 'story', title: text, sprintId })],
    createIssue: [0.5, true, () => actions.createItem({ type: 'issue', title: text, sprintId })],
    createTask: [
      1.5,
      story,
      () => actions.createItem({ type: 'task', title: text, parentId: story.id }),
    ],
    editTitle: [3, item, () => actions.updateItem(item.id, { title: text })],
    editDescription: [1, item, () => actions.updateItem(item.id, { description: text })],
    estimate: [
      1.5,
      story,
      () => actions.updateItem(story.id, { points: random.pick(POINT_VALUES) }),
    ],
    reorder: [1, item, () => actions.moveItem(item.id, anchor)],
    dragToColumn: [3, item, () => actions.moveItem(item.id, { ...anchor, status: pickStatus() })],
    dragToLane: [
      2,
      story && item.type === 'task',
      () => actions.updateItem(item.id, { parentId: story.id }),
    ],
    plan: [2, story, () => actions.updateItem(story.id, { sprintId })],
    deleteItem: [0.7, item, () => actions.deleteItem(item.id)],
    createSprint: [1, !plannedSprint, () => actions.createSprint({ name: text, ...SPRINT_DATES })],
    startSprint: [
      1,
      plannedSprint && !activeSprint,
      () => ignoreFailure(actions.startSprint(plannedSprint.id)),
    ],
    closeSprint: [
      1,
      activeSprint,
      () => ignoreFailure(actions.closeSprint(activeSprint.id, plannedSprint?.id)),
    ],
    deleteSprint: [0.5, plannedSprint, () => ignoreFailure(actions.deleteSprint(plannedSprint.id))],
    retryText: [
      3,
      unsavedTexts[0],
      () => device.sync.retryUnsavedText(random.pick(unsavedTexts).id),
    ],
  };
  const { name, run } = random.pickWeighted(
    Object.entries(edits)
      .filter(([, [, isPossible]]) => isPossible)
      .map(([editName, [weight, , edit]]) => ({
        name: editName,
        weight: weight * random.getBias(editName),
        run: edit,
      }))
  );
  run();
  return name;
}
