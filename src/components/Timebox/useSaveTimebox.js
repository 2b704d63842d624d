import { useNavigation } from '@react-navigation/native';

import { usePlanItems } from '../../hooks/usePlanItems';
import { useOverlay } from '../ui';

/**
 * Returns a function that saves a sprint's or release's form and resumes what the user was doing.
 * @param {object} options
 * @param {'sprintId' | 'releaseId'} options.idField Names the record in an item and in a route.
 * @param {string} [options.recordId] The record to update. Without it, one is created.
 * @param {(fields: object) => string} options.createRecord Returns the new id.
 * @param {(id: string, changes: object) => void} options.updateRecord
 * @param {string[]} [options.planItemIds] Items to plan into the new record.
 * @param {(createdId: string) => import('react').ReactElement} [options.renderSourceSheet] The
 *   sheet that opened the form, to open again with the new record.
 * @param {string} options.boardRouteName Otherwise, the screen that shows the new record.
 */
export function useSaveTimebox({
  idField,
  recordId,
  createRecord,
  updateRecord,
  planItemIds,
  renderSourceSheet,
  boardRouteName,
}) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const planItems = usePlanItems();

  return function saveTimebox({ fields, changes, hasChanges }) {
    if (recordId) {
      // Only changed fields are sent, so a teammate's edit of another field survives.
      if (hasChanges) updateRecord(recordId, changes);
      navigation.goBack();
      return;
    }

    const createdId = createRecord(fields);
    if (planItemIds) {
      planItems(planItemIds, { [idField]: createdId });
      navigation.goBack();
    } else if (renderSourceSheet) {
      openSheet(renderSourceSheet(createdId));
      navigation.goBack();
    } else {
      navigation.popTo(boardRouteName, { [idField]: createdId });
    }
  };
}
