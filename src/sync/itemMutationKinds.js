import { getAllowedStatuses, getNextDoneAt, isFinished } from '../domain/status';
import { selectOverlayingMutations, selectRecord } from '../store/selectors';

const TEXT_FIELDS = ['title', 'description'];

/** Returns the item that the server will store for a create, without its number. */
function buildPendingItem({ targetId, projectId, fields, userId, createdAt }) {
  return {
    id: targetId,
    projectId,
    number: null,
    description: '',
    status: getAllowedStatuses(fields.type)[0],
    assigneeId: null,
    points: null,
    severity: fields.type === 'issue' ? 'medium' : null,
    parentId: null,
    sprintId: null,
    releaseId: null,
    createdBy: userId,
    createdAt,
    updatedAt: null,
    doneAt: isFinished(fields.status) ? createdAt : null,
    commentCount: 0,
    ...fields,
  };
}

/** Returns `item` after an update, with the changes that follow from its new status. */
function applyItemUpdate(item, { fields, createdAt }, sprints) {
  const next = { ...item, ...fields };
  next.doneAt = getNextDoneAt(item, next.status, createdAt);
  const isReopened = isFinished(item.status) && !isFinished(next.status);
  if (isReopened && item.type !== 'task' && sprints.get(next.sprintId)?.state === 'closed') {
    next.sprintId = null;
  }
  return next;
}

// `updatedAt` has a fixed width, so it orders as text; Date would drop its microseconds.
// Null stands for the creation time.
function pickOlderInstant(first, second) {
  if (first === null || second === null) return null;
  return first <= second ? first : second;
}

/**
 * Returns the oldest of `seenAt` and the bases of the pending edits of `fieldNames`. A pending
 * value hides a teammate's change to that field, so the user has not seen it.
 */
export function selectEditBase(state, itemId, fieldNames, seenAt) {
  return selectOverlayingMutations(state)
    .filter(({ kind, targetId }) => kind === 'updateItem' && targetId === itemId)
    .filter(({ fields }) => fieldNames.some((field) => field in fields))
    .map((mutation) => mutation.baseUpdatedAt)
    .reduce(pickOlderInstant, seenAt);
}

function prepareItemUpdate(draft, state) {
  const item = selectRecord(state, 'items', draft.targetId);
  // Not from `item`: a pending delete, which the server can still refuse, hides it from the view.
  const { baseUpdatedAt = state.replica?.items.get(draft.targetId)?.updatedAt ?? null } = draft;
  const isFinishingStory = item?.type === 'story' && isFinished(draft.fields.status);
  return {
    baseUpdatedAt: selectEditBase(state, draft.targetId, Object.keys(draft.fields), baseUpdatedAt),
    finishedInSprintId: isFinishingStory && !('sprintId' in draft.fields) ? item.sprintId : null,
  };
}

/** @type {Object<string, import('./mutationKinds').MutationKind>} */
export const ITEM_MUTATION_KINDS = {
  createItem: {
    collection: 'items',
    isCreate: true,
    textFields: TEXT_FIELDS,
    send: (api, { targetId, projectId, fields }, position) =>
      api.items.create({ id: targetId, projectId, ...fields }, position),
    overlay: (item, mutation) => item ?? buildPendingItem(mutation),
    onAcknowledged({ fields }, item, { notify }) {
      if (fields.sprintId && item.sprintId === null) {
        notify({ type: 'createdUnplanned', itemId: item.id, label: item.title });
      }
      if (fields.releaseId && item.releaseId === null) {
        notify({ type: 'createdWithoutRelease', itemId: item.id, label: item.title });
      }
    },
  },
  updateItem: {
    collection: 'items',
    textFields: TEXT_FIELDS,
    prepare: prepareItemUpdate,
    send: (api, { targetId, fields, baseUpdatedAt }, position) =>
      api.items.update(targetId, { ...fields, updatedAt: baseUpdatedAt }, position),
    overlay: (item, mutation, { sprints }) => item && applyItemUpdate(item, mutation, sprints),
    onAcknowledged({ finishedInSprintId }, item, { notify }) {
      if (finishedInSprintId && item.sprintId !== finishedInSprintId) {
        notify({ type: 'finishedOutsideSprint', itemId: item.id, label: item.title });
      }
    },
  },
  deleteItem: {
    collection: 'items',
    isDelete: true,
    send: (api, { targetId }, position) => api.items.delete(targetId, position),
    overlay: () => undefined,
  },
};
