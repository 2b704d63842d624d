const DRAFT_KEY_PATTERN = /^comment(?:Draft|Edit):(.+)$/;

/** The preference that holds the new comment being written on an item. */
export const getDraftKey = (itemId) => `commentDraft:${itemId}`;

/** The preference that holds the edit of one of an item's comments. */
export const getEditKey = (itemId) => `commentEdit:${itemId}`;

/** @param {import('../hooks/useCommentDraft').Draft} draft */
export function hasDraftChanges({ text, files, original }) {
  return text.trim() !== (original?.body ?? '') || files.length > 0;
}

/** Returns the stored drafts and edits that have changes, as `{key, itemId, text}`. */
export function listCommentDrafts(preferenceStore) {
  return Object.entries(preferenceStore.getState().values).flatMap(([key, draft]) => {
    const itemId = key.match(DRAFT_KEY_PATTERN)?.[1];
    return itemId && draft && hasDraftChanges(draft) ? [{ key, itemId, text: draft.text }] : [];
  });
}

/**
 * Moves a draft to the unsaved texts when a teammate deletes its item, since no composer can show
 * it any more.
 * @returns {() => void} Removes the subscription.
 */
export function keepOrphanedDrafts({ sync, preferenceStore }) {
  return sync.store.subscribe(({ replica }, previous) => {
    const previousItems = previous.replica?.items;
    if (!replica || !previousItems || replica.items === previousItems) return;
    for (const { key, itemId, text } of listCommentDrafts(preferenceStore)) {
      if (!previousItems.has(itemId) || replica.items.has(itemId)) continue;
      // The user's own delete removed the item from the view before the server confirmed it.
      const isOwnDelete = !previous.view.items.list.some(({ id }) => id === itemId);
      if (!isOwnDelete) sync.keepOrphanedComment({ itemId, text });
      preferenceStore.getState().setValue(key, undefined);
    }
  });
}
