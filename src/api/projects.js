// A full load of a large project outlasts the default timeout on a slow connection.
const FULL_LOAD_TIMEOUT_MS = 60000;

/** @param {import('./createHttpClient').HttpClient} http */
export function createProjectsApi(http) {
  return {
    list: (workspaceId) => http.request('get', `/workspaces/${workspaceId}/projects`),
    /** @param {{workspaceId: string, name: string, key: string, timeZone?: string}} fields */
    create: (fields) => http.request('post', '/projects', fields),
    /** @param {{name?: string, timeZone?: string}} changes */
    update: (id, changes) => http.write('patch', `/projects/${id}`, changes),
    delete: (id) => http.write('delete', `/projects/${id}`),
    fetchChanges: (projectId, sinceVersion, { isLarge = false } = {}) =>
      http.request('get', `/projects/${projectId}/changes`, undefined, {
        params: { sinceVersion },
        ...((sinceVersion === 0 || isLarge) && { timeout: FULL_LOAD_TIMEOUT_MS }),
      }),
  };
}
