import vectors from '../../test/vectors/rules.json';
import { getAllowedStatuses, getBoardColumn, getNextDoneAt, getStatusForColumn } from './status';

it.each(Object.entries(vectors.allowedStatuses))('lists the statuses of a %s', (type, expected) => {
  expect(getAllowedStatuses(type)).toEqual(expected);
});

it.each(vectors.doneAt)('applies "$expected" to doneAt from $from to $to', (vector) => {
  const doneAt = getNextDoneAt({ status: vector.from, doneAt: 'earlier' }, vector.to, 'now');
  expect(doneAt).toBe({ set: 'now', keep: 'earlier', clear: null }[vector.expected]);
});

it('puts open issues in To Do, and fixed or closed ones in Done', () => {
  const columns = getAllowedStatuses('issue').map((status) => getBoardColumn({ status }));
  expect(columns).toEqual(['todo', 'in_progress', 'done', 'done']);
});

it.each([
  ['issue', 'todo', 'open'],
  ['issue', 'done', 'fixed'],
  ['story', 'done', 'done'],
])('gives a %s dropped on %s the status %s', (type, column, expected) => {
  expect(getStatusForColumn(type, column)).toBe(expected);
});
