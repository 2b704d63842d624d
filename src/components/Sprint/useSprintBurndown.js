import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildBurndown } from '../../domain/burndown';
import { getTodayInZone } from '../../domain/dates';
import { useApi } from '../../hooks/useApi';
import { useProject, useToday } from '../../hooks/useProjectData';

/**
 * Returns the burndown of an active or closed sprint. Its last point is `progress`.
 * @param {object} sprint
 * @param {{donePoints: number, totalPoints: number}} progress
 * @returns {import('../../domain/burndown').BurndownDay[]}
 */
export function useSprintBurndown(sprint, { donePoints, totalPoints }) {
  const api = useApi();
  const { timeZone } = useProject();
  const today = useToday();
  const { data: history } = useQuery({
    queryKey: ['analytics', sprint.projectId, 'sprint', sprint.id],
    queryFn: () => api.analytics.fetchSprint(sprint.id),
    select: selectBurndown,
  });
  return useMemo(
    () =>
      buildBurndown({
        period: sprint,
        history: history ?? [],
        progress: { donePoints, totalPoints },
        today: sprint.closedAt ? getTodayInZone(timeZone, sprint.closedAt) : today,
      }),
    [sprint, history, donePoints, totalPoints, timeZone, today]
  );
}

const selectBurndown = (analytics) => analytics.burndown;
