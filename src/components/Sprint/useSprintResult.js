import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../hooks/useApi';
import { useProject } from '../../hooks/useProjectData';

/** Returns the query for what a closed sprint held. The result never changes, so it loads once. */
export function useSprintResult(sprintId) {
  const api = useApi();
  const project = useProject();
  return useQuery({
    queryKey: ['analytics', project.id, 'sprintResult', sprintId],
    queryFn: () => api.sprints.fetchResult(sprintId),
    staleTime: 'static',
  });
}
