import { useNavigation } from '@react-navigation/native';

import { usePlanItems } from '../../hooks/usePlanItems';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useOverlay } from '../ui';
import { CloseSprintSheet } from './CloseSprintSheet';

/**
 * Returns a function that saves Sprint Form and goes on with what the user was doing.
 * @param {object} params
 * @param {string} [params.sprintId] The sprint to update. Without it, one is created.
 * @param {string[]} [params.planItemIds] Items to plan into the new sprint.
 * @param {string} [params.closeSprintId] A sprint to offer closing into the new one.
 */
export function useSaveSprint({ sprintId, planItemIds, closeSprintId }) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { createSprint, updateSprint } = useProjectActions();
  const planItems = usePlanItems();

  return function saveSprint({ fields, changes, hasChanges }) {
    if (sprintId) {
      // Only changed fields are sent, so a teammate's edit of another field survives.
      if (hasChanges) updateSprint(sprintId, changes);
      navigation.goBack();
      return;
    }
    const createdId = createSprint(fields);
    if (planItemIds) {
      planItems(planItemIds, { sprintId: createdId });
      navigation.goBack();
    } else if (closeSprintId) {
      openSheet(<CloseSprintSheet sprintId={closeSprintId} suggestedTargetId={createdId} />);
      navigation.goBack();
    } else {
      navigation.popTo('ScrumBoard', { sprintId: createdId });
    }
  };
}
