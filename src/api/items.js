/** @param {import('./createHttpClient').HttpClient} http */
export function createItemsApi(http) {
  return {
    create: (fields, position) => http.write('post', '/items', fields, position),
    update: (id, changes, position) => http.write('patch', `/items/${id}`, changes, position),
    delete: (id, position) => http.write('delete', `/items/${id}`, undefined, position),
  };
}
