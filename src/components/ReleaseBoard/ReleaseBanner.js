import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useForecastLabel } from '../../hooks/useForecast';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { useCollapseOnScroll } from '../Board/useCollapseOnScroll';
import { useReleaseSummary } from '../Release/useReleaseItems';
import { BannerText, MAX_BANNER_FONT_SCALE } from '../Timebox/BannerText';
import { useOpenForm } from '../Timebox/useOpenForm';
import { Gradient, Icon, Pill, ProgressBar, Touchable, useIsNarrowerThan } from '../ui';

// Below this width the issue count would push the forecast to a line of its own.
const ISSUE_COUNT_MIN_WIDTH = 360;

function ProgressFigure({ summary, variant }) {
  const { t } = useTranslation('release');
  const styles = useStyles();
  const percent = t('percent', summary);
  const counts = t('board:doneOfTotal', { done: summary.doneCount, total: summary.totalCount });
  return (
    <View accessible role="summary" aria-label={`${percent}, ${counts}`} style={styles.figure}>
      <BannerText variant={variant} weight="extrabold">
        {percent}
      </BannerText>
      <BannerText>{counts}</BannerText>
    </View>
  );
}

function BannerProgressBar({ summary }) {
  const { t } = useTranslation('release');
  const { colors } = useTheme();
  return (
    <ProgressBar
      ratio={summary.percent / 100}
      label={t('banner.progress')}
      barColor={colors.onBanner}
      trackColor={colors.bannerFill}
    />
  );
}

function AnalyticsLink({ releaseId, summary }) {
  const { t } = useTranslation('release');
  const styles = useStyles();
  const navigation = useNavigation();
  const forecast = useForecastLabel(releaseId);
  const isNarrow = useIsNarrowerThan(ISSUE_COUNT_MIN_WIDTH);
  const figures = [
    t('banner.points', { done: summary.donePoints, total: summary.totalPoints }),
    summary.openIssueCount > 0 && t('banner.openIssues', { count: summary.openIssueCount }),
  ].filter(Boolean);
  return (
    <Touchable
      label={t('banner.openAnalytics', {
        figures: [...figures, forecast].filter(Boolean).join(', '),
      })}
      hitSlop={{ top: spacing.sm }}
      onPress={() => navigation.navigate('ReleaseAnalytics', { releaseId })}
      style={styles.footer}>
      <BannerText>{isNarrow ? figures[0] : figures.join(' · ')}</BannerText>
      <View style={styles.forecast}>
        <BannerText style={styles.forecastText}>{forecast ?? t('banner.analytics')}</BannerText>
        <Icon name="chevron-right" size={14} color="onBanner" />
      </View>
    </Touchable>
  );
}

/**
 * The board's header: progress, figures and "New release". It is one line while a column is
 * scrolled or `isCollapsed` is set.
 * @param {{releaseId: string, scrollOffset: object, isCollapsed: boolean}} props
 */
export function ReleaseBanner({ releaseId, scrollOffset, isCollapsed }) {
  const { t } = useTranslation('release');
  const styles = useStyles();
  const summary = useReleaseSummary(releaseId);
  const openForm = useOpenForm('ReleaseForm');
  const isScrolled = useCollapseOnScroll(scrollOffset);

  if (isCollapsed || isScrolled) {
    return (
      <Gradient name="banner" style={[styles.banner, styles.collapsedBanner]}>
        <ProgressFigure summary={summary} variant="section" />
        <View style={styles.collapsedBar}>
          <BannerProgressBar summary={summary} />
        </View>
      </Gradient>
    );
  }
  return (
    <Gradient name="banner" style={styles.banner}>
      <View style={styles.header}>
        <ProgressFigure summary={summary} variant="figure" />
        <Pill
          icon="plus"
          label={t('newRelease')}
          maxFontScale={MAX_BANNER_FONT_SCALE}
          onPress={() => openForm()}
          style={styles.newRelease}
        />
      </View>
      <BannerProgressBar summary={summary} />
      <AnalyticsLink releaseId={releaseId} summary={summary} />
    </Gradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.banner,
  },
  collapsedBanner: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.control,
  },
  collapsedBar: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  figure: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  newRelease: {
    maxWidth: '60%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 0,
    borderRadius: radius.smallCard,
    backgroundColor: colors.bannerFill,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  forecast: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  forecastText: { flexShrink: 1 },
}));
