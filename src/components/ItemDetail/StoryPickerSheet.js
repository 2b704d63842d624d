import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatItemKey } from '../../domain/itemKey';
import { findTargetStories } from '../../domain/storySearch';
import { useChangeStatus } from '../../hooks/useChangeStatus';
import { useItems, useProject, useSprints } from '../../hooks/useProjectData';
import { useSheetItem } from '../Item/useSheetItem';
import { OptionRow, SheetContent, Text, TextField, useOverlay } from '../ui';

const MAX_RESULT_COUNT = 20;

/** @param {{taskId: string}} props Moves the task to the chosen story. */
export function StoryPickerSheet({ taskId }) {
  const { t } = useTranslation('item');
  const { closeSheet } = useOverlay();
  const changeStatus = useChangeStatus();
  const project = useProject();
  const items = useItems();
  const sprints = useSprints();
  const { item: task, subtitle } = useSheetItem(taskId);
  const [query, setQuery] = useState('');
  if (!task) return null;

  const stories = findTargetStories({ task, items, sprints, projectKey: project.key, query });
  const hiddenCount = stories.length - MAX_RESULT_COUNT;

  function describeStory(story) {
    const sprint = sprints.find(({ id }) => id === story.sprintId);
    return `${formatItemKey(project.key, story.number)} · ${sprint?.name ?? t('noSprint')}`;
  }

  function handleSelect(story) {
    closeSheet();
    changeStatus(taskId, task.status, { parentId: story.id });
  }

  return (
    <SheetContent
      title={t('story.change')}
      subtitle={subtitle}
      toolbar={
        <TextField
          isInSheet
          isLabelHidden
          label={t('story.search')}
          placeholder={t('story.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      }>
      {stories.slice(0, MAX_RESULT_COUNT).map((story) => (
        <OptionRow
          key={story.id}
          title={story.title}
          subtitle={describeStory(story)}
          onPress={() => handleSelect(story)}
        />
      ))}
      {hiddenCount > 0 && (
        <Text color="secondaryText">{t('story.more', { count: hiddenCount })}</Text>
      )}
      {stories.length === 0 && (
        <Text color="secondaryText">{t(query.trim() ? 'story.noMatch' : 'story.none')}</Text>
      )}
    </SheetContent>
  );
}
