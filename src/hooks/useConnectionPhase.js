import { useEffect, useState } from 'react';

import { useConnection } from './useSyncState';

const CONFIRMATION_DURATION_MS = 3000;

function selectPhase(previous, { status, pendingCount }) {
  const hadChanges = pendingCount > 0 || (previous.hadChanges && previous.phase !== 'synced');
  if (status !== 'online') return { phase: status, hadChanges };
  // Online, an edit is pending for milliseconds. Only those left from an outage are reported.
  if (['idle', 'synced', 'reconnected'].includes(previous.phase)) return previous;
  if (pendingCount > 0) return { phase: 'syncing', hadChanges };
  return { phase: hadChanges ? 'synced' : 'reconnected', hadChanges };
}

const IDLE = { phase: 'idle', hadChanges: false };

/**
 * Follows an outage from its start until shortly after its last change has synced.
 * @returns {{pendingCount: number,
 *   phase: 'idle' | 'offline' | 'unreachable' | 'syncing' | 'synced' | 'reconnected'}}
 */
export function useConnectionPhase() {
  const connection = useConnection();
  const [previous, setPrevious] = useState(IDLE);
  const { phase, hadChanges } = selectPhase(previous, connection);
  if (phase !== previous.phase || hadChanges !== previous.hadChanges) {
    setPrevious({ phase, hadChanges });
  }

  useEffect(() => {
    if (phase !== 'synced' && phase !== 'reconnected') return undefined;
    const timer = setTimeout(() => setPrevious(IDLE), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return { phase, pendingCount: connection.pendingCount };
}
