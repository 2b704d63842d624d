import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getCommentsQueryKey } from '../sync/commentMutationKinds';
import { applyPendingMutations } from '../sync/mutationKinds';
import { useApi } from './useApi';
import { usePendingMutations } from './usePendingMutations';

export const COMMENT_PAGE_SIZE = 30;

/**
 * Pages through an item's comments. The sync client invalidates the query when one changes.
 * @returns {{comments: object[], query: import('@tanstack/react-query').UseInfiniteQueryResult}}
 *   `comments` is oldest first, with pending mutations applied.
 */
export function useComments({ id: itemId, projectId, number }) {
  const api = useApi();
  const mutations = usePendingMutations('comments');
  const query = useInfiniteQuery({
    queryKey: getCommentsQueryKey(projectId, itemId),
    queryFn: ({ pageParam }) =>
      api.comments.list(itemId, { cursor: pageParam ?? undefined, limit: COMMENT_PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // An item without a number is not on the server yet.
    enabled: number !== null,
  });

  const pages = query.data?.pages;
  const comments = useMemo(() => {
    const loaded = (pages ?? []).flatMap((page) => page.data).reverse();
    const confirmed = new Map(loaded.map((comment) => [comment.id, comment]));
    const { overrides } = applyPendingMutations('comments', confirmed, mutations);
    const merged = new Map([...confirmed, ...overrides]);
    return Array.from(merged.values()).filter((comment) => comment?.itemId === itemId);
  }, [pages, mutations, itemId]);

  return { comments, query };
}
