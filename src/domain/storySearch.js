import { formatItemKey } from './itemKey';

/**
 * Returns the stories that `task` can move to and that match `query` by key or title.
 * Those in the task's sprint come first. A closed sprint accepts no new items.
 * @param {{task: object, items: object[], sprints: object[], projectKey: string, query: string}} options
 */
export function findTargetStories({ task, items, sprints, projectKey, query }) {
  const closedSprintIds = new Set(
    sprints.filter((sprint) => sprint.state === 'closed').map((sprint) => sprint.id)
  );
  const searchText = query.trim().toLowerCase();
  const stories = items.filter(
    (item) =>
      item.type === 'story' &&
      item.id !== task.parentId &&
      !closedSprintIds.has(item.sprintId) &&
      `${formatItemKey(projectKey, item.number)} ${item.title}`.toLowerCase().includes(searchText)
  );
  return [
    ...stories.filter((story) => story.sprintId === task.sprintId),
    ...stories.filter((story) => story.sprintId !== task.sprintId),
  ];
}
