import { canUndoMove, getUndoChanges } from './undo';

const story = { id: 'story' };
const previousTask = { id: 'task', status: 'todo', rank: 'a0', parentId: 'story', title: 'Form' };
const movedTask = { ...previousTask, status: 'done', parentId: 'otherStory' };
const undoChanges = { status: 'todo', parentId: 'story' };

it('restores only the fields that the move changed', () => {
  expect(getUndoChanges(previousTask, movedTask)).toEqual(undoChanges);
});

it.each([
  [true, 'nothing has changed', [story, movedTask]],
  [true, 'another field has changed', [story, { ...movedTask, title: 'Renamed' }]],
  [false, 'a moved field has changed', [story, { ...movedTask, status: 'in_progress' }]],
  [false, 'the item was deleted', [story]],
  [false, 'the previous story was deleted', [movedTask]],
])('canUndoMove is %s when %s', (expected, _situation, items) => {
  const getItem = (id) => items.find((item) => item.id === id) ?? null;
  expect(canUndoMove(movedTask, undoChanges, getItem)).toBe(expected);
});
