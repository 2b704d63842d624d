async function sendRequest(serverUrl, token, method, route, body) {
  const isForm = body instanceof FormData;
  const response = await fetch(`${serverUrl}${route}`, {
    method,
    headers: {
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isForm ? body : body && JSON.stringify(body),
  });
  const result = response.status === 204 ? null : await response.json();
  if (response.ok) return result;
  const error = new Error(`${method} ${route} returned ${response.status}: ${result.message}`);
  throw Object.assign(error, { code: result.code });
}

/**
 * Signs up through the HTTP API, and returns a client that acts as the new user.
 * @param {string} serverUrl
 * @param {{email: string, password: string, displayName: string}} credentials
 */
async function createAccount(serverUrl, credentials) {
  const { token, user } = await sendRequest(serverUrl, null, 'POST', '/auth/signup', credentials);
  const request = (method, route, body) => sendRequest(serverUrl, token, method, route, body);

  return {
    ...credentials,
    token,
    user,
    request,

    /** Invites `account` to the workspace, and accepts the invite as that account. */
    async addMember(workspaceId, account) {
      const { code } = await request('POST', `/workspaces/${workspaceId}/invites`, {
        email: account.email,
      });
      await account.request('POST', '/invites/accept', { code });
    },

    /** Patches the item's current version, so the write never conflicts. */
    async updateItem(itemId, changes) {
      const { updatedAt } = await request('GET', `/items/${itemId}`);
      return request('PATCH', `/items/${itemId}`, { ...changes, updatedAt });
    },
  };
}

module.exports = { createAccount };
