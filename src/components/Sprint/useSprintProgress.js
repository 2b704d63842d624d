import { useMemo } from 'react';

import { calculateSprintProgress } from '../../domain/progress';
import { useItems } from '../../hooks/useProjectData';

/** Returns the items that are in the sprint now. */
export function useSprintItems(sprintId) {
  const items = useItems();
  return useMemo(() => items.filter((item) => item.sprintId === sprintId), [items, sprintId]);
}

/**
 * Returns the stored result of a closed sprint, and the progress of local items for any other.
 * @returns {{donePoints: number, totalPoints: number, unestimatedCount: number}}
 */
export function useSprintProgress({ id, state, donePoints, totalPoints }) {
  const items = useSprintItems(id);
  return state === 'closed'
    ? { donePoints, totalPoints, unestimatedCount: 0 }
    : calculateSprintProgress(items);
}
