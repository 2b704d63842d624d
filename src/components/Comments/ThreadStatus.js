import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useSyncState';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { ActivitySkeleton } from '../Activity/ActivitySkeleton';
import { Button, Icon, InlineError, Text } from '../ui';

const MAX_SKELETON_ROW_COUNT = 3;

/** @param {{icon: string, title?: string, message: string}} props */
function ThreadNote({ icon, title, message }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.note}>
      <View style={styles.circle}>
        <Icon name={icon} color="accent" />
      </View>
      <View style={styles.texts}>
        {title && <Text variant="cardTitle">{title}</Text>}
        <Text variant="control" weight="medium" color="secondaryText">
          {message}
        </Text>
      </View>
    </View>
  );
}

/**
 * Stands above the comments for those that are not shown: loading, failed, earlier or none.
 * @param {{query: object, storedCount: number, visibleCount: number}} props `storedCount` is the
 *   item's `commentCount`, which is known offline too.
 */
export function ThreadStatus({ query, storedCount, visibleCount }) {
  const { t } = useTranslation('comments');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isUnloaded = storedCount > 0 && (!query.data || (visibleCount === 0 && query.isError));

  if (isUnloaded && !isOnline) return <ThreadNote icon="cloud-off" message={t('offline')} />;
  if (isUnloaded && (query.isFetching || !query.isError)) {
    return <ActivitySkeleton rowCount={Math.min(storedCount, MAX_SKELETON_ROW_COUNT)} />;
  }
  if (isUnloaded || query.hasNextPage) {
    const hasFailed = isUnloaded || query.isFetchNextPageError;
    return (
      <>
        <InlineError message={hasFailed ? getErrorMessage(query.error) : null} />
        <Button
          isCompact
          variant="secondary"
          label={t(isUnloaded ? 'common:retry' : 'showEarlier')}
          isLoading={query.isFetchingNextPage}
          onPress={() => (isUnloaded ? query.refetch() : query.fetchNextPage())}
        />
      </>
    );
  }
  if (visibleCount > 0) return null;
  return <ThreadNote icon="message-circle" title={t('empty.title')} message={t('empty.message')} />;
}

const useStyles = createStyles(({ colors }) => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1 },
}));
