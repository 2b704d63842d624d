/** @param {import('./createHttpClient').HttpClient} http */
export function createWorkspacesApi(http) {
  return {
    list: () => http.request('get', '/workspaces'),
    /** @param {{name: string}} fields */
    create: (fields) => http.request('post', '/workspaces', fields),
    rename: (id, name) => http.request('patch', `/workspaces/${id}`, { name }),
  };
}
