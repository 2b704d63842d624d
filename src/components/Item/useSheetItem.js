import { useProjectActions } from '../../hooks/useProjectActions';
import { useItem } from '../../hooks/useProjectData';
import { useCloseSheetWhen } from './useCloseSheetWhen';

/**
 * Reads the item that a sheet edits, and closes the sheet if the item is deleted.
 * @param {string} itemId
 * @returns {{item?: object, subtitle?: string}} `subtitle` is the item's key and title.
 */
export function useSheetItem(itemId) {
  const { getItemKey } = useProjectActions();
  const item = useItem(itemId);

  useCloseSheetWhen(!item);

  return item ? { item, subtitle: `${getItemKey(item)} · ${item.title}` } : {};
}
