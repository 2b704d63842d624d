import { useTranslation } from 'react-i18next';

import { useDeleteItem } from '../../hooks/useDeleteItem';
import { useItemKey } from '../../hooks/useProjectData';
import { MenuSheet } from '../ui';

const MOVE_ICONS = {
  top: 'chevrons-up',
  up: 'chevron-up',
  down: 'chevron-down',
  bottom: 'chevrons-down',
};

/**
 * @param {object} props
 * @param {object} props.story
 * @param {string[]} props.directions The directions in which the story can move.
 * @param {(id: string, direction: string) => void} props.onMove
 * @param {(id: string) => void} props.onPlan
 */
export function StoryMenuSheet({ story, directions, onMove, onPlan }) {
  const { t } = useTranslation('backlog');
  const itemKey = useItemKey(story);
  const { canDeleteItem, confirmDeleteItem } = useDeleteItem();

  const options = [
    ...directions.map((direction) => ({
      title: t(`move.${direction}`),
      icon: MOVE_ICONS[direction],
      onPress: () => onMove(story.id, direction),
    })),
    { title: t('plan:title'), icon: 'calendar', onPress: () => onPlan(story.id) },
    canDeleteItem(story) && {
      title: t('item:delete.story'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => confirmDeleteItem(story),
    },
  ];
  return <MenuSheet title={story.title} subtitle={itemKey} options={options} />;
}
