/**
 * Returns the status to offer for `story` after one of its tasks moved to `taskStatus`.
 * @param {{status: string}} story
 * @param {{status: string}[]} tasks The story's tasks, after the move.
 * @param {string} taskStatus
 * @returns {'in_progress' | 'done' | null}
 */
export function getSuggestedStoryStatus(story, tasks, taskStatus) {
  if (story.status === 'done' || taskStatus === 'todo') return null;
  if (tasks.every((task) => task.status === 'done')) return 'done';
  return story.status === 'todo' ? 'in_progress' : null;
}
