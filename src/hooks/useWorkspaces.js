import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useDevice } from './useDevice';
import { INVITES_KEY } from './useInvites';

export const WORKSPACES_KEY = ['workspaces'];
export const getProjectsKey = (workspaceId) => ['projects', workspaceId];

const sortByName = (records) =>
  [...records].sort((first, second) => first.name.localeCompare(second.name));

/** Shows `record` at once. The refetch replaces any older request that would omit it. */
function addToList(queryClient, queryKey, record) {
  queryClient.setQueryData(queryKey, (records = []) => [
    ...records.filter(({ id }) => id !== record.id),
    record,
  ]);
  queryClient.invalidateQueries({ queryKey });
}

/** Hides a record at once, so that it cannot be opened before the refetch answers. */
export function removeFromList(queryClient, queryKey, recordId) {
  queryClient.setQueryData(queryKey, (records) => records?.filter(({ id }) => id !== recordId));
  queryClient.invalidateQueries({ queryKey });
}

/** Queries the user's workspaces, in name order. */
export function useWorkspaces() {
  const api = useApi();
  return useQuery({
    queryKey: WORKSPACES_KEY,
    queryFn: async () => (await api.workspaces.list()).data,
    select: sortByName,
  });
}

export function useWorkspace(workspaceId) {
  return useWorkspaces().data?.find(({ id }) => id === workspaceId) ?? null;
}

/** Queries a workspace's projects, in name order. */
export function useProjects(workspaceId) {
  const api = useApi();
  return useQuery({
    queryKey: getProjectsKey(workspaceId),
    queryFn: async () => (await api.projects.list(workspaceId)).data,
    select: sortByName,
  });
}

/** Each action needs a connection. Creating and joining resolve with the record. */
export function useWorkspaceActions() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { getTimeZone } = useDevice();

  return {
    async createWorkspace({ name }) {
      const workspace = await api.workspaces.create({ name: name.trim() });
      addToList(queryClient, WORKSPACES_KEY, workspace);
      return workspace;
    },

    async joinWorkspace(code) {
      const workspace = await api.invites.accept(code.trim());
      addToList(queryClient, WORKSPACES_KEY, workspace);
      queryClient.invalidateQueries({ queryKey: INVITES_KEY });
      return workspace;
    },

    async renameWorkspace(id, name) {
      addToList(queryClient, WORKSPACES_KEY, await api.workspaces.rename(id, name));
    },

    async createProject({ workspaceId, name, key }) {
      const fields = { workspaceId, name: name.trim(), key, timeZone: getTimeZone() };
      const project = await api.projects.create(fields);
      addToList(queryClient, getProjectsKey(workspaceId), project);
      queryClient.invalidateQueries({ queryKey: WORKSPACES_KEY });
      return project;
    },
  };
}
