import { useNavigation } from '@react-navigation/native';

import { usePlanItems } from '../../hooks/usePlanItems';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useOverlay } from '../ui';
import { MarkReleasedSheet } from './MarkReleasedSheet';

/**
 * Returns a function that saves Release Form and goes on with what the user was doing.
 * @param {object} params
 * @param {string} [params.releaseId] The release to update. Without it, one is created.
 * @param {string[]} [params.planItemIds] Items to plan into the new release.
 * @param {string} [params.sourceReleaseId] A release whose unfinished work can move to the new one.
 */
export function useSaveRelease({ releaseId, planItemIds, sourceReleaseId }) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { createRelease, updateRelease } = useProjectActions();
  const planItems = usePlanItems();

  return function saveRelease({ fields, changes, hasChanges }) {
    if (releaseId) {
      // Only changed fields are sent, so a teammate's edit of another field survives.
      if (hasChanges) updateRelease(releaseId, changes);
      navigation.goBack();
      return;
    }
    const createdId = createRelease(fields);
    if (planItemIds) {
      planItems(planItemIds, { releaseId: createdId });
      navigation.goBack();
    } else if (sourceReleaseId) {
      openSheet(<MarkReleasedSheet releaseId={sourceReleaseId} suggestedTargetId={createdId} />);
      navigation.goBack();
    } else {
      navigation.popTo('ReleaseBoard', { releaseId: createdId });
    }
  };
}
