/** @param {import('./createHttpClient').HttpClient} http */
export function createAnalyticsApi(http) {
  return {
    fetchSprint: (sprintId) => http.request('get', `/analytics/sprints/${sprintId}`),
    fetchRelease: (releaseId) => http.request('get', `/analytics/releases/${releaseId}`),
  };
}
