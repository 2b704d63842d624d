import { useMemo } from 'react';

import { buildBurndown, findClosingDay } from '../../domain/burndown';
import { countIssues } from '../../domain/issueCounts';
import { sumPointsByStatus } from '../../domain/progress';
import { useAnalyticsQuery } from '../../hooks/useAnalyticsQuery';
import { useProject, useToday } from '../../hooks/useProjectData';
import { useReleaseItems, useReleaseSummary } from '../Release/useReleaseItems';

/**
 * Returns a release's figures: past days from the server, and the rest from local items, as on the
 * board. The charts of a released release end on the day of its release.
 */
export function useReleaseAnalytics(release) {
  const { timeZone } = useProject();
  const today = useToday();
  const items = useReleaseItems(release.id);
  const summary = useReleaseSummary(release.id);
  const query = useAnalyticsQuery('release', release);
  const history = query.data?.burndown;

  const figures = useMemo(() => {
    const closingDay = release.releasedAt && findClosingDay(history, release.releasedAt, timeZone);
    const currentDate = closingDay?.date ?? today;
    const burndown = buildBurndown({
      period: {
        startDate: release.startDate,
        endDate: release.dueDate,
        committedPoints: summary.totalPoints,
      },
      history: history ?? [],
      progress: (currentDate < today && closingDay.progress) || summary,
      today: currentDate,
    });
    // Before the start date, the first day stands for now, as it does in the burndown.
    const lastCountedDate = currentDate > release.startDate ? currentDate : release.startDate;
    return {
      burndown,
      pointsByStatus: sumPointsByStatus(items),
      issueCounts: countIssues({
        items,
        burndown,
        currentDate: lastCountedDate,
        timeZone,
        countsEarlierDays: true,
      }),
    };
  }, [release, history, items, summary, today, timeZone]);

  return { ...figures, summary, query };
}
