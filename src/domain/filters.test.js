import { matchesAssignee, UNASSIGNED } from './filters';

it.each([
  { assigneeId: 'maya', assigneeFilter: null, expected: true },
  { assigneeId: null, assigneeFilter: null, expected: true },
  { assigneeId: 'maya', assigneeFilter: 'maya', expected: true },
  { assigneeId: 'sam', assigneeFilter: 'maya', expected: false },
  { assigneeId: null, assigneeFilter: 'maya', expected: false },
  { assigneeId: null, assigneeFilter: UNASSIGNED, expected: true },
  { assigneeId: 'maya', assigneeFilter: UNASSIGNED, expected: false },
])(
  'returns $expected for assignee $assigneeId and filter $assigneeFilter',
  ({ assigneeId, assigneeFilter, expected }) => {
    expect(matchesAssignee({ assigneeId }, assigneeFilter)).toBe(expected);
  }
);
