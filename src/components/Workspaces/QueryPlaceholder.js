import { StyleSheet } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { sizes } from '../../theme';
import { ErrorState, SkeletonList } from '../ui';

/**
 * The loading or error state of a list whose query has no data to show.
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function QueryPlaceholder({ query }) {
  const getErrorMessage = useErrorMessage();
  if (!query.isError) return <SkeletonList rowCount={3} style={styles.column} />;
  return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
});
