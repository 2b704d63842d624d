import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Columns, Icon, Text, Touchable, useOverlay } from '../ui';
import { AnalyticsCard, CardNote } from './AnalyticsCard';
import { EmptyCard, UnloadedCard } from './CardPlaceholder';
import { formatChange } from './formatChange';
import { ReportStoriesSheet } from './ReportStoriesSheet';

const CHEVRON_SIZE = 16;

function FigureRow({ name, figure, value = String(figure.points) }) {
  const { t } = useTranslation('analytics');
  const styles = useStyles();
  const { openSheet } = useOverlay();
  const title = t(`report.${name}`);
  const storyCount = t('common:stories', { count: figure.stories.length });
  const label = t('report.rowLabel', { title, value, storyCount });
  const hasStories = figure.stories.length > 0;
  const content = (
    <>
      <View style={styles.names}>
        <Text weight="semibold">{title}</Text>
        {hasStories && <CardNote>{storyCount}</CardNote>}
      </View>
      <Text variant="cardTitle" color={hasStories ? 'text' : 'secondaryText'}>
        {value}
      </Text>
      <View style={styles.chevron}>
        {hasStories && <Icon name="chevron-right" size={CHEVRON_SIZE} color="secondaryText" />}
      </View>
    </>
  );
  if (!hasStories) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }

  const sheet = (
    <ReportStoriesSheet
      title={title}
      subtitle={t(`report.definitions.${name}`)}
      stories={figure.stories}
      isReestimated={name === 'reestimated'}
    />
  );
  return (
    <Touchable label={label} onPress={() => openSheet(sheet)} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** @param {{sprint: object, report?: object, query: object}} props */
export function SprintReportCard({ sprint, report, query }) {
  const { t } = useTranslation('analytics');
  const styles = useStyles();
  const title = t('report.title');
  if (sprint.state === 'planned') {
    return <EmptyCard title={title} icon="clipboard" message={t('report.notStarted')} />;
  }
  if (!report) return <UnloadedCard title={title} query={query} lineCount={4} />;

  const { committed, added, removed, reestimated, done, carriedOver } = report;
  const isClosed = sprint.state === 'closed';
  return (
    <AnalyticsCard title={title} accessory={<CardNote>{t('unit.points')}</CardNote>}>
      <Columns rowGap={0} columnGap={2 * spacing.xl}>
        <>
          <FigureRow name="committed" figure={committed} />
          <FigureRow name="added" figure={added} value={formatChange(added.points)} />
          <FigureRow name="removed" figure={removed} value={formatChange(-removed.points)} />
          <FigureRow
            name="reestimated"
            figure={reestimated}
            value={formatChange(reestimated.points)}
          />
        </>
        <>
          <View accessible style={[styles.row, styles.totalRow]}>
            <Text weight="bold" style={styles.names}>
              {t(isClosed ? 'report.finalScope' : 'report.currentScope')}
            </Text>
            <Text variant="cardTitle">{done.points + carriedOver.points}</Text>
            <View style={styles.chevron} />
          </View>
          <FigureRow name="done" figure={done} />
          <FigureRow name={isClosed ? 'carriedOver' : 'unfinished'} figure={carriedOver} />
        </>
      </Columns>
    </AnalyticsCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  totalRow: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.smallCard,
    backgroundColor: colors.surface,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  chevron: { width: CHEVRON_SIZE },
}));
