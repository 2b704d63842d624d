import { useTranslation } from 'react-i18next';

import { hasDraftChanges } from '../../session/commentDrafts';
import { useOverlay } from '../ui';

/**
 * Returns a function that resolves with whether an edit may be dropped. It asks only if the edit
 * has changes.
 * @returns {(edit: import('../../hooks/useCommentDraft').Draft | null) => Promise<boolean>}
 */
export function useConfirmDiscardEdit() {
  const { t } = useTranslation();
  const { confirm } = useOverlay();

  return async (edit) => {
    if (!edit || !hasDraftChanges(edit)) return true;
    return confirm({
      title: t('discardText.title'),
      message: t('discardText.message'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
  };
}
