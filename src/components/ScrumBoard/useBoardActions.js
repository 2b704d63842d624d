import { useMemo } from 'react';

import { useOpenItem } from '../../hooks/useOpenItem';
import { useMoveCard } from '../Board/useMoveCard';
import { useLatestCallback, useOverlay } from '../ui';
import { LaneMenuSheet } from './LaneMenuSheet';

/**
 * Builds the value of BoardActionsContext.
 *
 * @param {object} options
 * @param {import('../../domain/sprintLanes').Lane[]} options.lanes
 * @param {object} options.collapsedLanes From `useCollapsedLanes`.
 * @param {(story: object) => void} options.onAddTask
 */
export function useBoardActions({ lanes, collapsedLanes, onAddTask }) {
  const openItem = useOpenItem();
  const { openSheet } = useOverlay();
  const moveCard = useMoveCard();

  const openLaneMenu = useLatestCallback((story) =>
    openSheet(
      <LaneMenuSheet
        story={story}
        storyIds={lanes.flatMap((lane) => lane.story?.id ?? [])}
        onMove={(placement) => moveCard(story, { placement })}
        onAddTask={() => onAddTask(story)}
      />
    )
  );

  return useMemo(
    () => ({ moveCard, openItem, openLaneMenu, ...collapsedLanes }),
    [moveCard, openItem, openLaneMenu, collapsedLanes]
  );
}
