import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { createStyles, radius, spacing, useTheme } from '../../theme';
import { STATUS_APPEARANCE } from '../Item/itemAppearance';
import { Badge } from '../ui';
import { AnalyticsCard, CardNote } from './AnalyticsCard';
import { UnloadedCard } from './CardPlaceholder';

const BAR_HEIGHT = 14;
const STATUS_BY_FIELD = { todo: 'todo', inProgress: 'in_progress', done: 'done' };

/** @param {{pointsByStatus?: object, unestimatedCount: number, query: object}} props */
export function PointsByStatusCard({ pointsByStatus, unestimatedCount, query }) {
  const { t } = useTranslation('analytics');
  const { colors } = useTheme();
  const styles = useStyles();
  const title = t('status.title');
  if (!pointsByStatus) return <UnloadedCard title={title} query={query} lineCount={2} />;

  const sumPoints = (segments) => segments.reduce((sum, segment) => sum + segment.points, 0);
  const segments = Object.entries(STATUS_BY_FIELD).map(([field, status]) => ({
    status,
    points: pointsByStatus[field],
    color: colors.chart[field],
    label: t('status.segment', {
      status: t(`common:status.${status}`),
      points: pointsByStatus[field],
    }),
  }));
  const totalPoints = sumPoints(segments);
  const toPercent = (points) => `${(100 * points) / totalPoints}%`;
  const filledSegments = segments.filter((segment) => segment.points > 0);
  const summary = t('status.summary', { segments: segments.map(({ label }) => label).join(', ') });

  return (
    <AnalyticsCard
      title={title}
      accessory={<CardNote>{t('status.total', { points: totalPoints })}</CardNote>}>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <View style={styles.track}>
          <Svg width="100%" height={BAR_HEIGHT}>
            {filledSegments.map(({ status, points, color }, index) => (
              <Rect
                key={status}
                x={toPercent(sumPoints(filledSegments.slice(0, index)))}
                y={-BAR_HEIGHT}
                width={toPercent(points)}
                height={3 * BAR_HEIGHT}
                fill={color}
                stroke={colors.card}
                strokeWidth={2}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.badges}>
          {segments.map(({ status, label }) => (
            <Badge key={status} label={label} tone={STATUS_APPEARANCE[status].tone} />
          ))}
        </View>
      </View>
      {unestimatedCount > 0 && <CardNote>{t('unestimated', { count: unestimatedCount })}</CardNote>}
    </AnalyticsCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.sm, paddingTop: 2 },
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.fill },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
