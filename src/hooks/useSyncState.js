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

/** @returns {{isPending: boolean, updatedBy: string|null}} `updatedBy` won a recent conflict. */
export function useItemSyncState(id) {
  const isPending = useSyncStore((state) => selectIsPending(state, id));
  const updatedBy = useSyncStore((state) => state.conflicts[id]?.updatedBy ?? null);
  return { isPending, updatedBy };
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
