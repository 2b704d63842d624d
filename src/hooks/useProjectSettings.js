import { useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useSyncClient } from './useSyncClient';
import { getProjectsKey, removeFromList } from './useWorkspaces';

/** Both actions need a connection and an admin, and resolve once the view shows the result. */
export function useProjectSettings(project) {
  const api = useApi();
  const sync = useSyncClient();
  const queryClient = useQueryClient();

  return {
    /** @param {{name?: string, timeZone?: string}} changes */
    updateProject: (changes) => sync.runOnlineWrite(() => api.projects.update(project.id, changes)),

    async deleteProject() {
      await sync.runOnlineWrite(() => api.projects.delete(project.id));
      removeFromList(queryClient, getProjectsKey(project.workspaceId), project.id);
    },
  };
}
