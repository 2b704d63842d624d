import { buildItem } from '../../test/builders';
import { findTargetStories } from './storySearch';

const task = { id: 'task', type: 'task', parentId: 'parent', sprintId: 'active', title: 'Task' };
const sprints = [
  { id: 'active', state: 'active' },
  { id: 'closed', state: 'closed' },
];
const items = [
  task,
  { id: 'parent', type: 'story', number: 1, title: 'Checkout', sprintId: 'active' },
  { id: 'unplanned', type: 'story', number: 2, title: 'Gift cards', sprintId: null },
  { id: 'planned', type: 'story', number: 3, title: 'Saved cards', sprintId: 'active' },
  { id: 'archived', type: 'story', number: 4, title: 'Old cards', sprintId: 'closed' },
  { id: 'issue', type: 'issue', number: 5, title: 'Cards crash', sprintId: null },
].map(buildItem);

const findIds = (query) =>
  findTargetStories({ task, items, sprints, projectKey: 'WEB', query }).map(({ id }) => id);

it("lists the other open stories, those in the task's sprint first", () => {
  expect(findIds('')).toEqual(['planned', 'unplanned']);
});

it('matches a title regardless of case', () => {
  expect(findIds(' GIFT ')).toEqual(['unplanned']);
});

it('matches a key', () => {
  expect(findIds('web-3')).toEqual(['planned']);
});
