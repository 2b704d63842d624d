import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCalendarDate } from '../../domain/dates';
import { useMyWork } from '../../hooks/useMyWork';
import { useOpenBoard } from '../../hooks/useOpenBoard';
import { useSyncClient } from '../../hooks/useSyncClient';
import { createStyles, radius, spacing } from '../../theme';
import { STATUS_APPEARANCE } from '../Item/itemAppearance';
import { ItemSummaryCard } from '../Item/ItemSummaryCard';
import { EmptyState, Icon, Text, useRefreshControl } from '../ui';

const WorkCard = memo(ItemSummaryCard);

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
  const insets = useSafeAreaInsets();
  const openBoard = useOpenBoard();
  const refreshControl = useRefreshControl(useSyncClient().refresh);
  const { groups, sinceDate } = useMyWork();
  const day = formatCalendarDate(sinceDate, 'EEEE');
  const sections = Object.entries(groups).map(([key, data]) => ({ key, data }));
  const hasWork = sections.some(({ data }) => data.length > 0);
  return (
    <SectionList
      sections={hasWork ? sections : []}
      renderItem={({ item }) => <WorkCard item={item} />}
      renderSectionHeader={({ section: { key, data } }) => (
        <SectionHeader column={key} title={t(`groups.${key}`, { day })} count={data.length} />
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
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexGrow: 1, paddingHorizontal: spacing.screen },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  title: { flexShrink: 1 },
  emptyGroup: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
