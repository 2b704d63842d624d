import { shallow } from 'zustand/vanilla/shallow';
import { selectOverlayingMutations } from '../store/selectors';
import { buildView, EMPTY_VIEW } from '../store/view';
import { applyPendingMutations } from './mutationKinds';

/** A task is in its story's sprint, and is deleted with it. */
function alignTasksWithStories(items) {
  items.forEach((item, id) => {
    if (item.type !== 'task') return;
    const story = items.get(item.parentId);
    if (!story) items.delete(id);
    else if (story.sprintId !== item.sprintId) items.set(id, { ...item, sprintId: story.sprintId });
  });
}

function deriveView(previous, next) {
  const { replica } = next;
  if (!replica) return EMPTY_VIEW;
  const mutations = selectOverlayingMutations(next);
  if (replica === previous.replica && shallow(mutations, selectOverlayingMutations(previous))) {
    return previous.view;
  }
  const sprints = applyPendingMutations('sprints', replica.sprints, mutations);
  const items = applyPendingMutations('items', replica.items, mutations, { sprints });
  if (mutations.length > 0) alignTasksWithStories(items);
  return buildView(previous.view, {
    project: replica.project,
    members: new Map(replica.members),
    items,
    sprints,
    releases: applyPendingMutations('releases', replica.releases, mutations),
  });
}

/** Updates the store and its view in one step, so no subscriber sees them disagree. */
export function commitChanges(store, changes) {
  store.setState((state) => ({ ...changes, view: deriveView(state, { ...state, ...changes }) }));
}
