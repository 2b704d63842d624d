import { useMemo } from 'react';

import { buildBurndown, findClosingDay } from '../../domain/burndown';
import { useAnalyticsQuery } from '../../hooks/useAnalyticsQuery';
import { useProject, useToday } from '../../hooks/useProjectData';

/**
 * Returns a sprint's burndown. Its last point is `progress`.
 * @param {object} sprint
 * @param {{donePoints: number, totalPoints: number}} progress
 * @returns {import('../../domain/burndown').BurndownDay[]}
 */
export function useSprintBurndown(sprint, { donePoints, totalPoints }) {
  const { timeZone } = useProject();
  const today = useToday();
  const history = useAnalyticsQuery('sprint', sprint).data?.burndown;
  return useMemo(
    () =>
      buildBurndown({
        period: { ...sprint, committedPoints: sprint.committedPoints ?? totalPoints },
        history: history ?? [],
        progress: { donePoints, totalPoints },
        today: sprint.closedAt ? findClosingDay(history, sprint.closedAt, timeZone).date : today,
      }),
    [sprint, history, donePoints, totalPoints, timeZone, today]
  );
}
