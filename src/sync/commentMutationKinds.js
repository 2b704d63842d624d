export const getCommentsQueryKey = (projectId, itemId) => ['comments', projectId, itemId];

const EMPTY_THREAD = { pages: [{ data: [], nextCursor: null }], pageParams: [null] };

function mapPages(thread, mapComments) {
  const pages = thread.pages.map((page, index) => ({
    ...page,
    data: mapComments(page.data, index),
  }));
  return { ...thread, pages };
}

/** Applies `update` to the cached threads. The refetch cancels any request that predates it. */
function updateThreads(queryClient, queryKey, update) {
  queryClient.setQueriesData({ queryKey }, (thread) => thread && update(thread));
  queryClient.invalidateQueries({ queryKey });
}

/** Replaces a comment in its cached thread with the server's response. */
export function replaceCachedComment(queryClient, comment) {
  updateThreads(queryClient, getCommentsQueryKey(comment.projectId, comment.itemId), (thread) =>
    mapPages(thread, (comments) => comments.map((old) => (old.id === comment.id ? comment : old)))
  );
}

function addCachedComment(queryClient, comment) {
  const queryKey = getCommentsQueryKey(comment.projectId, comment.itemId);
  queryClient.setQueryData(queryKey, (thread) => thread ?? EMPTY_THREAD);
  updateThreads(queryClient, queryKey, (thread) => {
    const isCached = thread.pages.some(({ data }) => data.some(({ id }) => id === comment.id));
    if (isCached) return thread;
    return mapPages(thread, (comments, index) => (index === 0 ? [comment, ...comments] : comments));
  });
}

function buildPendingComment({ targetId, projectId, fields, userId, createdAt }) {
  return {
    id: targetId,
    projectId,
    authorId: userId,
    authorName: null,
    attachments: [],
    createdAt,
    editedAt: null,
    ...fields,
  };
}

/**
 * Comments live in the query cache, which has no cursor. So a mutation overlays only until it is
 * acknowledged, and its response then goes into the cache.
 * @type {Object<string, import('./mutationKinds').MutationKind>}
 */
export const COMMENT_MUTATION_KINDS = {
  createComment: {
    collection: 'comments',
    isCreate: true,
    textFields: ['body'],
    send: (api, { targetId, fields }, position) =>
      api.comments.create({ id: targetId, ...fields }, position),
    overlay: (comment, mutation) => comment ?? buildPendingComment(mutation),
    onAcknowledged: (_, comment, { queryClient }) => addCachedComment(queryClient, comment),
  },
  updateComment: {
    collection: 'comments',
    textFields: ['body'],
    send: (api, { targetId, fields }, position) => api.comments.update(targetId, fields, position),
    overlay: (comment, { fields, createdAt }) =>
      comment && { ...comment, ...fields, editedAt: createdAt },
    onAcknowledged: (_, comment, { queryClient }) => replaceCachedComment(queryClient, comment),
  },
  deleteComment: {
    collection: 'comments',
    isDelete: true,
    send: (api, { targetId }, position) => api.comments.delete(targetId, position),
    overlay: () => undefined,
    onAcknowledged: ({ projectId, targetId }, _, { queryClient }) =>
      updateThreads(queryClient, ['comments', projectId], (thread) =>
        mapPages(thread, (comments) => comments.filter(({ id }) => id !== targetId))
      ),
  },
};
