import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, useLatestCallback, useOverlay } from '../ui';
import { LaneMenuSheet } from './LaneMenuSheet';
import { useMoveCard } from './useMoveCard';
import { useOpenItem } from './useOpenItem';

/**
 * Builds the value of BoardActionsContext.
 *
 * @param {object} options
 * @param {import('../../domain/sprintLanes').Lane[]} options.lanes
 * @param {(laneId: string, isCollapsed: boolean) => void} options.setLaneCollapsed Must be stable.
 * @param {(story: object) => void} options.onAddTask
 */
export function useBoardActions({ lanes, setLaneCollapsed, onAddTask }) {
  const { t } = useTranslation('board');
  const openItem = useOpenItem();
  const { openSheet } = useOverlay();
  const moveCard = useMoveCard();
  const stories = lanes.flatMap((lane) => lane.story ?? []);

  const openLaneMenu = useLatestCallback((story) =>
    openSheet(
      <LaneMenuSheet
        story={story}
        storyIds={stories.map(({ id }) => id)}
        onMove={(placement) => moveCard(story, { placement })}
        onAddTask={() => onAddTask(story)}
      />
    )
  );

  const openStoryPicker = useLatestCallback((task) => {
    const options = stories.map((story) => ({
      key: story.id,
      title: story.title,
      isSelected: story.id === task.parentId,
      onPress: () => moveCard(task, { storyId: story.id }),
    }));
    openSheet(<MenuSheet title={t('move.toStory')} subtitle={task.title} options={options} />);
  });

  return useMemo(
    () => ({ moveCard, openItem, openLaneMenu, openStoryPicker, setLaneCollapsed }),
    [moveCard, openItem, openLaneMenu, openStoryPicker, setLaneCollapsed]
  );
}
