import { buildItem } from '../../test/builders';
import { buildIssueColumn, countUnresolvedIssues, filterIssues, NO_ISSUE_FILTER } from './issues';

const buildIssue = (title, fields) => buildItem({ type: 'issue', title, ...fields });
const listTitles = (rows) => rows.map((row) => row.title ?? `${row.status} ${row.issueCount}`);

describe('filterIssues', () => {
  const issues = [
    buildIssue('A', { severity: 'low', assigneeId: 'sam' }),
    buildIssue('B', { severity: 'high' }),
    buildIssue('C', { severity: 'critical' }),
    buildIssue('D', { severity: 'high', assigneeId: 'sam' }),
    buildIssue('E', { severity: 'medium' }),
  ];

  it('orders by severity, and equally severe issues by rank', () => {
    expect(listTitles(filterIssues(issues, NO_ISSUE_FILTER))).toEqual(['C', 'B', 'D', 'E', 'A']);
  });

  it.each([
    [{ severity: 'high', assignee: null }, ['B', 'D']],
    [{ severity: null, assignee: 'sam' }, ['D', 'A']],
    [{ severity: 'high', assignee: 'unassigned' }, ['B']],
    [{ severity: 'critical', assignee: 'sam' }, []],
  ])('applies %j', (filter, expected) => {
    expect(listTitles(filterIssues(issues, filter))).toEqual(expected);
  });
});

describe('buildIssueColumn', () => {
  const issues = [
    buildIssue('A', { status: 'in_progress' }),
    buildIssue('B', { status: 'open' }),
    buildIssue('C', { status: 'closed' }),
  ];

  it.each([
    ['unresolved', ['open 1', 'B', 'in_progress 1', 'A']],
    ['fixed', ['fixed 0', 'closed 1', 'C']],
  ])('lists the sections of the %s column', (column, expected) => {
    expect(listTitles(buildIssueColumn(issues, column, []).rows)).toEqual(expected);
  });

  it('counts the issues of a collapsed section without listing them', () => {
    const { rows, issueCount } = buildIssueColumn(issues, 'unresolved', ['open']);

    expect(listTitles(rows)).toEqual(['open 1', 'in_progress 1', 'A']);
    expect(issueCount).toBe(2);
  });
});

it('counts open and in-progress issues as unresolved, and never a story', () => {
  const issues = ['open', 'in_progress', 'fixed', 'closed'].map((status) =>
    buildIssue(status, { status })
  );

  expect(countUnresolvedIssues([...issues, buildItem({ status: 'in_progress' })])).toBe(2);
});
