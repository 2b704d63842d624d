import { createTimer } from './clock';

// A query key starts with its resource, followed by the project id if it belongs to a project.
const PROJECT_RESOURCES = ['activity', 'analytics', 'comments'];
const USER_RESOURCES = ['notifications'];
const LIST_RESOURCES = ['workspaces', 'projects'];

/** The project resources that an event makes stale, by the part of its type before the dot. */
const STALE_RESOURCES = {
  item: ['analytics'],
  sprint: ['analytics'],
  release: ['analytics'],
  project: ['analytics', 'activity'],
  activity: ['activity'],
  comment: ['comments', 'activity'],
};

/** Notifications quote their comment, and are removed or marked with it and with its item. */
const NOTIFICATION_EVENTS = [
  'notification.added',
  'notification.read',
  'comment.updated',
  'comment.deleted',
  'item.deleted',
];

const BATCH_INTERVAL_MS = 200;

function omitProjectRows(list, projectId) {
  if (!list) return list;
  const pages = list.pages.map((page) => ({
    ...page,
    data: page.data.filter((row) => row.projectId !== projectId),
  }));
  return { ...list, pages };
}

/** Marks queries stale after socket events. A burst of events refetches each query once. */
export function createQueryInvalidator({ queryClient, clock }) {
  const timer = createTimer(clock);
  const staleKeys = new Map();

  function invalidateStaleKeys() {
    staleKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    staleKeys.clear();
  }

  function markStale(resources, ...keySuffix) {
    for (const resource of resources) {
      const queryKey = [resource, ...keySuffix];
      staleKeys.set(queryKey.join(), queryKey);
    }
    if (!timer.isScheduled()) timer.schedule(invalidateStaleKeys, BATCH_INTERVAL_MS);
  }

  return {
    handleEvent({ type, projectId }) {
      const [subject] = type.split('.');
      markStale(STALE_RESOURCES[subject] ?? [], projectId);
      if (NOTIFICATION_EVENTS.includes(type)) markStale(USER_RESOURCES);
      if (type === 'project.updated' || type === 'workspace.changed') markStale(LIST_RESOURCES);
    },
    invalidateAll: () => markStale([...PROJECT_RESOURCES, ...USER_RESOURCES, ...LIST_RESOURCES]),
    invalidateProject: (projectId) => markStale(PROJECT_RESOURCES, projectId),
    removeProject(projectId) {
      for (const resource of PROJECT_RESOURCES) {
        queryClient.removeQueries({ queryKey: [resource, projectId] });
      }
      // Notifications quote the project's comments, and their refetch can fail.
      queryClient.setQueriesData({ queryKey: USER_RESOURCES }, (list) =>
        omitProjectRows(list, projectId)
      );
      markStale([...USER_RESOURCES, ...LIST_RESOURCES]);
    },
    stop: timer.cancel,
  };
}
