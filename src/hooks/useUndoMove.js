import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { canUndoMove, getUndoChanges } from '../domain/undo';
import { useProjectActions } from './useProjectActions';

/**
 * Returns a stable function that takes back a move, unless that would overwrite a later change.
 * @returns {(previousItem: object, movedItem: object) => void}
 */
export function useUndoMove() {
  const { t } = useTranslation('item');
  const { showToast } = useOverlay();
  const { getItem, updateItem } = useProjectActions();
  return useCallback(
    (previousItem, movedItem) => {
      const changes = getUndoChanges(previousItem, movedItem);
      if (canUndoMove(movedItem, changes, getItem)) updateItem(movedItem.id, changes);
      else showToast({ message: t('move.cannotUndo', { title: movedItem.title }) });
    },
    [getItem, showToast, t, updateItem]
  );
}
