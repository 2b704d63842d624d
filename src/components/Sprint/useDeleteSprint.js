import { useTranslation } from 'react-i18next';

import { useProjectActions } from '../../hooks/useProjectActions';
import { useOverlay } from '../ui';
import { useSprintErrorMessage } from './useSprintErrorMessage';

/** Returns a function that asks first, deletes the sprint, and reports the outcome in a toast. */
export function useDeleteSprint() {
  const { t } = useTranslation('sprint');
  const { confirm, showToast } = useOverlay();
  const { deleteSprint } = useProjectActions();
  const getErrorMessage = useSprintErrorMessage();

  return async function confirmDeleteSprint({ id, name, state }) {
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t(state === 'planned' ? 'delete.message' : 'delete.messageWithHistory'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteSprint(id);
      showToast({ message: t('delete.success', { name }) });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };
}
