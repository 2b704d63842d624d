import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { useProjectActions } from './useProjectActions';
import { useCurrentMember } from './useProjectData';

/**
 * Members delete their own items, and admins delete any.
 * @returns {{canDeleteItem: (item: object) => boolean,
 *   confirmDeleteItem: (item: object, onDelete?: () => void) => Promise<void>}} `onDelete` runs in
 *   the same render as the deletion, so a screen can close without showing the item as missing.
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

      async confirmDeleteItem(item, onDelete) {
        const isConfirmed = await confirm({
          title: t('delete.title', { key: getItemKey(item) }),
          message: t('delete.message', { title: item.title, count: getTasks(item.id).length }),
          confirmLabel: t('common:delete'),
          isDestructive: true,
        });
        if (!isConfirmed) return;
        onDelete?.();
        deleteItem(item.id);
        showToast({ message: t('delete.done', { key: getItemKey(item) }) });
      },
    }),
    [confirm, deleteItem, getItemKey, getTasks, member, showToast, t]
  );
}
