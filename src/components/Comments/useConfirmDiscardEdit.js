import { hasDraftChanges } from '../../session/commentDrafts';
import { useConfirmDiscardText } from '../ui';

/**
 * Returns a function that resolves with whether an edit may be dropped. It asks only if the edit
 * has changes.
 * @returns {(edit: import('../../hooks/useCommentDraft').Draft | null) => Promise<boolean>}
 */
export function useConfirmDiscardEdit() {
  const confirmDiscardText = useConfirmDiscardText();
  return async (edit) => !edit || !hasDraftChanges(edit) || confirmDiscardText();
}
