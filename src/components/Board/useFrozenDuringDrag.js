import { useContext, useState } from 'react';

import { IsDraggingContext } from './dragContexts';

/**
 * Returns the memoized `value` as it was at the lift until the drag ends, so that a teammate's
 * change cannot rearrange the board under the finger.
 */
export function useFrozenDuringDrag(value) {
  const isDragging = useContext(IsDraggingContext);
  const [snapshot, setSnapshot] = useState(null);
  if (isDragging !== (snapshot !== null)) setSnapshot(isDragging ? { value } : null);
  return isDragging && snapshot ? snapshot.value : value;
}
