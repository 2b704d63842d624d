/** @param {import('./createHttpClient').HttpClient} http */
export function createInvitesApi(http) {
  return {
    list: (workspaceId) => http.request('get', `/workspaces/${workspaceId}/invites`),
    listReceived: () => http.request('get', '/invites'),
    create: (workspaceId, email) =>
      http.request('post', `/workspaces/${workspaceId}/invites`, { email }),
    resend: (id) => http.request('post', `/invites/${id}/resend`),
    accept: (code) => http.request('post', '/invites/accept', { code }),
    /** Revokes the invite as an admin, or declines it as its recipient. */
    delete: (id) => http.request('delete', `/invites/${id}`),
  };
}
