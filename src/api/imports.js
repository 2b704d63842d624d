// Long enough for the largest file on a slow connection.
const IMPORT_TIMEOUT_MS = 10 * 60 * 1000;

/** @typedef {import('./schema').components['schemas']['ImportReport']} ImportReport */

/** @param {import('./createHttpClient').HttpClient} http */
export function createImportsApi(http) {
  return {
    /**
     * Imports a CSV file, or with `isDryRun` only reports what that would do.
     * @param {{filePart: object, isDryRun?: boolean, signal?: AbortSignal,
     *   onProgress: (ratio: number) => void}} upload
     * @returns {Promise<ImportReport>}
     */
    upload(projectId, { filePart, isDryRun = false, signal, onProgress }) {
      const form = new FormData();
      form.append('file', filePart);
      return http.request('post', `/projects/${projectId}/import`, form, {
        params: { dryRun: isDryRun },
        timeout: IMPORT_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
    },
  };
}
