import { useEffect, useState } from 'react';
import { getDateInZone } from '../domain/dates';
import { selectItemKey, selectRecord, selectTasks } from '../store/selectors';
import { subscribeToTime } from './subscribeToTime';
import { useSyncClient, useSyncStore } from './useSyncClient';

// These hooks read the open project with pending mutations applied. A missing record is null.
// Lists are shared between components: copy one before sorting it.

export function useProject() {
  return useSyncStore((state) => state.view.project);
}

/** @returns {'loading'|'ready'|'error'|'removed'} */
export function useProjectStatus() {
  return useSyncStore((state) => state.projectStatus);
}

/** Ordered by display name. */
export function useMembers() {
  return useSyncStore((state) => state.view.members.list);
}

export function useMember(userId) {
  return useSyncStore((state) => selectRecord(state, 'members', userId));
}

export function useCurrentMember() {
  return useMember(useSyncClient().userId);
}

export function useIsAdmin() {
  return useCurrentMember()?.role === 'admin';
}

/** Stories, tasks and issues in rank order. */
export function useItems() {
  return useSyncStore((state) => state.view.items.list);
}

export function useItem(id) {
  return useSyncStore((state) => selectRecord(state, 'items', id));
}

export function useItemKey(item) {
  return useSyncStore((state) => selectItemKey(state, item));
}

/** In rank order. */
export function useTasks(storyId) {
  return useSyncStore((state) => selectTasks(state, storyId));
}

/** Ordered by start date. */
export function useSprints() {
  return useSyncStore((state) => state.view.sprints.list);
}

export function useSprint(id) {
  return useSyncStore((state) => selectRecord(state, 'sprints', id));
}

/** Ordered by start date. */
export function useReleases() {
  return useSyncStore((state) => state.view.releases.list);
}

export function useRelease(id) {
  return useSyncStore((state) => selectRecord(state, 'releases', id));
}

/** Returns today's calendar date in the project's time zone, and follows midnight. */
export function useToday() {
  const { clock } = useSyncClient();
  const timeZone = useSyncStore((state) => state.view.project?.timeZone ?? 'UTC');
  const [instant, setInstant] = useState(clock.now);

  useEffect(() => {
    return subscribeToTime(() => {
      const now = clock.now();
      if (getDateInZone(timeZone, now) !== getDateInZone(timeZone, instant)) setInstant(now);
    });
  }, [clock, timeZone, instant]);

  return getDateInZone(timeZone, instant);
}
