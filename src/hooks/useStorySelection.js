import { useCallback, useState } from 'react';

/**
 * Multi-selection over `stories`. A selected story that leaves `stories` is not counted.
 * @param {object[]} stories
 */
export function useStorySelection(stories) {
  // null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);

  const toggleStory = useCallback((id) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  return {
    isSelecting: selectedIds !== null,
    selectedIds,
    selectedStories: selectedIds ? stories.filter((story) => selectedIds.has(story.id)) : [],
    toggleStory,
    startSelecting: useCallback(() => setSelectedIds(new Set()), []),
    stopSelecting: useCallback(() => setSelectedIds(null), []),
  };
}
