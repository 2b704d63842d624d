import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActivity } from '../../hooks/useActivity';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { Button, EmptyState, ErrorState, InlineError, useRefreshControl } from '../ui';
import { ActivityRow } from './ActivityRow';
import { ActivitySkeleton } from './ActivitySkeleton';
import { DayHeading } from './DayHeading';

/**
 * The open project's activity, newest first and grouped by day. It fills its parent.
 * @param {{filter?: object, onOpenItem: (itemId: string) => void}} props See `useActivity`.
 */
export function ActivityFeed({ filter, onOpenItem }) {
  const { t } = useTranslation('activity');
  const getErrorMessage = useErrorMessage();
  const insets = useSafeAreaInsets();
  const project = useProject();
  const now = useNow();
  const query = useActivity(project.id, filter);
  const refreshControl = useRefreshControl(query.refetch);

  function renderRow({ item: { day, activity } }) {
    if (day) return <DayHeading day={day} now={now} />;
    return (
      <ActivityRow activity={activity} projectKey={project.key} now={now} onOpenItem={onOpenItem} />
    );
  }

  function renderEmpty() {
    if (query.isPending) return <ActivitySkeleton rowCount={6} />;
    if (!query.data) {
      return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
    }
    return <EmptyState icon="activity" title={t('empty.title')} message={t('empty.message')} />;
  }

  function renderFooter() {
    if (!query.hasNextPage) return null;
    if (!query.isError || query.isFetching) return <ActivitySkeleton rowCount={1} />;
    return (
      <>
        <InlineError message={getErrorMessage(query.error)} />
        <Button variant="link" label={t('common:retry')} onPress={() => query.fetchNextPage()} />
      </>
    );
  }

  return (
    <FlatList
      aria-label={t('title')}
      data={query.data}
      renderItem={renderRow}
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
      refreshControl={refreshControl}
      initialNumToRender={14}
      windowSize={7}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.screen } });
