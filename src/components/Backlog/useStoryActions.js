import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getMoveTargets, MOVE_DIRECTIONS } from '../../domain/backlog';
import { getMovePosition } from '../../domain/reorder';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useUndoMove } from '../../hooks/useUndoMove';
import { PlanSheet } from '../Plan/PlanSheet';
import { useLatestCallback, useOverlay } from '../ui';
import { StoryMenuSheet } from './StoryMenuSheet';

/**
 * What a row's swipe, menu and accessibility actions do. The result is stable, so that a change
 * of `stories` renders no other row.
 * @param {object[]} stories The visible open stories.
 */
export function useStoryActions(stories) {
  const { t } = useTranslation('backlog');
  const navigation = useNavigation();
  const { openSheet, showToast } = useOverlay();
  const { getItem, getItemKey, moveItem } = useProjectActions();
  const undoMove = useUndoMove();
  const getStories = useLatestCallback(() => stories);

  return useMemo(() => {
    function moveStory(id, direction) {
      const toIndex = getMoveTargets(getStories(), id)[direction];
      const position = getMovePosition(getStories(), id, toIndex);
      if (!position) return;

      const story = getItem(id);
      moveItem(id, position);
      const movedStory = getItem(id);
      showToast({
        message: t(`moved.${direction}`, { key: getItemKey(story), position: toIndex + 1 }),
        actionLabel: t('common:undo'),
        onAction: () => undoMove(story, movedStory),
      });
    }

    function planStory(id) {
      openSheet(<PlanSheet itemIds={[id]} />);
    }

    function openMenu(id) {
      openSheet(
        <StoryMenuSheet
          story={getItem(id)}
          directions={Object.keys(getMoveTargets(getStories(), id))}
          onMove={moveStory}
          onPlan={planStory}
        />
      );
    }

    function openStory(id) {
      navigation.navigate('ItemDetail', { itemId: id });
    }

    const accessibilityActions = [
      ...MOVE_DIRECTIONS.map((name) => ({ name, label: t(`move.${name}`) })),
      { name: 'plan', label: t('plan:title') },
      { name: 'more', label: t('common:more') },
    ];

    return { moveStory, planStory, openMenu, openStory, accessibilityActions };
  }, [t, navigation, openSheet, showToast, getStories, getItem, getItemKey, moveItem, undoMove]);
}
