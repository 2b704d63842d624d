import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getBoardColumn, getStatusForColumn } from '../../domain/status';
import { useChangeStatus } from '../../hooks/useChangeStatus';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useLatestCallback } from '../ui';

/**
 * Returns the stable function behind every drag, menu option and accessibility action of the
 * board. It sends one PATCH and announces the result. `item` is the item as the user last saw it.
 *
 * @returns {(item: object, destination: {column?: string, storyId?: string, placement?: object}) => void}
 */
export function useMoveCard() {
  const { t } = useTranslation('board');
  const { getItem, moveItem } = useProjectActions();
  const changeStatus = useChangeStatus();

  function announcePlacement(item, { afterId, beforeId }) {
    const neighbor = getItem(afterId ?? beforeId)?.title;
    const key = afterId ? 'moved.after' : 'moved.before';
    AccessibilityInfo.announceForAccessibility(t(key, { title: item.title, neighbor }));
  }

  return useLatestCallback((item, destination) => {
    const { column = getBoardColumn(item), storyId = item.parentId, placement = {} } = destination;
    const options = { baseUpdatedAt: item.updatedAt };
    const isNewStory = storyId !== item.parentId;
    if (isNewStory || column !== getBoardColumn(item)) {
      const move = isNewStory ? { ...placement, parentId: storyId } : placement;
      changeStatus(item.id, getStatusForColumn(item.type, column), move, options);
    } else if (placement.afterId || placement.beforeId) {
      moveItem(item.id, placement, options);
      announcePlacement(item, placement);
    }
  });
}
