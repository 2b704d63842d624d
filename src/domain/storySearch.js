import { searchItems } from './search';

/**
 * Returns the stories that `task` can move to and that match `query`.
 * Those in the task's sprint come first. A closed sprint accepts no new items.
 * @param {{task: object, items: object[], sprints: object[], projectKey: string, query: string}} options
 */
export function findTargetStories({ task, items, sprints, projectKey, query }) {
  const closedSprintIds = new Set(
    sprints.filter((sprint) => sprint.state === 'closed').map((sprint) => sprint.id)
  );
  const stories = searchItems(items, query, projectKey).filter(
    (item) =>
      item.type === 'story' && item.id !== task.parentId && !closedSprintIds.has(item.sprintId)
  );
  return [
    ...stories.filter((story) => story.sprintId === task.sprintId),
    ...stories.filter((story) => story.sprintId !== task.sprintId),
  ];
}
