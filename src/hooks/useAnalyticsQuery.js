import { useQuery } from '@tanstack/react-query';

import { useApi } from './useApi';

/**
 * Returns the query for the server's analytics of a sprint or release.
 * @param {'sprint'|'release'} kind
 * @param {{id: string, projectId: string, state: string}} record
 */
export function useAnalyticsQuery(kind, { id, projectId, state }) {
  const { analytics } = useApi();
  return useQuery({
    // With `state`, figures that were loaded before a close are never taken for the result.
    queryKey: ['analytics', projectId, kind, id, state],
    queryFn: () => (kind === 'sprint' ? analytics.fetchSprint(id) : analytics.fetchRelease(id)),
  });
}
