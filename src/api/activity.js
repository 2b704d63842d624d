/** @param {import('./createHttpClient').HttpClient} http */
export function createActivityApi(http) {
  return {
    /**
     * Resolves with one page, `{data, nextCursor}`, newest first.
     * @param {{board?: 'backlog'|'issues', sprintId?: string, releaseId?: string, itemId?: string,
     *   cursor?: string, limit?: number}} [params]
     */
    list: (projectId, params) =>
      http.request('get', `/projects/${projectId}/activity`, undefined, { params }),
  };
}
