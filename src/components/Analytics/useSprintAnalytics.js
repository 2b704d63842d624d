import { useMemo } from 'react';

import { countIssues } from '../../domain/issueCounts';
import { sumPointsByStatus } from '../../domain/progress';
import { buildSprintReport } from '../../domain/sprintReport';
import { useAnalyticsQuery } from '../../hooks/useAnalyticsQuery';
import { useItems, useProject, useToday } from '../../hooks/useProjectData';
import { useSprintBurndown } from '../Sprint/useSprintBurndown';
import { useSprintItems, useSprintProgress } from '../Sprint/useSprintProgress';

/**
 * Returns a sprint's figures. Those of a closed sprint are the server's. For any other, the server
 * gives only the past days and the commitment, and local items give the rest, as on the board.
 * `pointsByStatus`, `issueCounts` and `report` are undefined while they wait for `query`.
 */
export function useSprintAnalytics(sprint) {
  const { timeZone } = useProject();
  const today = useToday();
  const items = useItems();
  const sprintItems = useSprintItems(sprint.id);
  const progress = useSprintProgress(sprint);
  const burndown = useSprintBurndown(sprint, progress);
  const query = useAnalyticsQuery('sprint', sprint);
  const { data } = query;

  const figures = useMemo(() => {
    if (sprint.state === 'closed') {
      const { pointsByStatus, issueCounts, report } = data ?? {};
      return { pointsByStatus, issueCounts, report };
    }
    return {
      pointsByStatus: sumPointsByStatus(sprintItems),
      issueCounts: countIssues({
        items,
        burndown,
        currentDate: today,
        timeZone,
        countsEarlierDays: false,
      }),
      report: data?.report
        ? buildSprintReport(data.report.committed.stories, sprintItems)
        : undefined,
    };
  }, [sprint.state, data, items, sprintItems, burndown, today, timeZone]);

  return { ...figures, progress, burndown, query };
}
