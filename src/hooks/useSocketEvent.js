import { useEffect } from 'react';
import { useSyncClient } from './useSyncClient';

/** Calls `handler` with each socket message `{type, projectId, version, data}` of `type`. */
export function useSocketEvent(type, handler) {
  const sync = useSyncClient();
  useEffect(
    () => sync.subscribeToEvents((message) => message.type === type && handler(message)),
    [sync, type, handler]
  );
}
