import { calculateMoveRanks, getRankBetween } from '../domain/rank';
import { selectItemKey, selectRecord, selectTasks } from '../store/selectors';
import { selectEditBase } from './itemMutationKinds';

/** Drops undefined values, and trims a title or name as the server does. */
function normalizeFields(fields) {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => [field, ['title', 'name'].includes(field) ? value.trim() : value])
  );
}

/** A task follows its story's planning, so the server refuses these fields for one. */
function omitTaskPlanning(type, fields) {
  return type === 'task' ? { ...fields, sprintId: undefined, releaseId: undefined } : fields;
}

/** Creates what the screens can do to the open project. Only the async actions need a connection. */
export function createProjectActions({ api, store, createId, enqueue, runOnlineWrite }) {
  const getItem = (id) => selectRecord(store.getState(), 'items', id);
  const getItems = () => store.getState().view.items.list;

  function enqueueCreate(kind, fields) {
    const targetId = createId();
    enqueue({ kind, targetId, fields: normalizeFields(fields) });
    return targetId;
  }

  /** Sends only the fields that differ, so that the rest cannot overwrite a teammate's change. */
  function enqueueUpdate(draft, collection, changes) {
    const record = selectRecord(store.getState(), collection, draft.targetId);
    const entries = Object.entries(normalizeFields(changes)).filter(
      ([field, value]) => record?.[field] !== value
    );
    if (entries.length > 0) enqueue({ ...draft, fields: Object.fromEntries(entries) });
  }

  /** @param {{baseUpdatedAt?: string|null}} [options] The item's `updatedAt` when editing began. */
  function updateItem(id, changes, { baseUpdatedAt } = {}) {
    const draft = { kind: 'updateItem', targetId: id, baseUpdatedAt };
    enqueueUpdate(draft, 'items', omitTaskPlanning(getItem(id)?.type, changes));
  }

  return {
    getItem,
    getTasks: (storyId) => selectTasks(store.getState(), storyId),
    getSprint: (id) => selectRecord(store.getState(), 'sprints', id),
    getRelease: (id) => selectRecord(store.getState(), 'releases', id),
    getItemKey: (item) => selectItemKey(store.getState(), item),
    /** Returns the `baseUpdatedAt` for an edit of `field` that begins now and is saved later. */
    getEditBase: (item, field) =>
      selectEditBase(store.getState(), item.id, [field], item.updatedAt),
    updateItem,

    /** Appends an item to the project's order, and returns its id. */
    createItem(fields) {
      const rank = fields.rank ?? getRankBetween(getItems().at(-1)?.rank ?? null, null);
      return enqueueCreate('createItem', { ...omitTaskPlanning(fields.type, fields), rank });
    },

    /** Ranks an item directly after or before another, in the same write as `changes`. */
    moveItem(id, { afterId, beforeId, ...changes }, options) {
      const [moved, ...displaced] = calculateMoveRanks(getItems(), id, { afterId, beforeId });
      updateItem(id, moved ? { ...changes, rank: moved.rank } : changes, options);
      displaced.forEach((item) => updateItem(item.id, { rank: item.rank }));
    },

    deleteItem: (id) => enqueue({ kind: 'deleteItem', targetId: id, fields: {} }),

    createSprint: (fields) => enqueueCreate('createSprint', fields),
    updateSprint: (id, changes) =>
      enqueueUpdate({ kind: 'updateSprint', targetId: id }, 'sprints', changes),
    startSprint: (id) => runOnlineWrite((position) => api.sprints.start(id, position)),
    closeSprint: (id, targetSprintId = null) =>
      runOnlineWrite((position) => api.sprints.close(id, targetSprintId, position)),
    deleteSprint: (id) => runOnlineWrite((position) => api.sprints.delete(id, position)),

    createRelease: (fields) => enqueueCreate('createRelease', fields),
    updateRelease: (id, changes) =>
      enqueueUpdate({ kind: 'updateRelease', targetId: id }, 'releases', changes),
    /** Unfinished items move to `options.targetReleaseId`, or stay when that key is absent. */
    markReleased: (id, options) =>
      runOnlineWrite((position) => api.releases.markReleased(id, options, position)),
    deleteRelease: (id) => runOnlineWrite((position) => api.releases.delete(id, position)),
  };
}
