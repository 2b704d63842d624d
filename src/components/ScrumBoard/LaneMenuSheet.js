import { useTranslation } from 'react-i18next';

import { useItemKey } from '../../hooks/useProjectData';
import { AssigneePickerSheet } from '../Item/AssigneePickerSheet';
import { PlanSheet } from '../Plan/PlanSheet';
import { MenuSheet, useOverlay } from '../ui';

/**
 * @param {object} props
 * @param {object} props.story
 * @param {string[]} props.storyIds The visible lanes, from the top.
 * @param {(placement: {afterId?: string, beforeId?: string}) => void} props.onMove
 * @param {() => void} props.onAddTask
 */
export function LaneMenuSheet({ story, storyIds, onMove, onAddTask }) {
  const { t } = useTranslation('board');
  const { openSheet } = useOverlay();
  const itemKey = useItemKey(story);
  const index = storyIds.indexOf(story.id);
  const countBelow = storyIds.length - index - 1;
  const createMove = (name, icon, placement) => ({
    title: t(`move.${name}`),
    icon,
    onPress: () => onMove(placement),
  });
  return (
    <MenuSheet
      title={story.title}
      subtitle={itemKey}
      options={[
        { title: t('addTask'), icon: 'plus', onPress: onAddTask },
        {
          title: t('assign'),
          icon: 'user',
          onPress: () => openSheet(<AssigneePickerSheet itemId={story.id} />),
        },
        {
          title: t('planTo'),
          icon: 'calendar',
          onPress: () => openSheet(<PlanSheet itemIds={[story.id]} />),
        },
        index > 1 && createMove('top', 'chevrons-up', { beforeId: storyIds[0] }),
        index > 0 && createMove('up', 'chevron-up', { beforeId: storyIds[index - 1] }),
        countBelow > 0 && createMove('down', 'chevron-down', { afterId: storyIds[index + 1] }),
        countBelow > 1 && createMove('bottom', 'chevrons-down', { afterId: storyIds.at(-1) }),
      ]}
    />
  );
}
