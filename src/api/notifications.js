/** @param {import('./createHttpClient').HttpClient} http */
export function createNotificationsApi(http) {
  return {
    /** Resolves with one page, `{data, nextCursor, unreadCount}`, newest first. */
    list: (params) => http.request('get', '/notifications', undefined, { params }),
    markRead: (id) => http.write('patch', `/notifications/${id}`, { read: true }),
    markAllRead: () => http.write('post', '/notifications/read-all'),
  };
}
