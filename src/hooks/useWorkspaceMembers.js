import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useSyncClient } from './useSyncClient';
import { removeFromList, WORKSPACES_KEY } from './useWorkspaces';

const MEMBERS_KEY = ['members'];

const sortByDisplayName = (members) =>
  [...members].sort((first, second) => first.displayName.localeCompare(second.displayName));

/** Queries a workspace's members for a screen that has no open project to read them from. */
export function useWorkspaceMembers(workspaceId) {
  const api = useApi();
  return useQuery({
    queryKey: [...MEMBERS_KEY, workspaceId],
    queryFn: async () => (await api.members.list(workspaceId)).data,
    select: sortByDisplayName,
  });
}

/** Both actions send the queue first, because they can end the right that a queued write needs. */
export function useMemberActions() {
  const api = useApi();
  const sync = useSyncClient();
  const queryClient = useQueryClient();

  const runWrite = (request) =>
    sync.runOnlineWrite(request).finally(() => {
      queryClient.invalidateQueries({ queryKey: MEMBERS_KEY });
      queryClient.invalidateQueries({ queryKey: WORKSPACES_KEY });
    });

  return {
    updateRole: (member, role) => runWrite(() => api.members.updateRole(member, role)),

    async removeMember(member) {
      await runWrite(() => api.members.remove(member));
      if (member.userId === sync.userId)
        removeFromList(queryClient, WORKSPACES_KEY, member.workspaceId);
    },
  };
}
