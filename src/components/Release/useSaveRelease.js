import { useProjectActions } from '../../hooks/useProjectActions';
import { useSaveTimebox } from '../Timebox/useSaveTimebox';
import { MarkReleasedSheet } from './MarkReleasedSheet';

/**
 * Returns a function that saves Release Form and goes on with what the user was doing.
 * @param {object} params
 * @param {string} [params.releaseId] The release to update. Without it, one is created.
 * @param {string[]} [params.planItemIds] Items to plan into the new release.
 * @param {string} [params.sourceReleaseId] A release whose unfinished work can move to the new one.
 */
export function useSaveRelease({ releaseId, planItemIds, sourceReleaseId }) {
  const { createRelease, updateRelease } = useProjectActions();
  const renderSourceSheet = (createdId) => (
    <MarkReleasedSheet releaseId={sourceReleaseId} suggestedTargetId={createdId} />
  );

  return useSaveTimebox({
    idField: 'releaseId',
    recordId: releaseId,
    createRecord: createRelease,
    updateRecord: updateRelease,
    planItemIds,
    renderSourceSheet: sourceReleaseId && renderSourceSheet,
    boardRouteName: 'ReleaseBoard',
  });
}
