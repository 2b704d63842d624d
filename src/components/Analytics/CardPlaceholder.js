import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useSyncState';
import { createStyles, radius, spacing } from '../../theme';
import { Button, Icon, Skeleton, Text } from '../ui';
import { AnalyticsCard } from './AnalyticsCard';

const BAR_HEIGHT_RATIOS = [0.9, 0.8, 0.72, 0.55, 0.46, 0.3, 0.18];
const LINE_WIDTHS = ['100%', '72%', '86%', '64%'];
const LINE_HEIGHT = 14;

/**
 * A card that says why it has no figures.
 * @param {{title: string, icon: string, message: string, children?: import('react').ReactNode}} props
 */
export function EmptyCard({ title, icon, message, children }) {
  const styles = useStyles();
  return (
    <AnalyticsCard title={title}>
      <View style={styles.panel}>
        <Icon name={icon} size={22} color="accent" />
        <Text variant="control" weight="medium" color="secondaryText" style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
    </AnalyticsCard>
  );
}

function ChartSkeleton({ height }) {
  const styles = useStyles();
  return (
    <View style={[styles.bars, { height }]}>
      {BAR_HEIGHT_RATIOS.map((ratio) => (
        <Skeleton key={ratio} width="11%" height={ratio * height} />
      ))}
    </View>
  );
}

function LinesSkeleton({ lineCount }) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {LINE_WIDTHS.slice(0, lineCount).map((width) => (
        <Skeleton key={width} width={width} height={LINE_HEIGHT} />
      ))}
    </View>
  );
}

/**
 * Stands in for figures that only the server has, while `query` has none.
 * @param {object} props
 * @param {string} props.title
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {number} [props.chartHeight] Makes the skeleton a chart.
 * @param {number} [props.lineCount] The lines of the skeleton otherwise, at most 4.
 */
export function UnloadedCard({ title, query, chartHeight, lineCount }) {
  const { t } = useTranslation('analytics');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) return <EmptyCard title={title} icon="cloud-off" message={t('notLoaded')} />;
  if (query.isError) {
    return (
      <EmptyCard title={title} icon="alert-triangle" message={getErrorMessage(query.error)}>
        <Button
          isCompact
          variant="secondary"
          icon="refresh-cw"
          label={t('common:retry')}
          onPress={() => query.refetch()}
        />
      </EmptyCard>
    );
  }
  return (
    <AnalyticsCard title={title}>
      <View accessible role="progressbar" aria-label={t('common:loading')}>
        {chartHeight ? (
          <ChartSkeleton height={chartHeight} />
        ) : (
          <LinesSkeleton lineCount={lineCount} />
        )}
      </View>
    </AnalyticsCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.smallCard,
    backgroundColor: colors.surface,
  },
  message: { textAlign: 'center' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  lines: { gap: spacing.lg, paddingVertical: spacing.sm },
}));
