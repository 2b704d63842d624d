import { useTranslation } from 'react-i18next';

import { getRecordedDays } from '../../domain/burndown';
import { useToday } from '../../hooks/useProjectData';
import { useTheme } from '../../theme';
import { ChartLegend } from '../Chart/ChartLegend';
import { LineChart } from '../Chart/LineChart';
import { useIsTablet } from '../ui';
import { AnalyticsCard, CardNote } from './AnalyticsCard';
import { EmptyCard, UnloadedCard } from './CardPlaceholder';
import { describeBurndown } from './describeBurndown';

const HEIGHTS = { phone: 176, tablet: 360 };

/** @param {{burndown: import('../../domain/burndown').BurndownDay[], query: object}} props */
export function BurndownCard({ burndown, query }) {
  const { t } = useTranslation('analytics');
  const { colors } = useTheme();
  const today = useToday();
  const height = useIsTablet() ? HEIGHTS.tablet : HEIGHTS.phone;
  const title = t('burndown.title');
  if (!query.data) return <UnloadedCard title={title} query={query} chartHeight={height} />;
  if (burndown.every((day) => !day.totalPoints && !day.idealPoints)) {
    return <EmptyCard title={title} icon="trending-down" message={t('burndown.empty')} />;
  }

  const buildSeries = (key, field, appearance) => ({
    name: t(`burndown.${key}`),
    values: burndown.map((day) => day[field]),
    formatValue: (value) => t(`burndown.${key}Value`, { points: Math.round(value) }),
    ...appearance,
  });
  const hasIdealLine = burndown[0].idealPoints !== null;
  const ideal = hasIdealLine
    ? [
        buildSeries('ideal', 'idealPoints', {
          color: colors.chart.todo,
          strokeWidth: 1.5,
          dash: '3 5',
        }),
      ]
    : [];
  const scope = buildSeries('scope', 'totalPoints', {
    color: colors.chart.inProgress,
    strokeWidth: 1.5,
  });
  const remaining = buildSeries('remaining', 'remainingPoints', {
    color: colors.chart.points,
    strokeWidth: 2.5,
    isPrimary: true,
  });
  const recordedDays = getRecordedDays(burndown);
  const scopeSummary = t('burndown.scopeSummary', {
    from: recordedDays[0].totalPoints,
    to: recordedDays.at(-1).totalPoints,
  });

  return (
    <AnalyticsCard title={title} accessory={<ChartLegend entries={[remaining, ...ideal]} />}>
      <LineChart
        dates={burndown.map((day) => day.date)}
        series={[...ideal, scope, remaining]}
        today={today}
        unit={t('unit.points')}
        summary={`${describeBurndown(burndown, t)}. ${scopeSummary}`}
        height={height}
      />
      {!hasIdealLine && <CardNote>{t('burndown.noDueDate')}</CardNote>}
    </AnalyticsCard>
  );
}
