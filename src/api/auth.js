/** @param {import('./createHttpClient').HttpClient} http */
export function createAuthApi(http) {
  return {
    /** @param {{email: string, password: string, displayName: string}} account */
    signUp: (account) => http.request('post', '/auth/signup', account),
    /** @param {{email: string, password: string}} credentials */
    logIn: (credentials) => http.request('post', '/auth/login', credentials),
    logOut: () => http.request('post', '/auth/logout'),
    refresh: () => http.request('post', '/auth/refresh'),
    requestPasswordReset: (email) => http.request('post', '/auth/password-reset', { email }),
    /** @param {{email: string, code: string, password: string}} fields */
    resetPassword: (fields) => http.request('post', '/auth/password-reset/confirm', fields),
    checkHealth: () => http.request('get', '/health'),
  };
}
