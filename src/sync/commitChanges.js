import { selectOverlayingMutations } from '../store/selectors';
import { getRecord } from '../store/sortedCollection';
import { buildView, EMPTY_VIEW } from '../store/view';
import { applyPendingMutations } from './mutationKinds';

/** A task is in its story's sprint, and is deleted with it. */
function alignTasksWithStories(items) {
  const { confirmed, overrides } = items;
  const taskIds = [];
  const movedStoryIds = new Set();
  overrides.forEach((item, id) => {
    const confirmedItem = confirmed.get(id);
    if (item?.type === 'task') taskIds.push(id);
    else if (confirmedItem?.type === 'story' && item?.sprintId !== confirmedItem.sprintId) {
      movedStoryIds.add(id);
    }
  });
  if (movedStoryIds.size > 0) {
    confirmed.forEach((item, id) => {
      if (movedStoryIds.has(item.parentId) && !overrides.has(id)) taskIds.push(id);
    });
  }
  for (const id of taskIds) {
    const task = getRecord(items, id);
    const story = getRecord(items, task.parentId);
    overrides.set(id, story && { ...task, sprintId: story.sprintId });
  }
}

function deriveView(previousView, state) {
  const { replica } = state;
  if (!replica) return EMPTY_VIEW;
  const mutations = selectOverlayingMutations(state);
  const overlayCollection = (name) =>
    applyPendingMutations(name, replica[name], mutations, replica);
  const items = overlayCollection('items');
  alignTasksWithStories(items);
  return buildView(previousView, {
    project: replica.project,
    members: overlayCollection('members'),
    items,
    sprints: overlayCollection('sprints'),
    releases: overlayCollection('releases'),
  });
}

/** Updates the store and its view in one step, so no subscriber sees them disagree. */
export function commitChanges(store, changes) {
  store.setState((state) => ({
    ...changes,
    view: deriveView(state.view, { ...state, ...changes }),
  }));
}
