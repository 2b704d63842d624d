/** @param {import('./createHttpClient').HttpClient} http */
export function createSprintsApi(http) {
  return {
    create: (fields, position) => http.write('post', '/sprints', fields, position),
    update: (id, changes, position) => http.write('patch', `/sprints/${id}`, changes, position),
    delete: (id) => http.write('delete', `/sprints/${id}`),
    fetchResult: (id) => http.request('get', `/sprints/${id}/result`),
    start: (id) => http.write('post', `/sprints/${id}/start`),
    close: (id, targetSprintId) => http.write('post', `/sprints/${id}/close`, { targetSprintId }),
  };
}
