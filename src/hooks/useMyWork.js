import { useMemo } from 'react';

import { getLastWorkingDay, groupMyWork } from '../domain/myWork';
import { findActiveSprint } from '../domain/sprints';
import { useItems, useProject, useSprints, useToday } from './useProjectData';
import { useSyncClient } from './useSyncClient';

/**
 * Returns the signed-in user's items in the open project, and the day from which `done` counts.
 * @returns {{groups: ReturnType<typeof groupMyWork>, sinceDate: string}}
 */
export function useMyWork() {
  const { userId } = useSyncClient();
  const items = useItems();
  const { timeZone } = useProject();
  const activeSprintId = findActiveSprint(useSprints())?.id;
  const sinceDate = getLastWorkingDay(useToday());
  const groups = useMemo(
    () => groupMyWork({ items, userId, activeSprintId, sinceDate, timeZone }),
    [items, userId, activeSprintId, sinceDate, timeZone]
  );
  return { groups, sinceDate };
}
