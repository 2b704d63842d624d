import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNow } from '../../hooks/useNow';
import { useConnection } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { Button, EmptyState, ErrorState, InlineError, useRefreshControl } from '../ui';
import { ActivitySkeleton } from './ActivitySkeleton';
import { DayHeading } from './DayHeading';

const TYPICAL_ROW_HEIGHT = 60;

/** Says why a feed has no rows. After a reconnect, its query refetches by itself. */
function FeedError({ query }) {
  const { t } = useTranslation('activity');
  const getErrorMessage = useErrorMessage();
  if (useConnection().status === 'offline') {
    return (
      <EmptyState icon="cloud-off" title={t('offline.title')} message={t('offline.message')} />
    );
  }
  return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
}

/**
 * A paged list under day headings, with its loading, error and empty states. It fills its parent.
 * @param {object} props
 * @param {string} props.label
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {ReturnType<typeof import('../../domain/activity').buildActivityRows>} [props.rows]
 * @param {(entry: object, now: number) => import('react').ReactNode} props.renderEntry
 * @param {object} props.emptyState Props of EmptyState.
 */
export function DayFeed({ label, query, rows, renderEntry, emptyState }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const now = useNow();
  const refreshControl = useRefreshControl(query.refetch);

  function renderRow({ item: { day, activity } }) {
    return day ? <DayHeading day={day} now={now} /> : renderEntry(activity, now);
  }

  function renderEmpty() {
    if (query.isPending) return <ActivitySkeleton rowCount={6} />;
    if (query.data) return <EmptyState {...emptyState} />;
    return <FeedError query={query} />;
  }

  function renderFooter() {
    if (!query.hasNextPage) return null;
    if (!query.isError || query.isFetching) return <ActivitySkeleton rowCount={1} />;
    return (
      <>
        <InlineError message={getErrorMessage(query.error)} />
        <Button variant="link" label={t('retry')} onPress={() => query.fetchNextPage()} />
      </>
    );
  }

  return (
    <FlatList
      aria-label={label}
      data={rows}
      renderItem={renderRow}
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
      refreshControl={refreshControl}
      initialNumToRender={Math.ceil(height / TYPICAL_ROW_HEIGHT)}
      windowSize={7}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
