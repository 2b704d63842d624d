/** @param {import('./createHttpClient').HttpClient} http */
export function createSprintsApi(http) {
  return {
    create: (fields, position) => http.write('post', '/sprints', fields, position),
    update: (id, changes, position) => http.write('patch', `/sprints/${id}`, changes, position),
    delete: (id, position) => http.write('delete', `/sprints/${id}`, undefined, position),
    fetchResult: (id) => http.request('get', `/sprints/${id}/result`),
    start: (id, position) => http.write('post', `/sprints/${id}/start`, undefined, position),
    close: (id, targetSprintId, position) =>
      http.write('post', `/sprints/${id}/close`, { targetSprintId }, position),
  };
}
