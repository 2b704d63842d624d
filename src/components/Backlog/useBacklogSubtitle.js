import { useTranslation } from 'react-i18next';

import { hasActiveFilter } from '../../domain/backlog';
import { sumPoints } from '../../domain/points';
import { useProject } from '../../hooks/useProjectData';

/** Returns "Web · 21 stories · 84 pts" for the result of `useBacklog`. */
export function useBacklogSubtitle({ openStories, storyCounts, view, filters }) {
  const { t } = useTranslation('backlog');
  const projectName = useProject()?.name;
  if (storyCounts[view] === 0) return projectName;

  const stories = t('common:stories', { count: storyCounts[view] });
  const points = t('common:pointsShort', { count: sumPoints(openStories) });
  // A phone's header has no room for the project's name beside "4 of 21 stories".
  const parts = hasActiveFilter(filters)
    ? [t('filteredCount', { matchCount: openStories.length, stories }), points]
    : [projectName, stories, points];
  return parts.join(' · ');
}
