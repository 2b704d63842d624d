import { useTranslation } from 'react-i18next';

import { useOverlay } from '../ui';
import { useCommandErrorMessage } from './useCommandErrorMessage';

/**
 * Returns a function that closes the sheet, asks first, deletes a sprint or a release, and reports
 * the outcome in a toast.
 * @param {'sprint' | 'release'} namespace
 * @param {(id: string) => Promise<void>} deleteRecord
 * @returns {(record: {id: string, name: string}, message: string) => Promise<void>}
 */
export function useConfirmDelete(namespace, deleteRecord) {
  const { t } = useTranslation(namespace);
  const { closeSheet, confirm, showToast } = useOverlay();
  const getErrorMessage = useCommandErrorMessage(namespace);

  return async function confirmDelete({ id, name }, message) {
    closeSheet();
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteRecord(id);
      showToast({ message: t('delete.success', { name }) });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };
}
