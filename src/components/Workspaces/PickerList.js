import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useSyncState';
import { sizes, spacing } from '../../theme';
import { Button, EmptyState, ErrorState, SkeletonList, Text } from '../ui';
import { useRefreshControl } from '../ui/useRefreshControl';

/**
 * The workspaces or projects of a query, with its loading, error and empty states.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult<Array<{id: string}>>} props.query
 * @param {(record: any) => import('react').ReactElement} props.renderRecord
 * @param {{icon: string, title: string, message: string}} props.emptyState
 * @param {string} props.createLabel
 * @param {() => void} props.onCreate
 */
export function PickerList({ query, renderRecord, emptyState, createLabel, onCreate }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(query.refetch);

  if (!query.data && query.isError) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  }
  if (!query.data) return <SkeletonList rowCount={3} style={styles.column} />;

  const action = { label: createLabel, icon: 'plus', isDisabled: !isOnline, onPress: onCreate };
  const offlineHint = !isOnline && (
    <Text variant="metadata" color="secondaryText" style={styles.hint}>
      {t('needsConnection')}
    </Text>
  );

  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => renderRecord(item)}
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.column,
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
      ListEmptyComponent={
        <EmptyState {...emptyState} action={action}>
          {offlineHint}
        </EmptyState>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        query.data.length > 0 ? (
          <>
            <Button variant="secondary" {...action} />
            {offlineHint}
          </>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.sm, marginTop: spacing.sm },
  hint: { textAlign: 'center' },
});
