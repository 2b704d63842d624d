import { areLanesEqual, buildSprintLanes, groupByColumn, ISSUES_LANE_ID } from './sprintLanes';

const createItem = (type, id, fields) => ({
  type,
  id,
  status: 'todo',
  assigneeId: null,
  ...fields,
});
const createTask = (id, parentId, fields) => createItem('task', id, { parentId, ...fields });
const listCardIds = (lanes) => lanes.map((lane) => [lane.id, lane.cards.map((card) => card.id)]);

const storyA = createItem('story', 'A');
const storyB = createItem('story', 'B');

describe('buildSprintLanes', () => {
  it('puts each task in the lane of its story', () => {
    const items = [createTask('b1', 'B'), storyA, storyB, createTask('a1', 'A')];
    expect(listCardIds(buildSprintLanes(items, null))).toEqual([
      ['A', ['a1']],
      ['B', ['b1']],
    ]);
  });

  it('makes a story without tasks its own card', () => {
    expect(listCardIds(buildSprintLanes([storyA], null))).toEqual([['A', ['A']]]);
  });

  it('puts issues in a last lane', () => {
    const lanes = buildSprintLanes([createItem('issue', 'I'), storyA], null);
    expect(listCardIds(lanes).at(-1)).toEqual([ISSUES_LANE_ID, ['I']]);
  });

  it('keeps a lane for the tasks that match the filter', () => {
    const items = [
      storyA,
      storyB,
      createTask('a1', 'A'),
      createTask('a2', 'A', { assigneeId: 'sam' }),
    ];
    expect(listCardIds(buildSprintLanes(items, 'sam'))).toEqual([['A', ['a2']]]);
  });

  it('keeps the lane of a matching story whose tasks are all hidden', () => {
    const items = [{ ...storyA, assigneeId: 'sam' }, createTask('a1', 'A', { status: 'done' })];
    expect(buildSprintLanes(items, 'sam')).toMatchObject([
      { cards: [], totalCount: 1, doneCount: 1 },
    ]);
  });
});

describe('areLanesEqual', () => {
  const task = createTask('a1', 'A');
  const buildLane = (items) => buildSprintLanes(items, null)[0];

  it('is true for a lane that is rebuilt from the same records', () => {
    expect(areLanesEqual(buildLane([storyA, task]), buildLane([storyA, task, storyB]))).toBe(true);
  });

  it('is false once a task has changed', () => {
    const renamedTask = { ...task, title: 'Renamed' };
    expect(areLanesEqual(buildLane([storyA, task]), buildLane([storyA, renamedTask]))).toBe(false);
  });
});

describe('groupByColumn', () => {
  it('puts open issues in To Do and closed issues in Done', () => {
    const open = createItem('issue', 'I', { status: 'open' });
    const closed = createItem('issue', 'J', { status: 'closed' });
    expect(groupByColumn([open, closed])).toEqual({
      todo: [open],
      in_progress: [],
      done: [closed],
    });
  });
});
