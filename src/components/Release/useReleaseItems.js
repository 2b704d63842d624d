import { useMemo } from 'react';

import { summarizeRelease } from '../../domain/releases';
import { useItems } from '../../hooks/useProjectData';

/** Returns the stories and issues that are in the release now, in rank order. */
export function useReleaseItems(releaseId) {
  const items = useItems();
  return useMemo(() => items.filter((item) => item.releaseId === releaseId), [items, releaseId]);
}

/** Returns the figures of `summarizeRelease`, from local items. */
export function useReleaseSummary(releaseId) {
  const items = useReleaseItems(releaseId);
  return useMemo(() => summarizeRelease(items), [items]);
}
