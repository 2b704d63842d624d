import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { validateTitle } from '../../domain/validation';
import { useProjectActions } from '../../hooks/useProjectActions';
import { QuickAddBar, Text } from '../ui';

/**
 * Adds tasks to `story`, or stories to `sprint` when `story` is null.
 *
 * @param {object} props
 * @param {(laneId: string) => void} props.onAdded Receives the lane of the new item.
 */
export function BoardQuickAdd({ sprint, story, onAdded, onClose }) {
  const { t } = useTranslation('board');
  const { createItem } = useProjectActions();
  const type = story ? 'task' : 'story';

  function addItem(title) {
    const link = story ? { parentId: story.id } : { sprintId: sprint.id };
    const itemId = createItem({ type, title, ...link });
    AccessibilityInfo.announceForAccessibility(t('added', { title }));
    onAdded(story ? story.id : itemId);
  }

  return (
    <QuickAddBar
      label={t(`quickAdd.${type}.label`)}
      placeholder={t(`quickAdd.${type}.placeholder`)}
      validate={validateTitle}
      onSubmit={addItem}
      onClose={onClose}>
      <Text variant="smallCard" color="secondaryText" numberOfLines={1}>
        {t(`quickAdd.${type}.destination`, { name: story ? story.title : sprint.name })}
      </Text>
    </QuickAddBar>
  );
}
