import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { sortReleases } from '../../domain/releases';
import { useReleases } from '../../hooks/useProjectData';

/**
 * Returns the release that the screen's `releaseId` param names, or else the switcher's first one.
 * @param {string} [routeReleaseId]
 * @returns {{release: object|null, selectRelease: (releaseId: string) => void}}
 */
export function useSelectedRelease(routeReleaseId) {
  const { setParams } = useNavigation();
  const releases = useReleases();
  const selectRelease = useCallback((releaseId) => setParams({ releaseId }), [setParams]);
  const release = releases.find(({ id }) => id === routeReleaseId) ?? sortReleases(releases)[0];
  const releaseId = release?.id;

  // Fixes the default, so that a new date or a teammate's new release cannot switch the screen.
  useEffect(() => {
    if (releaseId && !routeReleaseId) selectRelease(releaseId);
  }, [releaseId, routeReleaseId, selectRelease]);

  return { release: release ?? null, selectRelease };
}
