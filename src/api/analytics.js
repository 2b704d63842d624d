/** @param {import('./createHttpClient').HttpClient} http */
export function createAnalyticsApi(http) {
  return {
    fetchSprint: (sprintId) => http.request('get', `/analytics/sprints/${sprintId}`),
  };
}
