import { useTranslation } from 'react-i18next';

import { Columns, useIsTablet } from '../ui';
import { AnalyticsScrollView } from './AnalyticsScrollView';
import { BurndownCard } from './BurndownCard';
import { ForecastCard } from './ForecastCard';
import { IssuesCard } from './IssuesCard';
import { PointsByStatusCard } from './PointsByStatusCard';
import { StatCards } from './StatCards';
import { useReleaseAnalytics } from './useReleaseAnalytics';

function ReleaseStats({ summary }) {
  const { t } = useTranslation('analytics');
  const buildStat = (key, value, unit) => ({
    title: t(`stats.${key}.title`),
    description: t(`stats.${key}.description`, { ...summary, value }),
    value,
    unit,
  });
  const stats = [
    buildStat('progress', summary.percent, '%'),
    buildStat('points', summary.donePoints, `/${summary.totalPoints}`),
    buildStat('issues', summary.openIssueCount, t('stats.issues.unit')),
  ];
  return <StatCards stats={stats} />;
}

export function ReleaseAnalytics({ release }) {
  const { t } = useTranslation('analytics');
  const { summary, burndown, pointsByStatus, issueCounts, query } = useReleaseAnalytics(release);
  const isTablet = useIsTablet();
  const forecast = release.state === 'open' && <ForecastCard release={release} summary={summary} />;
  const breakdown = (
    <>
      <PointsByStatusCard
        pointsByStatus={pointsByStatus}
        unestimatedCount={summary.unestimatedCount}
        query={query}
      />
      <IssuesCard issueCounts={issueCounts} emptyMessage={t('issues.emptyRelease')} query={query} />
    </>
  );
  return (
    <AnalyticsScrollView>
      <ReleaseStats summary={summary} />
      {!isTablet && forecast}
      <BurndownCard burndown={burndown} query={query} />
      {isTablet && forecast ? (
        <Columns>
          {forecast}
          {breakdown}
        </Columns>
      ) : (
        breakdown
      )}
    </AnalyticsScrollView>
  );
}
