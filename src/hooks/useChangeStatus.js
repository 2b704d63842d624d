import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { getSuggestedStoryStatus } from '../domain/storyStatus';
import { getUndoChanges } from '../domain/undo';
import { useProjectActions } from './useProjectActions';
import { useUndoMove } from './useUndoMove';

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
  const undoMove = useUndoMove();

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
        onSecondaryAction() {
          // A teammate can have moved the story since the offer appeared.
          if (actions.getItem(story.id)?.status === story.status) changeStatus(story.id, status);
        },
      };
    }

    function changeStatus(itemId, status, moveOptions, editOptions) {
      const previousItem = actions.getItem(itemId);
      if (!previousItem) return;
      actions.moveItem(itemId, { ...moveOptions, status }, editOptions);

      const item = actions.getItem(itemId);
      const undoChanges = getUndoChanges(previousItem, item);
      if (Object.keys(undoChanges).length === 0) return;

      // A closed sprint accepts no items, so leaving one cannot be undone.
      const previousSprint = actions.getSprint(previousItem.sprintId);
      if (previousSprint?.state === 'closed' && item.sprintId !== previousSprint.id) {
        const move = describeMove(item, undoChanges);
        showToast({ message: t('move.leftSprint', { move, name: previousSprint.name }) });
        return;
      }
      showToast({
        message: describeMove(item, undoChanges),
        actionLabel: t('common:undo'),
        onAction: () => undoMove(previousItem, item),
        ...(undoChanges.status && getStoryOffer(item)),
      });
    }

    return changeStatus;
  }, [actions, showToast, t, undoMove]);
}
