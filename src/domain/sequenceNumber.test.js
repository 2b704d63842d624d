import { getNextSequenceNumber } from './sequenceNumber';

it.each([
  ['starts at 1', [], 1],
  ['continues after the highest number', ['Sprint 41', 'Sprint 7'], 42],
  ['counts names without a number', ['Kick-off', 'Polish'], 3],
  ['ignores years', ['January 2027'], 2],
])('%s', (_, names, expected) => {
  expect(getNextSequenceNumber(names)).toBe(expected);
});
