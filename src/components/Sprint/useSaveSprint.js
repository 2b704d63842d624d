import { useProjectActions } from '../../hooks/useProjectActions';
import { useSaveTimebox } from '../Timebox/useSaveTimebox';
import { CloseSprintSheet } from './CloseSprintSheet';

/**
 * Returns a function that saves Sprint Form and goes on with what the user was doing.
 * @param {object} params
 * @param {string} [params.sprintId] The sprint to update. Without it, one is created.
 * @param {string[]} [params.planItemIds] Items to plan into the new sprint.
 * @param {string} [params.closeSprintId] A sprint to offer closing into the new one.
 */
export function useSaveSprint({ sprintId, planItemIds, closeSprintId }) {
  const { createSprint, updateSprint } = useProjectActions();
  const renderSourceSheet = (createdId) => (
    <CloseSprintSheet sprintId={closeSprintId} suggestedTargetId={createdId} />
  );

  return useSaveTimebox({
    idField: 'sprintId',
    recordId: sprintId,
    createRecord: createSprint,
    updateRecord: updateSprint,
    planItemIds,
    renderSourceSheet: closeSprintId && renderSourceSheet,
    boardRouteName: 'ScrumBoard',
  });
}
