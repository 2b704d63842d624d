import { matchesAssignee } from './filters';
import { isFinished } from './status';

/** Most severe first. */
export const SEVERITIES = ['critical', 'high', 'medium', 'low'];

/** The statuses in each column of the Issue Board, from the top. */
export const ISSUE_COLUMNS = { unresolved: ['open', 'in_progress'], fixed: ['fixed', 'closed'] };

/**
 * @typedef {{severity: string | null, assignee: string | null}} IssueFilter Null matches any.
 * @typedef {{id: string, status: string, issueCount: number, isCollapsed: boolean}} SectionRow
 */

/** @type {IssueFilter} */
export const NO_ISSUE_FILTER = { severity: null, assignee: null };

export function countUnresolvedIssues(items) {
  return items.filter((item) => item.type === 'issue' && !isFinished(item.status)).length;
}

/**
 * Returns the issues that pass `filter`, most severe first. Equally severe ones keep their order.
 * @param {object[]} issues
 * @param {IssueFilter} filter
 */
export function filterIssues(issues, { severity, assignee }) {
  const assignedIssues = issues.filter((issue) => matchesAssignee(issue, assignee));
  return (severity ? [severity] : SEVERITIES).flatMap((value) =>
    assignedIssues.filter((issue) => issue.severity === value)
  );
}

/**
 * Returns a column's rows: for each of its statuses a SectionRow, then that status's issues.
 * @param {object[]} issues
 * @param {keyof typeof ISSUE_COLUMNS} column
 * @param {string[]} collapsedStatuses Their issues are counted but not listed.
 * @returns {{rows: Array<SectionRow | object>, issueCount: number}}
 */
export function buildIssueColumn(issues, column, collapsedStatuses) {
  const statuses = ISSUE_COLUMNS[column];
  const columnIssues = issues.filter((issue) => statuses.includes(issue.status));
  const rows = statuses.flatMap((status) => {
    const sectionIssues = columnIssues.filter((issue) => issue.status === status);
    const isCollapsed = collapsedStatuses.includes(status);
    const section = { id: status, status, issueCount: sectionIssues.length, isCollapsed };
    return isCollapsed ? [section] : [section, ...sectionIssues];
  });
  return { rows, issueCount: columnIssues.length };
}
