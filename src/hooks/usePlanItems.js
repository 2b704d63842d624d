import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { useDescribeItems } from './useDescribeItems';
import { useProjectActions } from './useProjectActions';

/**
 * Returns a function that sets the sprint or the release of items, with an Undo toast.
 * Ranks are untouched, so the items keep their order. A null id unplans them.
 * @returns {(itemIds: string[], target: {sprintId: ?string} | {releaseId: ?string}) => void}
 */
export function usePlanItems() {
  const { t } = useTranslation('plan');
  const { showToast } = useOverlay();
  const { getItem, getSprint, getRelease, updateItem } = useProjectActions();
  const describeItems = useDescribeItems();

  return function planItems(itemIds, target) {
    const isSprintTarget = 'sprintId' in target;
    const field = isSprintTarget ? 'sprintId' : 'releaseId';
    const getContainer = isSprintTarget ? getSprint : getRelease;
    const targetId = target[field];
    const items = itemIds.map(getItem).filter((item) => item && item[field] !== targetId);
    if (items.length === 0) return;

    items.forEach((item) => updateItem(item.id, target));

    // A sprint or release that has ended accepts no items, and a deleted one cannot be restored.
    function canRestore(item) {
      const container = getContainer(item[field]);
      return (
        item[field] === null || (container && !['closed', 'released'].includes(container.state))
      );
    }

    // An item that was planned again, or deleted, since the toast appeared is left alone.
    function undoPlan() {
      items
        .filter((item) => getItem(item.id)?.[field] === targetId && canRestore(item))
        .forEach((item) => updateItem(item.id, { [field]: item[field] }));
    }

    const unplannedKey = isSprintTarget ? 'movedToBacklog' : 'removedFromRelease';
    showToast({
      message: t(targetId ? 'planned' : unplannedKey, {
        subject: describeItems(items),
        name: getContainer(targetId)?.name,
      }),
      ...(items.every(canRestore) && { actionLabel: t('common:undo'), onAction: undoPlan }),
    });
  };
}
