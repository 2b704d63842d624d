import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { formatCalendarDate } from '../../domain/dates';
import { useMyWork } from '../../hooks/useMyWork';
import { useOpenBoard } from '../../hooks/useOpenBoard';
import { useSyncClient } from '../../hooks/useSyncClient';
import { createStyles, radius, spacing } from '../../theme';
import { STATUS_APPEARANCE } from '../Item/itemAppearance';
import { ItemSummaryCard } from '../Item/ItemSummaryCard';
import {
  Columns,
  EmptyState,
  Icon,
  Text,
  useIsTablet,
  usePageStyle,
  useRefreshControl,
} from '../ui';

const WorkCard = memo(ItemSummaryCard);

/** SectionList has no `numColumns`, so each of its rows holds up to `columnCount` items. */
function splitIntoRows(items, columnCount) {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, index) =>
    items.slice(index * columnCount, (index + 1) * columnCount)
  );
}

function renderRow({ item: row }) {
  return (
    <Columns>
      {row.map((item) => (
        <WorkCard key={item.id} item={item} />
      ))}
    </Columns>
  );
}

function SectionHeader({ column, title, count }) {
  const styles = useStyles();
  return (
    <View accessible role="heading" aria-label={`${title}, ${count}`} style={styles.header}>
      <Icon name={STATUS_APPEARANCE[column].icon} tone={STATUS_APPEARANCE[column].tone} size={16} />
      <Text variant="section" style={styles.title}>
        {title}
      </Text>
      <Text variant="section" color="secondaryText">
        {count}
      </Text>
    </View>
  );
}

/** The signed-in user's items, grouped for stand-up. */
export function MyWorkList() {
  const { t } = useTranslation('myWork');
  const styles = useStyles();
  const pageStyle = usePageStyle();
  const columnCount = useIsTablet() ? 2 : 1;
  const openBoard = useOpenBoard();
  const refreshControl = useRefreshControl(useSyncClient().refresh);
  const { groups, sinceDate } = useMyWork();
  const day = formatCalendarDate(sinceDate, 'EEEE');
  const sections = Object.entries(groups).map(([key, items]) => ({
    key,
    count: items.length,
    data: splitIntoRows(items, columnCount),
  }));
  const hasWork = sections.some(({ data }) => data.length > 0);
  return (
    <SectionList
      sections={hasWork ? sections : []}
      keyExtractor={([firstItem]) => firstItem.id}
      renderItem={renderRow}
      renderSectionHeader={({ section: { key, count } }) => (
        <SectionHeader column={key} title={t(`groups.${key}`, { day })} count={count} />
      )}
      renderSectionFooter={({ section: { key, data } }) =>
        data.length === 0 && (
          <Text color="secondaryText" style={styles.emptyGroup}>
            {t(`emptyGroups.${key}`)}
          </Text>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="user-check"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => openBoard('ScrumBoard') }}
        />
      }
      stickySectionHeadersEnabled
      windowSize={5}
      refreshControl={refreshControl}
      contentContainerStyle={pageStyle}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
  title: { flexShrink: 1 },
  emptyGroup: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
