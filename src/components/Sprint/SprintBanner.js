import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCalendarDate, getDateInZone } from '../../domain/dates';
import { getSprintCountdown } from '../../domain/sprints';
import { useProject, useSprint, useToday } from '../../hooks/useProjectData';
import { useIsOnline } from '../../hooks/useSyncState';
import { createStyles, radius, sizes, spacing, typography, useTheme } from '../../theme';
import { BannerText } from '../Timebox/BannerText';
import { Button, Gradient, Icon, Touchable, useOverlay } from '../ui';
import { MiniBurndown } from './MiniBurndown';
import { StartSprintSheet } from './StartSprintSheet';
import { useSprintProgress } from './useSprintProgress';

const CHART_WIDTH_RATIO = 0.28;
const CHART_HEIGHT = 56;
const COLLAPSED_CHART = { width: 64, height: 32 };

function useCountdownText(sprint) {
  const { t } = useTranslation('sprint');
  const { timeZone } = useProject();
  const today = useToday();
  if (sprint.state === 'closed') {
    const date = formatCalendarDate(getDateInZone(timeZone, sprint.closedAt));
    return t('countdown.closedOn', { date });
  }
  const { kind, dayCount } = getSprintCountdown(sprint, today);
  return t(`countdown.${kind}`, { count: dayCount });
}

function PointsFigure({ progress, variant }) {
  const { t } = useTranslation('sprint');
  const styles = useStyles();
  // The unit shares the figure's line height, so that it cannot shorten the line.
  const unitStyle = { lineHeight: typography[variant].lineHeight, letterSpacing: 0 };
  return (
    <BannerText variant={variant} weight="extrabold" style={styles.figure}>
      {t('pointsRatio', { done: progress.donePoints, total: progress.totalPoints })}{' '}
      <BannerText variant="control" weight="semibold" style={unitStyle}>
        {t('pointsUnit')}
      </BannerText>
    </BannerText>
  );
}

const BannerContent = memo(function BannerContent({
  sprint,
  isCollapsed,
  donePoints,
  totalPoints,
  unestimatedCount,
}) {
  const { t } = useTranslation('sprint');
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const progress = { donePoints, totalPoints };
  const isPlanned = sprint.state === 'planned';
  const countdown = useCountdownText(sprint);
  const details = [
    countdown,
    unestimatedCount > 0 && t('unestimated', { count: unestimatedCount }),
    sprint.goal,
  ].filter(Boolean);
  const summary = [t('pointsDone', { done: donePoints, count: totalPoints }), ...details];
  const chartSize = isCollapsed
    ? COLLAPSED_CHART
    : { width: Math.min(width, sizes.tabletBreakpoint) * CHART_WIDTH_RATIO, height: CHART_HEIGHT };

  return (
    <View style={[styles.banner, isCollapsed && styles.collapsedBanner]}>
      {/* The background is the link, so that the summary, chart and Start stay separate controls. */}
      <Touchable
        label={t('analytics:openSprint')}
        hitSlop={spacing.xs}
        onPress={() => navigation.navigate('SprintAnalytics', { sprintId: sprint.id })}
        style={StyleSheet.absoluteFill}>
        <Gradient
          name="banner"
          style={[styles.background, isCollapsed && styles.collapsedBackground]}
        />
      </Touchable>
      <View
        accessible
        role="summary"
        aria-label={summary.join(', ')}
        style={[styles.texts, isCollapsed && styles.collapsedTexts]}>
        <PointsFigure progress={progress} variant={isCollapsed ? 'section' : 'figure'} />
        <BannerText weight="bold" numberOfLines={isCollapsed ? 1 : 2} style={styles.details}>
          {isCollapsed ? countdown : details.join(' · ')}
        </BannerText>
        {isPlanned && !isOnline && !isCollapsed && <BannerText>{t('start.offline')}</BannerText>}
      </View>
      {!isPlanned && (
        <View style={styles.chart}>
          <MiniBurndown sprint={sprint} progress={progress} {...chartSize} />
          <Icon name="chevron-right" size={16} color="onBanner" />
        </View>
      )}
      {isPlanned && !isCollapsed && (
        <Button
          isCompact
          variant={isDark ? 'primary' : 'secondary'}
          icon="play"
          label={t('start.short')}
          isDisabled={!isOnline}
          onPress={() => openSheet(<StartSprintSheet sprintId={sprint.id} />)}
          style={styles.startButton}
        />
      )}
    </View>
  );
});

/** Passes the figures as numbers, so that a move that changes none of them skips the banner. */
function BannerWithProgress({ sprint, isCollapsed }) {
  return <BannerContent sprint={sprint} isCollapsed={isCollapsed} {...useSprintProgress(sprint)} />;
}

/**
 * The board's header strip: points done, days left, the goal, and the burndown or Start.
 * It opens Sprint Analytics.
 * @param {{sprintId: string, isCollapsed?: boolean}} props `isCollapsed` draws it as one line.
 */
export function SprintBanner({ sprintId, isCollapsed = false }) {
  const sprint = useSprint(sprintId);
  return sprint ? <BannerWithProgress sprint={sprint} isCollapsed={isCollapsed} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  background: { flex: 1, borderRadius: radius.banner },
  collapsedBackground: { borderRadius: radius.control },
  chart: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  collapsedBanner: { minHeight: sizes.pill, paddingVertical: 2 },
  texts: { flex: 1, paddingBottom: spacing.xs, pointerEvents: 'none' },
  collapsedTexts: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingBottom: 0,
  },
  figure: { flexShrink: 0 },
  details: { flexShrink: 1 },
  startButton: { marginRight: 6, backgroundColor: colors.card },
}));
