import { formatItemKey } from '../domain/itemKey';
import { getRecord } from './sortedCollection';

const NO_TASKS = [];
const pendingSummaries = new WeakMap();

// Every mounted row selects from this after each change, so it is computed once per queue state.
function summarizePending(mutations) {
  if (!pendingSummaries.has(mutations)) {
    const pending = mutations.filter(isUnacknowledged);
    const targetIds = new Set(pending.map((mutation) => mutation.targetId));
    pendingSummaries.set(mutations, { count: pending.length, targetIds });
  }
  return pendingSummaries.get(mutations);
}

export function isUnacknowledged(mutation) {
  return mutation.acknowledgedVersion === null;
}

export function selectPendingCount(state) {
  return summarizePending(state.mutations).count;
}

export function selectIsPending(state, recordId) {
  return summarizePending(state.mutations).targetIds.has(recordId);
}

/** Returns the open project's mutations that its confirmed records do not include yet. */
export function selectOverlayingMutations({ mutations, projectId, replica }) {
  return mutations.filter(
    (mutation) =>
      mutation.projectId === projectId &&
      (isUnacknowledged(mutation) || mutation.acknowledgedVersion > (replica?.version ?? 0))
  );
}

/** @returns {'online'|'offline'|'unreachable'} */
export function selectConnectionStatus({ isDeviceOnline, isServerReachable }) {
  if (!isDeviceOnline) return 'offline';
  return isServerReachable ? 'online' : 'unreachable';
}

/** @param {'members'|'items'|'sprints'|'releases'} collectionName */
export function selectRecord(state, collectionName, id) {
  return getRecord(state.view[collectionName], id) ?? null;
}

export function selectTasks(state, storyId) {
  return state.view.tasksByStoryId.get(storyId) ?? NO_TASKS;
}

export function selectItemKey({ view }, item) {
  return view.project && item ? formatItemKey(view.project.key, item.number) : '';
}
