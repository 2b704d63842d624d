import { buildItem } from '../../test/builders';
import { getLastWorkingDay, groupMyWork } from './myWork';

function groupTitles(itemFields) {
  const groups = groupMyWork({
    items: itemFields.map((fields) => buildItem({ assigneeId: 'user', ...fields })),
    userId: 'user',
    activeSprintId: 'active',
    sinceDate: '2027-03-05',
    timeZone: 'America/Los_Angeles',
  });
  return Object.fromEntries(
    Object.entries(groups).map(([column, items]) => [column, items.map((item) => item.title)])
  );
}

it.each([
  ['Monday', '2027-03-08', '2027-03-05'],
  ['Tuesday', '2027-03-09', '2027-03-08'],
  ['Sunday', '2027-03-07', '2027-03-05'],
])('finds the last working day before a %s', (_, today, expected) => {
  expect(getLastWorkingDay(today)).toBe(expected);
});

it('groups issues with the stories of the same column', () => {
  const groups = groupTitles([
    { title: 'Open', type: 'issue' },
    { title: 'Started', status: 'in_progress' },
    { title: 'Closed', type: 'issue', status: 'closed', doneAt: '2027-03-08T12:00:00Z' },
  ]);
  expect(groups).toEqual({ in_progress: ['Started'], todo: ['Open'], done: ['Closed'] });
});

it("leaves out a teammate's items", () => {
  expect(groupTitles([{ title: 'Other', assigneeId: 'teammate' }]).todo).toEqual([]);
});

it("counts finished items from midnight in the project's time zone", () => {
  const groups = groupTitles([
    { title: 'Thursday', status: 'done', doneAt: '2027-03-05T07:59:00Z' },
    { title: 'Friday', status: 'done', doneAt: '2027-03-05T08:00:00Z' },
  ]);
  expect(groups.done).toEqual(['Friday']);
});

it("lists the active sprint's items first", () => {
  const groups = groupTitles([{ title: 'Unplanned' }, { title: 'Planned', sprintId: 'active' }]);
  expect(groups.todo).toEqual(['Planned', 'Unplanned']);
});
