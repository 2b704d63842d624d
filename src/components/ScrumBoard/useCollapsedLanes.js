import { useCallback, useState } from 'react';

import { isFinished } from '../../domain/status';

/** A lane is collapsed while its story is done, until the user chooses otherwise. */
export function useCollapsedLanes() {
  const [choices, setChoices] = useState({});
  const setLaneCollapsed = useCallback(
    (laneId, isCollapsed) => setChoices((current) => ({ ...current, [laneId]: isCollapsed })),
    []
  );
  const isLaneCollapsed = useCallback(
    ({ id, story }) => choices[id] ?? (story !== null && isFinished(story.status)),
    [choices]
  );
  return { isLaneCollapsed, setLaneCollapsed };
}
