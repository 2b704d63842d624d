import { getSuggestedStoryStatus } from './storyStatus';

// The first task is the one that moved.
it.each([
  { story: 'todo', tasks: ['in_progress', 'todo'], expected: 'in_progress' },
  { story: 'todo', tasks: ['done', 'todo'], expected: 'in_progress' },
  { story: 'todo', tasks: ['done'], expected: 'done' },
  { story: 'in_progress', tasks: ['done', 'done'], expected: 'done' },
  { story: 'in_progress', tasks: ['done', 'in_progress'], expected: null },
  { story: 'todo', tasks: ['todo', 'done'], expected: null },
  { story: 'done', tasks: ['done', 'done'], expected: null },
])('suggests $expected for a $story story with tasks $tasks', ({ story, tasks, expected }) => {
  const taskRecords = tasks.map((status) => ({ status }));

  expect(getSuggestedStoryStatus({ status: story }, taskRecords, tasks[0])).toBe(expected);
});
