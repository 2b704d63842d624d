import { useTranslation } from 'react-i18next';

import { getVelocitySprints } from '../../domain/progress';
import { useSprints } from '../../hooks/useProjectData';
import { useTheme } from '../../theme';
import { ChartLegend } from '../Chart/ChartLegend';
import { GroupedBarChart } from '../Chart/GroupedBarChart';
import { AnalyticsCard } from './AnalyticsCard';
import { EmptyCard } from './CardPlaceholder';

const HEIGHT = 144;

/** Shortens "Sprint 12" to "S12". Any other name is cut by the width of its bars. */
const abbreviateName = (name) => name.replace(/^(\S)\S* (\d{1,3})$/u, '$1$2');

export function VelocityCard() {
  const { t } = useTranslation('analytics');
  const { colors } = useTheme();
  const sprints = getVelocitySprints(useSprints());
  const title = t('velocity.title');
  if (sprints.length === 0) {
    return <EmptyCard title={title} icon="bar-chart-2" message={t('velocity.empty')} />;
  }

  const buildSeries = (key, appearance) => ({
    name: t(`report.${key}`),
    values: sprints.map((sprint) => sprint[`${key}Points`]),
    formatValue: (points) => t(`velocity.${key}Value`, { points }),
    ...appearance,
  });
  const series = [
    buildSeries('committed', { color: colors.chart.todo, fill: colors.fill }),
    buildSeries('done', { color: colors.chart.points, fill: colors.chart.points, isPrimary: true }),
  ];
  const results = sprints.map(({ name, donePoints, committedPoints }) =>
    t('velocity.result', { name, donePoints, committedPoints })
  );
  return (
    <AnalyticsCard title={title} accessory={<ChartLegend entries={series} />}>
      <GroupedBarChart
        groups={sprints.map(({ id, name }) => ({ id, name, label: abbreviateName(name) }))}
        series={series}
        unit={t('unit.points')}
        summary={t('velocity.summary', { results: results.join('. ') })}
        height={HEIGHT}
      />
    </AnalyticsCard>
  );
}
