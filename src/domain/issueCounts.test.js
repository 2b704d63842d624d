import { buildItem } from '../../test/builders';
import { countIssues } from './issueCounts';

const burndown = ['2027-03-09', '2027-03-10', '2027-03-11'].map((date) => ({ date }));

function listCounts(issues, options) {
  return countIssues({
    items: issues.map((fields) => buildItem({ type: 'issue', ...fields })),
    burndown,
    currentDate: '2027-03-10',
    timeZone: 'America/Los_Angeles',
    countsEarlierDays: false,
    ...options,
  }).map(({ openedCount, fixedCount }) => [openedCount, fixedCount]);
}

const ISSUES = [
  { createdAt: '2027-03-09T07:59:00Z', status: 'closed', doneAt: '2027-03-10T08:00:00Z' },
  { createdAt: '2027-03-10T07:59:00Z' },
  { createdAt: '2027-03-10T07:59:00Z', type: 'story' },
];
const importedAt = '2027-03-09T20:00:00Z';
const IMPORTED_ISSUES = [
  { importedAt, createdAt: importedAt, status: 'fixed', doneAt: null },
  { importedAt, createdAt: importedAt, status: 'fixed', doneAt: '2027-03-10T20:00:00Z' },
];

it("keeps running totals by the project's dates, and none for the future", () => {
  expect(listCounts(ISSUES)).toEqual([
    [1, 0],
    [1, 1],
    [null, null],
  ]);
});

it('counts older issues on the first day when asked', () => {
  expect(listCounts(ISSUES, { countsEarlierDays: true })[0]).toEqual([2, 0]);
});

it('leaves out an import, but not a later fix', () => {
  expect(listCounts(IMPORTED_ISSUES).slice(0, 2)).toEqual([
    [0, 0],
    [0, 1],
  ]);
});

it('starts from an import when older issues count', () => {
  expect(listCounts(IMPORTED_ISSUES, { countsEarlierDays: true }).slice(0, 2)).toEqual([
    [2, 1],
    [2, 2],
  ]);
});
