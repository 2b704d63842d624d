import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getBoardColumn, getStatusForColumn } from '../../domain/status';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useChangeStatus } from '../Item/useChangeStatus';
import { useLatestCallback, useOverlay } from '../ui';

/**
 * Returns the stable function behind every drag, menu option and accessibility action of the
 * board. It sends one PATCH and announces the result. `item` is the item as the user last saw it.
 *
 * @returns {(item: object, destination: {column?: string, storyId?: string, placement?: object}) => void}
 */
export function useMoveCard() {
  const { t } = useTranslation('board');
  const { getItem, moveItem, updateItem } = useProjectActions();
  const changeStatus = useChangeStatus();
  const { showToast } = useOverlay();

  function announcePlacement(item, { afterId, beforeId }) {
    const neighbor = getItem(afterId ?? beforeId)?.title;
    const key = afterId ? 'moved.after' : 'moved.before';
    AccessibilityInfo.announceForAccessibility(t(key, { title: item.title, neighbor }));
  }

  function showStoryToast({ id, parentId, rank }, storyId) {
    showToast({
      message: t('moved.toStory', { story: getItem(storyId)?.title }),
      actionLabel: t('common:undo'),
      onAction: () => updateItem(id, { parentId, rank }),
    });
  }

  return useLatestCallback((item, { column, storyId, placement = {} }) => {
    const isNewStory = storyId !== undefined && storyId !== item.parentId;
    const move = isNewStory ? { ...placement, parentId: storyId } : placement;
    const options = { baseUpdatedAt: item.updatedAt };
    if (column && column !== getBoardColumn(item)) {
      changeStatus(item.id, getStatusForColumn(item.type, column), move, options);
    } else if (Object.keys(move).length > 0) {
      moveItem(item.id, move, options);
      if (isNewStory) showStoryToast(item, storyId);
      else announcePlacement(item, placement);
    }
  });
}
