import { UNASSIGNED } from '../../domain/filters';
import { useAssigneeName } from './useAssigneeName';

/** Names the value of an assignee filter that is on. */
export function useAssigneeFilterName(assigneeFilter) {
  return useAssigneeName({ assigneeId: assigneeFilter === UNASSIGNED ? null : assigneeFilter });
}
