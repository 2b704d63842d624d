import { useMemo } from 'react';

import { getMentionedIds } from '../domain/mentions';
import { useDevice } from './useDevice';
import { useUserServices } from './useUserServices';

/**
 * @typedef {object} CommentDraft
 * @property {string} text
 * @property {string[]} pickedIds The members chosen in the "@" picker.
 * @property {import('../platform/files').PickedFile[]} files
 */

/** Returns the comment writes. Each shows at once and is queued. */
export function useCommentActions() {
  const { sync, uploads } = useUserServices();
  const { createId } = useDevice();

  return useMemo(() => {
    function getFields({ text, pickedIds }) {
      const members = sync.store.getState().view.members.list;
      return { body: text.trim(), mentions: getMentionedIds(text, members, pickedIds) };
    }

    const listUploads = (commentId) =>
      uploads.store.getState().uploads.filter((upload) => upload.commentId === commentId);

    function deleteComment(commentId) {
      listUploads(commentId).forEach(({ id }) => uploads.cancel(id));
      sync.enqueue({ kind: 'deleteComment', targetId: commentId, fields: {} });
    }

    return {
      deleteComment,
      retryUpload: uploads.retry,

      /** Counts the files that `comment` has, and those still to be uploaded. */
      countFiles: ({ id, attachments }) =>
        new Set([...attachments, ...listUploads(id)].map((file) => file.id)).size,

      /** @param {CommentDraft} draft */
      createComment(itemId, draft) {
        const commentId = createId();
        const fields = { itemId, ...getFields(draft), hasAttachments: draft.files.length > 0 };
        sync.enqueue({ kind: 'createComment', targetId: commentId, fields });
        uploads.add(commentId, draft.files);
      },

      /** @param {CommentDraft} draft */
      updateComment({ id, body }, draft) {
        const fields = getFields(draft);
        if (fields.body !== body) sync.enqueue({ kind: 'updateComment', targetId: id, fields });
        uploads.add(id, draft.files);
      },

      /** Also deletes a comment that would be left with neither text nor files. */
      cancelUpload({ id, body, attachments }, uploadId) {
        uploads.cancel(uploadId);
        if (body === '' && attachments.length + listUploads(id).length === 0) deleteComment(id);
      },
    };
  }, [sync, uploads, createId]);
}
