import { ItemQuickAdd } from '../Board/ItemQuickAdd';

/**
 * Adds tasks to `story`, or stories to `sprint` when `story` is null.
 *
 * @param {object} props
 * @param {(laneId: string) => void} props.onAdded Receives the lane of the new item.
 */
export function BoardQuickAdd({ sprint, story, onAdded, onClose }) {
  return (
    <ItemQuickAdd
      type={story ? 'task' : 'story'}
      fields={story ? { parentId: story.id } : { sprintId: sprint.id }}
      destinationName={story ? story.title : sprint.name}
      onAdded={(itemId) => onAdded(story ? story.id : itemId)}
      onClose={onClose}
    />
  );
}
