// An upload outlasts the default timeout on a slow connection.
const UPLOAD_TIMEOUT_MS = 60000;

/** @param {import('./createHttpClient').HttpClient} http */
export function createAccountApi(http) {
  return {
    fetch: () => http.request('get', '/me'),
    /** @param {{displayName?: string, avatarUrl?: null}} changes */
    update: (changes) => http.request('patch', '/me', changes),
    /** @param {unknown} filePart The result of `device.files.toFormPart`. */
    uploadAvatar(filePart) {
      const form = new FormData();
      form.append('file', filePart);
      return http.request('put', '/me/avatar', form, { timeout: UPLOAD_TIMEOUT_MS });
    },
    /** @param {{currentPassword: string, newPassword: string}} passwords */
    changePassword: (passwords) => http.request('put', '/me/password', passwords),
    delete: (password) => http.request('delete', '/me', { password }),
  };
}
