import { useTranslation } from 'react-i18next';

import { useActivity } from '../../hooks/useActivity';
import { useProject } from '../../hooks/useProjectData';
import { ActivityRow } from './ActivityRow';
import { DayFeed } from './DayFeed';

/**
 * The open project's activity, newest first and grouped by day. It fills its parent.
 * @param {{filter?: object, onOpenItem: (itemId: string) => void}} props See `useActivity`.
 */
export function ActivityFeed({ filter, onOpenItem }) {
  const { t } = useTranslation('activity');
  const project = useProject();
  const query = useActivity(project.id, filter);

  return (
    <DayFeed
      label={t('title')}
      query={query}
      rows={query.data}
      emptyState={{ icon: 'activity', title: t('empty.title'), message: t('empty.message') }}
      renderEntry={(activity, now) => (
        <ActivityRow
          activity={activity}
          projectKey={project.key}
          now={now}
          onOpenItem={onOpenItem}
        />
      )}
    />
  );
}
