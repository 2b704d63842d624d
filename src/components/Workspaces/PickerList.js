import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { OfflineHint } from '../Form/OfflineHint';
import { Button, CardList, EmptyState, useIsTablet, useRefreshControl } from '../ui';
import { QueryPlaceholder } from './QueryPlaceholder';
import { TileCard } from './TileCard';

/**
 * The workspaces or projects of a query, with its loading, error and empty states.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult<Array<{id: string}>>} props.query
 * @param {(record: any) => object} props.getCardProps Returns the props of a TileCard.
 * @param {{icon: string, title: string, message: string}} props.emptyState
 * @param {string} props.createLabel
 * @param {() => void} props.onCreate
 * @param {{label: string, onPress: () => void}} [props.link] Needs a connection, like `onCreate`.
 * @param {import('react').ReactElement | null} [props.header] Replaces the empty state.
 * @param {() => Promise<unknown>} [props.onRefresh] Defaults to refetching `query`.
 */
export function PickerList({
  query,
  getCardProps,
  emptyState,
  createLabel,
  onCreate,
  link,
  header,
  onRefresh = query.refetch,
}) {
  const isTablet = useIsTablet();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  if (!query.data) return <QueryPlaceholder query={query} />;

  const isEmpty = query.data.length === 0 && !header;
  const action = { label: createLabel, icon: 'plus', isDisabled: !isOnline, onPress: onCreate };
  const linkAndHint = (
    <>
      {link && <Button variant="link" isDisabled={!isOnline} {...link} />}
      <OfflineHint />
    </>
  );

  return (
    <CardList
      data={query.data}
      renderItem={({ item }) => <TileCard isLarge={isTablet} {...getCardProps(item)} />}
      refreshControl={refreshControl}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isEmpty ? (
          <EmptyState {...emptyState} action={action}>
            {linkAndHint}
          </EmptyState>
        ) : null
      }
      ListFooterComponentStyle={[styles.footer, isTablet && styles.tabletFooter]}
      ListFooterComponent={
        isEmpty ? null : (
          <>
            <Button variant="secondary" {...action} />
            {linkAndHint}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  footer: { gap: spacing.sm, marginTop: spacing.sm },
  tabletFooter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xxl },
});
