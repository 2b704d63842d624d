export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

/** Returns the pages of the notification list as they are after a mutation of either kind. */
export function applyReadMutation(pages, { kind, targetId }) {
  const isAll = kind === 'readAllNotifications';
  const isTarget = ({ id, read }) => !read && (isAll || id === targetId);
  const targetCount = pages.flatMap((page) => page.data).filter(isTarget).length;
  return pages.map((page) => ({
    ...page,
    data: page.data.map((entry) => (isTarget(entry) ? { ...entry, read: true } : entry)),
    unreadCount: isAll ? 0 : Math.max(0, page.unreadCount - targetCount),
  }));
}

function updateCachedList(mutation, _, { queryClient }) {
  queryClient.setQueryData(
    NOTIFICATIONS_QUERY_KEY,
    (list) => list && { ...list, pages: applyReadMutation(list.pages, mutation) }
  );
  queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
}

/** @type {Object<string, import('./mutationKinds').MutationKind>} */
export const NOTIFICATION_MUTATION_KINDS = {
  readNotification: {
    collection: 'notifications',
    // A notification that is gone is no longer unread, so a 404 is a success here too.
    isDelete: true,
    send: (api, { targetId }) => api.notifications.markRead(targetId),
    onAcknowledged: updateCachedList,
  },
  readAllNotifications: {
    collection: 'notifications',
    send: (api) => api.notifications.markAllRead(),
    onAcknowledged: updateCachedList,
  },
};
