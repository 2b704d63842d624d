import { useState } from 'react';
import { createStore } from 'zustand';

import { isFinished } from '../../domain/status';

/** A lane is collapsed while its story is done, until the user chooses otherwise. */
export function selectIsLaneCollapsed(choices, { id, story }) {
  return choices[id] ?? (story !== null && isFinished(story.status));
}

/** Holds the user's choices in a store, so that a choice renders only its own lane. */
export function useCollapsedLanes() {
  const [collapsedLanes] = useState(() => {
    const collapseStore = createStore(() => ({}));
    return {
      collapseStore,
      setLaneCollapsed: (laneId, isCollapsed) => collapseStore.setState({ [laneId]: isCollapsed }),
    };
  });
  return collapsedLanes;
}
