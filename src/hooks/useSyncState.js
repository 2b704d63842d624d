import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectConnectionStatus, selectIsPending, selectPendingCount } from '../store/selectors';
import { useSyncClient, useSyncStore } from './useSyncClient';

/** @returns {{status: 'online'|'offline'|'unreachable', pendingCount: number}} */
export function useConnection() {
  const status = useSyncStore(selectConnectionStatus);
  const pendingCount = useSyncStore(selectPendingCount);
  return { status, pendingCount };
}

export function useIsOnline() {
  return useSyncStore((state) => selectConnectionStatus(state) === 'online');
}

/** Whether the server has yet to acknowledge a change to the record. */
export function useIsPending(id) {
  return useSyncStore((state) => selectIsPending(state, id));
}

/** Online, a change is pending for milliseconds, and this stays false. */
export function useIsAwaitingConnection(id) {
  return useSyncStore(
    (state) => selectIsPending(state, id) && selectConnectionStatus(state) !== 'online'
  );
}

/** @returns {string|null} The name of the teammate who won a recent conflict on the item. */
export function useConflictWinner(itemId) {
  return useSyncStore((state) => state.conflicts[itemId]?.updatedBy ?? null);
}

/**
 * @param {string} [itemId] Without it, returns every unsaved text of the open project.
 * @returns {import('../sync/unsavedTexts').UnsavedText[]}
 */
export function useUnsavedTexts(itemId) {
  return useSyncStore(
    useShallow(({ unsavedTexts, projectId }) =>
      unsavedTexts.filter((text) =>
        itemId ? text.itemId === itemId : text.projectId === projectId
      )
    )
  );
}

/** Hands each notice to `onNotice` once, including earlier ones. docs/sync.md lists the types. */
export function useSyncNotices(onNotice) {
  const { store } = useSyncClient();
  const latestNotice = useSyncStore((state) => state.notices.at(-1));

  useEffect(() => {
    const { notices } = store.getState();
    if (notices.length === 0) return;
    store.setState({ notices: [] });
    notices.forEach((notice) => onNotice(notice));
  }, [store, latestNotice, onNotice]);
}
