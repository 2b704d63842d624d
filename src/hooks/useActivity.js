import { useInfiniteQuery } from '@tanstack/react-query';

import { buildActivityRows } from '../domain/activity';
import { useApi } from './useApi';

const PAGE_SIZE = 30;

const selectRows = ({ pages }) => buildActivityRows(pages.flatMap((page) => page.data));

/**
 * Pages through a project's activity. `data` holds the rows of `buildActivityRows`.
 * The sync client invalidates the query when activity is added.
 * @param {string} projectId
 * @param {{board?: string, sprintId?: string, releaseId?: string, itemId?: string}} [filter]
 */
export function useActivity(projectId, filter = {}) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['activity', projectId, filter],
    queryFn: ({ pageParam }) =>
      api.activity.list(projectId, { ...filter, cursor: pageParam ?? undefined, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectRows,
  });
}
