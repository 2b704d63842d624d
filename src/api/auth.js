/** @param {import('./createHttpClient').HttpClient} http */
export function createAuthApi(http) {
  return {
    /** @param {{email: string, password: string, displayName: string}} account */
    signUp: (account) => http.request('post', '/auth/signup', account),
    /** @param {{email: string, password: string}} credentials */
    logIn: (credentials) => http.request('post', '/auth/login', credentials),
    logOut: () => http.request('post', '/auth/logout'),
    refresh: () => http.request('post', '/auth/refresh'),
    checkHealth: () => http.request('get', '/health'),
  };
}
