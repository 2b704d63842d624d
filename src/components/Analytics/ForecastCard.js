import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDaysBetween } from '../../domain/dates';
import { compareForecast, MIN_FORECAST_SPRINT_COUNT } from '../../domain/forecast';
import { getVelocitySprints } from '../../domain/progress';
import { useForecast, useForecastLabel } from '../../hooks/useForecast';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useSprints } from '../../hooks/useProjectData';
import { createStyles, radius, spacing } from '../../theme';
import { Badge, Text, useIsNarrowerThan } from '../ui';
import { AnalyticsCard, CardNote } from './AnalyticsCard';
import { EmptyCard } from './CardPlaceholder';
import { ForecastTimeline } from './ForecastTimeline';

const VERDICT_APPEARANCE = {
  onTrack: { tone: 'green', icon: 'check-circle' },
  atRisk: { tone: 'amber', icon: 'alert-triangle' },
  late: { tone: 'red', icon: 'alert-circle' },
};

// Below this width, three dates no longer fit side by side.
const PACE_ROW_MIN_WIDTH = 280;

function describeMargin(likelyDate, dueDate, t) {
  if (dueDate === null) return t('forecast.margin.none');
  const dayCount = getDaysBetween(likelyDate, dueDate);
  if (dayCount === 0) return t('forecast.margin.same');
  return t(`forecast.margin.${dayCount > 0 ? 'before' : 'after'}`, { count: Math.abs(dayCount) });
}

function PaceDates({ forecast }) {
  const { t } = useTranslation('analytics');
  const styles = useStyles();
  const formatDate = useFormatDate();
  const isStacked = useIsNarrowerThan(PACE_ROW_MIN_WIDTH);
  return (
    <View style={[styles.paces, !isStacked && styles.row]}>
      {['earliestDate', 'likelyDate', 'latestDate'].map((field) => (
        <View key={field} accessible style={[styles.pace, isStacked ? styles.row : styles.cell]}>
          <CardNote>{t(`forecast.${field}`)}</CardNote>
          <Text variant="control">
            {forecast[field] ? formatDate(forecast[field]) : t('forecast.noDate')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** @param {{release: object, summary: object}} props `summary` is from `summarizeRelease`. */
export function ForecastCard({ release, summary }) {
  const { t } = useTranslation('analytics');
  const forecast = useForecast(release.id);
  const headline = useForecastLabel(release.id);
  const sprintCount = getVelocitySprints(useSprints()).length;
  const title = t('forecast.title');
  if (forecast.status !== 'available') {
    return (
      <EmptyCard
        title={title}
        icon="calendar"
        message={t(`forecast.unavailable.${forecast.status}`, {
          sprintCount,
          minCount: MIN_FORECAST_SPRINT_COUNT,
        })}
      />
    );
  }

  const { dueDate } = release;
  const verdict = dueDate && compareForecast(forecast, dueDate);
  const margin = describeMargin(forecast.likelyDate, dueDate, t);
  const basis = [
    t('forecast.basis', { count: summary.totalPoints - summary.donePoints, sprintCount }),
    summary.unestimatedCount > 0 && t('unestimated', { count: summary.unestimatedCount }),
  ];
  return (
    <AnalyticsCard
      title={title}
      accessory={
        verdict && <Badge label={t(`forecast.${verdict}`)} {...VERDICT_APPEARANCE[verdict]} />
      }>
      <View>
        <Text variant="title">{headline}</Text>
        <CardNote>{margin}</CardNote>
      </View>
      <ForecastTimeline
        forecast={forecast}
        dueDate={dueDate}
        summary={t('forecast.summary', { headline, margin })}
      />
      <PaceDates forecast={forecast} />
      <CardNote>{basis.filter(Boolean).join(' ')}</CardNote>
    </AnalyticsCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: { flex: 1 },
  paces: { marginTop: 'auto', gap: spacing.sm },
  pace: {
    padding: spacing.sm,
    borderRadius: radius.smallCard,
    backgroundColor: colors.surface,
  },
}));
