/** @param {import('./createHttpClient').HttpClient} http */
export function createCommentsApi(http) {
  return {
    /** Resolves with one page, `{data, nextCursor}`, newest first. */
    list: (itemId, params) =>
      http.request('get', `/items/${itemId}/comments`, undefined, { params }),
    create: (fields, position) => http.write('post', '/comments', fields, position),
    update: (id, changes, position) => http.write('patch', `/comments/${id}`, changes, position),
    delete: (id, position) => http.write('delete', `/comments/${id}`, undefined, position),

    /**
     * Resolves with the comment. A repeated `attachmentId` stores nothing.
     * @param {{attachmentId: string, filePart: object, signal?: AbortSignal,
     *   onProgress?: (ratio: number) => void}} upload
     */
    uploadAttachment(commentId, { attachmentId, filePart, signal, onProgress }) {
      const form = new FormData();
      form.append('id', attachmentId);
      form.append('file', filePart);
      return http.request('post', `/comments/${commentId}/attachments`, form, {
        timeout: 0,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
    },
  };
}
