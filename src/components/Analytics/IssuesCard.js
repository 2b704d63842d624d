import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useProjectData';
import { useTheme } from '../../theme';
import { ChartLegend } from '../Chart/ChartLegend';
import { LineChart } from '../Chart/LineChart';
import { AnalyticsCard } from './AnalyticsCard';
import { EmptyCard, UnloadedCard } from './CardPlaceholder';

const HEIGHT = 140;

/** @param {{issueCounts?: object[], emptyMessage: string, query: object}} props */
export function IssuesCard({ issueCounts, emptyMessage, query }) {
  const { t } = useTranslation('analytics');
  const { colors } = useTheme();
  const today = useToday();
  const title = t('issues.title');
  if (!issueCounts) return <UnloadedCard title={title} query={query} chartHeight={HEIGHT} />;

  const latestDay = issueCounts.findLast((day) => day.openedCount !== null);
  if (!latestDay || latestDay.openedCount + latestDay.fixedCount === 0) {
    return <EmptyCard title={title} icon="alert-circle" message={emptyMessage} />;
  }

  const buildSeries = (key, color, strokeWidth) => ({
    name: t(`issues.${key}`),
    values: issueCounts.map((day) => day[`${key}Count`]),
    formatValue: (total) => t(`issues.${key}Value`, { total }),
    color,
    strokeWidth,
  });
  // The widths differ so that both lines show where their totals are equal.
  const opened = buildSeries('opened', colors.chart.opened, 3.5);
  const fixed = buildSeries('fixed', colors.chart.done, 2);
  return (
    <AnalyticsCard title={title} accessory={<ChartLegend entries={[opened, fixed]} />}>
      <LineChart
        dates={issueCounts.map((day) => day.date)}
        series={[opened, fixed]}
        today={today}
        unit={t('unit.issues')}
        summary={t('issues.summary', latestDay)}
        height={HEIGHT}
      />
    </AnalyticsCard>
  );
}
