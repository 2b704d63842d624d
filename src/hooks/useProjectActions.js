import { useSyncClient } from './useSyncClient';

/** Returns the open project's actions. The object and its functions are stable. */
export function useProjectActions() {
  return useSyncClient().actions;
}
