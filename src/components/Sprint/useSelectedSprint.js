import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { sortSprints } from '../../domain/sprints';
import { useSprints } from '../../hooks/useProjectData';

/**
 * Returns the sprint that the screen's `sprintId` param names, or else the switcher's first one.
 * @param {string} [routeSprintId]
 * @returns {{sprint: object|null, selectSprint: (sprintId: string) => void}}
 */
export function useSelectedSprint(routeSprintId) {
  const navigation = useNavigation();
  const sprints = useSprints();
  const selectSprint = useCallback((sprintId) => navigation.setParams({ sprintId }), [navigation]);
  const sprint = sprints.find(({ id }) => id === routeSprintId) ?? sortSprints(sprints)[0] ?? null;
  return { sprint, selectSprint };
}
