import { selectRecord } from '../store/selectors';

const DRAFT_KEY_PATTERN = /^comment(?:Draft|Edit):(.+)$/;

/** The preference that holds the new comment being written on an item. */
export const getDraftKey = (itemId) => `commentDraft:${itemId}`;

/** The preference that holds the edit of one of an item's comments. */
export const getEditKey = (itemId) => `commentEdit:${itemId}`;

/** @param {import('../hooks/useCommentDraft').Draft} draft */
export function hasDraftChanges({ text, files, original }) {
  return text.trim() !== (original?.body ?? '') || files.length > 0;
}

/** Returns the stored drafts and edits that have changes, as `{key, itemId, projectId, text}`. */
export function listCommentDrafts(preferenceStore) {
  return Object.entries(preferenceStore.getState().values).flatMap(([key, draft]) => {
    const itemId = key.match(DRAFT_KEY_PATTERN)?.[1];
    if (!itemId || !draft || !hasDraftChanges(draft)) return [];
    return [{ key, itemId, projectId: draft.projectId, text: draft.text }];
  });
}

/**
 * Moves a draft to the unsaved texts when a teammate deletes its item, since no composer can show
 * it any more. A full load, as after a sign-in, has no previous replica to compare with, so the
 * draft's `projectId` says where its item should be.
 * @returns {() => void} Removes the subscription.
 */
export function keepOrphanedDrafts({ sync, preferenceStore }) {
  return sync.store.subscribe((state, previous) => {
    const items = state.replica?.items;
    const previousItems = previous.replica?.items;
    if (!items || items === previousItems) return;
    for (const { key, itemId, projectId, text } of listCommentDrafts(preferenceStore)) {
      const wasConfirmed = previousItems?.has(itemId);
      const isInProject = wasConfirmed || projectId === state.projectId;
      if (!isInProject || items.has(itemId) || selectRecord(state, 'items', itemId)) continue;
      // The user's own delete removed the item from the view before the server confirmed it.
      const isOwnDelete = wasConfirmed && !selectRecord(previous, 'items', itemId);
      if (!isOwnDelete) sync.keepOrphanedComment({ itemId, text });
      preferenceStore.getState().setValue(key, undefined);
    }
  });
}
