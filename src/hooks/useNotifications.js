import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { selectConnectionStatus } from '../store/selectors';
import { applyReadMutation, NOTIFICATIONS_QUERY_KEY } from '../sync/notificationMutationKinds';
import { useApi } from './useApi';
import { usePendingMutations } from './usePendingMutations';
import { useSyncClient } from './useSyncClient';

const PAGE_SIZE = 30;
// The bell mounts with every board. Socket events invalidate the list sooner than this.
const STALE_TIME_MS = 30000;

/** Pages through the user's notifications, newest first, with pending reads applied. */
export function useNotifications() {
  const api = useApi();
  const sync = useSyncClient();
  const mutations = usePendingMutations('notifications');
  const query = useInfiniteQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      api.notifications.list({ cursor: pageParam ?? undefined, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: STALE_TIME_MS,
  });

  const loadedPages = query.data?.pages;
  const { notifications, unreadCount } = useMemo(() => {
    const pages = mutations.reduce(applyReadMutation, loadedPages ?? []);
    return {
      notifications: pages.flatMap((page) => page.data),
      unreadCount: pages[0]?.unreadCount ?? 0,
    };
  }, [loadedPages, mutations]);

  const enqueueRead = (kind, targetId) =>
    sync.enqueue({ kind, targetId, projectId: null, fields: {} });

  function markRead({ id, read }) {
    if (!read) enqueueRead('readNotification', id);
  }

  function markAllRead() {
    // Sent after an outage, "read all" would also cover notifications that the user never saw.
    if (selectConnectionStatus(sync.store.getState()) !== 'online') notifications.forEach(markRead);
    else enqueueRead('readAllNotifications', sync.userId);
  }

  return { notifications, unreadCount, query, markRead, markAllRead };
}
