import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { useProjectActions } from './useProjectActions';
import { useCurrentMember } from './useProjectData';

/**
 * Members delete their own items, and admins delete any.
 * @returns {{canDeleteItem: (item: object) => boolean,
 *   confirmDeleteItem: (item: object) => Promise<boolean>}} The promise tells if it was deleted.
 */
export function useDeleteItem() {
  const { t } = useTranslation('item');
  const { confirm, showToast } = useOverlay();
  const { deleteItem, getItemKey, getTasks } = useProjectActions();
  const member = useCurrentMember();

  return useMemo(
    () => ({
      canDeleteItem: (item) =>
        Boolean(member) && (member.role === 'admin' || item.createdBy === member.userId),

      async confirmDeleteItem(item) {
        const isConfirmed = await confirm({
          title: t('delete.title', { key: getItemKey(item) }),
          message: t('delete.message', { title: item.title, count: getTasks(item.id).length }),
          confirmLabel: t('common:delete'),
          isDestructive: true,
        });
        if (!isConfirmed) return false;
        deleteItem(item.id);
        showToast({ message: t('delete.done', { key: getItemKey(item) }) });
        return true;
      },
    }),
    [confirm, deleteItem, getItemKey, getTasks, member, showToast, t]
  );
}
