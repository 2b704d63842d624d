import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ErrorState, SkeletonList } from '../ui';

/**
 * The loading or error state of a list whose query has no data to show.
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function QueryPlaceholder({ query }) {
  const getErrorMessage = useErrorMessage();
  if (!query.isError) return <SkeletonList rowCount={3} />;
  return (
    <ErrorState
      isScrollable
      message={getErrorMessage(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}
