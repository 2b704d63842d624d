import { useTranslation } from 'react-i18next';

import { calculateAverageVelocity } from '../../domain/progress';
import { useSprints } from '../../hooks/useProjectData';
import { Columns } from '../ui';
import { AnalyticsScrollView } from './AnalyticsScrollView';
import { BurndownCard } from './BurndownCard';
import { formatChange } from './formatChange';
import { IssuesCard } from './IssuesCard';
import { PointsByStatusCard } from './PointsByStatusCard';
import { SprintReportCard } from './SprintReportCard';
import { StatCards } from './StatCards';
import { useSprintAnalytics } from './useSprintAnalytics';
import { VelocityCard } from './VelocityCard';

function SprintStats({ sprint, progress }) {
  const { t } = useTranslation('analytics');
  const averageVelocity = calculateAverageVelocity(useSprints());
  const { donePoints, totalPoints } = progress;
  const buildStat = (key, value, unit) => ({
    title: t(`stats.${key}.title`),
    ...(value === null
      ? { value: '–', description: t(`stats.${key}.empty`) }
      : { value, unit, description: t(`stats.${key}.description`, { value, totalPoints }) }),
  });
  const scopeChange = sprint.committedPoints === null ? null : totalPoints - sprint.committedPoints;
  const stats = [
    buildStat('done', donePoints, `/${totalPoints}`),
    buildStat('velocity', averageVelocity && Math.round(averageVelocity), t('stats.velocity.unit')),
    buildStat(
      'scope',
      scopeChange && formatChange(scopeChange),
      t('stats.scope.unit', { count: Math.abs(scopeChange) })
    ),
  ];
  return <StatCards stats={stats} />;
}

export function SprintAnalytics({ sprint }) {
  const { t } = useTranslation('analytics');
  const { progress, burndown, pointsByStatus, issueCounts, report, query } =
    useSprintAnalytics(sprint);
  return (
    <AnalyticsScrollView>
      <SprintStats sprint={sprint} progress={progress} />
      <BurndownCard burndown={burndown} query={query} />
      <PointsByStatusCard
        pointsByStatus={pointsByStatus}
        unestimatedCount={progress.unestimatedCount}
        query={query}
      />
      <Columns>
        <VelocityCard />
        <IssuesCard
          issueCounts={issueCounts}
          emptyMessage={t('issues.emptySprint')}
          query={query}
        />
      </Columns>
      <SprintReportCard sprint={sprint} report={report} query={query} />
    </AnalyticsScrollView>
  );
}
