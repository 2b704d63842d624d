export const UNASSIGNED = 'unassigned';

/**
 * @param {{assigneeId: string | null}} item
 * @param {string | null} assigneeFilter A user id, `UNASSIGNED`, or null to match every item.
 */
export function matchesAssignee(item, assigneeFilter) {
  return assigneeFilter === null || assigneeFilter === (item.assigneeId ?? UNASSIGNED);
}
