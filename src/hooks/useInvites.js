import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi';

export const INVITES_KEY = ['invites'];

/** Queries a workspace's pending invites, expired ones included. */
export function useInvites(workspaceId) {
  const api = useApi();
  return useQuery({
    queryKey: [...INVITES_KEY, workspaceId],
    queryFn: async () => (await api.invites.list(workspaceId)).data,
  });
}

/** Queries the invites to the user's address. They do not name their workspace. */
export function useReceivedInvites() {
  const api = useApi();
  return useQuery({
    queryKey: [...INVITES_KEY, 'received'],
    queryFn: async () => (await api.invites.listReceived()).data,
  });
}

/** Each action needs a connection. A code is only returned, and never enters the stored cache. */
export function useInviteActions() {
  const api = useApi();
  const queryClient = useQueryClient();

  // Also after a failure: a refusal suggests a stale list, and a timed-out write may be stored.
  const refetchAfter = (request) =>
    request.finally(() => {
      queryClient.invalidateQueries({ queryKey: INVITES_KEY });
    });

  return {
    createInvite: (workspaceId, email) =>
      refetchAfter(api.invites.create(workspaceId, email.trim())),
    resendInvite: (id) => refetchAfter(api.invites.resend(id)),
    deleteInvite: (id) => refetchAfter(api.invites.delete(id)),
  };
}
