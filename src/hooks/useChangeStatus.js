import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { getSuggestedStoryStatus } from '../domain/storyStatus';
import { useProjectActions } from './useProjectActions';

const MOVE_FIELDS = ['status', 'rank', 'parentId'];

/** Returns the previous values of the fields that a move changed. */
function getUndoChanges(previousItem, movedItem) {
  const changedFields = MOVE_FIELDS.filter((field) => previousItem[field] !== movedItem[field]);
  return Object.fromEntries(changedFields.map((field) => [field, previousItem[field]]));
}

/**
 * Returns a stable function that moves an item in one write, then shows and announces a toast
 * with Undo. For a task, the toast also offers to start or finish its story.
 * @returns {(itemId: string, status: string,
 *   moveOptions?: {afterId?: string, beforeId?: string, parentId?: string},
 *   editOptions?: {baseUpdatedAt?: string | null}) => void}
 */
export function useChangeStatus() {
  const { t } = useTranslation('item');
  const { showToast } = useOverlay();
  const actions = useProjectActions();

  return useMemo(() => {
    function describeMove(item, undoChanges) {
      const key = actions.getItemKey(item);
      const status = t(`common:status.${item.status}`);
      if (undoChanges.parentId) {
        const storyKey = actions.getItemKey(actions.getItem(item.parentId));
        return t('move.toStory', { key, status, storyKey });
      }
      return t(undoChanges.status ? 'move.toStatus' : 'move.withinStatus', { key, status });
    }

    function getStoryOffer(item) {
      const story = item.parentId && actions.getItem(item.parentId);
      const status =
        story && getSuggestedStoryStatus(story, actions.getTasks(story.id), item.status);
      if (!status) return null;
      return {
        secondaryActionLabel: t(`move.storyOffer.${status}`),
        onSecondaryAction: () => changeStatus(story.id, status),
      };
    }

    function changeStatus(itemId, status, moveOptions, editOptions) {
      const previousItem = actions.getItem(itemId);
      if (!previousItem) return;
      actions.moveItem(itemId, { ...moveOptions, status }, editOptions);

      const item = actions.getItem(itemId);
      const undoChanges = getUndoChanges(previousItem, item);
      if (Object.keys(undoChanges).length === 0) return;
      showToast({
        message: describeMove(item, undoChanges),
        actionLabel: t('common:undo'),
        onAction: () => actions.updateItem(itemId, undoChanges),
        ...(undoChanges.status && getStoryOffer(item)),
      });
    }

    return changeStatus;
  }, [actions, showToast, t]);
}
