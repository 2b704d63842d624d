/** @param {import('./createHttpClient').HttpClient} http */
export function createMembersApi(http) {
  const getPath = ({ workspaceId, userId }) => `/workspaces/${workspaceId}/members/${userId}`;
  return {
    list: (workspaceId) => http.request('get', `/workspaces/${workspaceId}/members`),
    updateRole: (member, role) => http.write('patch', getPath(member), { role }),
    remove: (member) => http.write('delete', getPath(member)),
  };
}
