import { getDraftKey, getEditKey } from '../session/commentDrafts';
import { usePreference } from './usePreference';
import { useUserServices } from './useUserServices';

const EMPTY_DRAFT = { text: '', pickedIds: [], files: [] };

/**
 * @typedef {import('./useCommentActions').CommentDraft &
 *   {projectId?: string, original?: {id: string, body: string, fileCount: number}}} Draft
 *   `original` marks an edit.
 */

/** Returns the stored edit of one of the item's comments, or null, and its setter. */
export function useCommentEdit(itemId) {
  return usePreference(getEditKey(itemId), null);
}

/**
 * What the item's composer holds: an edit if there is one, and otherwise the new comment. Both are
 * stored on the device, so they survive leaving the screen and a restart.
 * @returns {{draft: Draft, updateDraft: (changes: Partial<Draft>) => void, clearDraft: () => void}}
 */
export function useCommentDraft(itemId) {
  const { preferenceStore, sync } = useUserServices();
  const [edit] = useCommentEdit(itemId);
  const key = edit ? getEditKey(itemId) : getDraftKey(itemId);
  const [draft, setDraft] = usePreference(key, EMPTY_DRAFT);

  return {
    draft,
    // Reads the store, because a file picker resolves long after the render that opened it.
    updateDraft(changes) {
      const stored = preferenceStore.getState().values[key] ?? EMPTY_DRAFT;
      const next = { projectId: sync.store.getState().projectId, ...stored, ...changes };
      const isEmpty = !next.original && next.text === '' && next.files.length === 0;
      setDraft(isEmpty ? undefined : next);
    },
    clearDraft: () => setDraft(undefined),
  };
}
