/** @param {import('./createHttpClient').HttpClient} http */
export function createReleasesApi(http) {
  return {
    create: (fields, position) => http.write('post', '/releases', fields, position),
    update: (id, changes, position) => http.write('patch', `/releases/${id}`, changes, position),
    delete: (id, position) => http.write('delete', `/releases/${id}`, undefined, position),
    markReleased: (id, options, position) =>
      http.write('post', `/releases/${id}/release`, options, position),
  };
}
