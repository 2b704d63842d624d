import { useTranslation } from 'react-i18next';

import { NewItemBar } from '../Item/NewItemBar';
import { Text } from '../ui';

/**
 * Adds tasks to `story`, or stories to `sprint` when `story` is null.
 *
 * @param {object} props
 * @param {(laneId: string) => void} props.onAdded Receives the lane of the new item.
 */
export function BoardQuickAdd({ sprint, story, onAdded, onClose }) {
  const { t } = useTranslation('board');
  const type = story ? 'task' : 'story';
  const link = story ? { parentId: story.id } : { sprintId: sprint.id };

  return (
    <NewItemBar
      label={t(`quickAdd.${type}.label`)}
      placeholder={t(`quickAdd.${type}.placeholder`)}
      fields={{ type, ...link }}
      onAdded={(itemId) => onAdded(story ? story.id : itemId)}
      onClose={onClose}>
      <Text variant="smallCard" color="secondaryText" numberOfLines={1}>
        {t(`quickAdd.${type}.destination`, { name: story ? story.title : sprint.name })}
      </Text>
    </NewItemBar>
  );
}
