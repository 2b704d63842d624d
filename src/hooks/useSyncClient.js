import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const SyncContext = createContext(null);

/** @returns {ReturnType<import('../sync/createSyncClient').createSyncClient>} */
export function useSyncClient() {
  return useContext(SyncContext);
}

/**
 * Re-renders when the identity of the selected value changes.
 * @param {(state: import('../store/createSyncStore').SyncState) => any} selector
 */
export function useSyncStore(selector) {
  return useStore(useSyncClient().store, selector);
}
