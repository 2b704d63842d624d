import { useEffect, useState } from 'react';

import { useSyncStore } from './useSyncClient';
import { useConnection } from './useSyncState';

const CONFIRMATION_DURATION_MS = 3000;
const SETTLED_PHASES = ['idle', 'synced', 'reconnected'];

function selectOutage(previous, { status, pendingCount }, rejectedCount) {
  const wasSettled = SETTLED_PHASES.includes(previous.phase);
  // Online, an edit is pending for milliseconds. Only those left from an outage are reported.
  if (wasSettled && status === 'online') return previous;
  const hadChanges = pendingCount > 0 || (previous.hadChanges && !wasSettled);
  const initialRejectedCount = wasSettled ? rejectedCount : previous.initialRejectedCount;
  const outage = { hadChanges, initialRejectedCount };
  if (status !== 'online') return { ...outage, phase: status };
  if (pendingCount > 0) return { ...outage, phase: 'syncing' };
  const isEverythingStored = hadChanges && rejectedCount === initialRejectedCount;
  return { ...outage, phase: isEverythingStored ? 'synced' : 'reconnected' };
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
  const rejectedCount = useSyncStore((state) => state.rejectedCount);
  const outage = selectOutage(previous, connection, rejectedCount);
  const { phase } = outage;
  if (phase !== previous.phase || outage.hadChanges !== previous.hadChanges) setPrevious(outage);

  useEffect(() => {
    if (phase !== 'synced' && phase !== 'reconnected') return undefined;
    const timer = setTimeout(() => setPrevious(IDLE), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return { phase, pendingCount: connection.pendingCount };
}
