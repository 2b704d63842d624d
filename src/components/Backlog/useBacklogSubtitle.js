import { useTranslation } from 'react-i18next';

import { hasActiveFilter } from '../../domain/backlog';
import { sumPoints } from '../../domain/points';
import { useProject } from '../../hooks/useProjectData';

// A longer name would push the points out of a phone's header, so the key replaces it.
const MAX_PROJECT_NAME_LENGTH = 6;

/** Returns "Web · 21 stories · 84 pts" for the result of `useBacklog`. */
export function useBacklogSubtitle({ openStories, storyCounts, view, filters }) {
  const { t } = useTranslation('backlog');
  const project = useProject();
  if (!project || storyCounts[view] === 0) return project?.name;

  const projectLabel = project.name.length > MAX_PROJECT_NAME_LENGTH ? project.key : project.name;
  const stories = t('common:stories', { count: storyCounts[view] });
  const points = t('common:pointsShort', { count: sumPoints(openStories) });
  // A phone's header has no room for the project's name beside "4 of 21 stories".
  const parts = hasActiveFilter(filters)
    ? [t('filteredCount', { matchCount: openStories.length, stories }), points]
    : [projectLabel, stories, points];
  return parts.join(' · ');
}
