import { isUnacknowledged, selectRecord } from '../store/selectors';
import { commitChanges } from './commitChanges';
import { createQueueStorage } from './createQueueStorage';
import { findDependentMutations, MUTATION_KINDS } from './mutationKinds';
import {
  collectUnsavedTexts,
  extractUnsavedTexts,
  isSuperseded,
  mergeUnsavedTexts,
  planRetry,
} from './unsavedTexts';

const CONFLICT_MARK_DURATION_MS = 60 * 60 * 1000;

function filterValues(object, predicate) {
  const entries = Object.entries(object);
  const keptEntries = entries.filter(([key, value]) => predicate(value, key));
  return keptEntries.length === entries.length ? object : Object.fromEntries(keptEntries);
}

/** Returns the title or name by which a notice refers to the target of `draft`. */
function findLabel(state, { kind, targetId, fields }) {
  const { collection } = MUTATION_KINDS[kind];
  const record = collection in state.view ? selectRecord(state, collection, targetId) : null;
  return record?.title ?? record?.name ?? fields.title ?? fields.name ?? null;
}

/** Holds the mutations, unsaved texts and conflict marks of one user, and keeps them stored. */
export function createMutationQueue({ store, storage, cache, clock, createId, userId, notify }) {
  let client = null;
  let isStored = true;
  const queueStorage = createQueueStorage({
    storage,
    getQueue: () => ({ ...store.getState(), client }),
    freeSpace: cache.evict,
  });

  async function save() {
    const isSaved = await queueStorage.save();
    const hasUnsentWork = store.getState().mutations.some(isUnacknowledged);
    if (!isSaved && isStored && hasUnsentWork) notify({ type: 'storageFailed' });
    isStored = isSaved || (isStored && !hasUnsentWork);
  }

  function updateQueue(changes) {
    commitChanges(store, changes);
    save();
  }

  async function load({ shouldReload }) {
    // Unreadable entries stay stored for the next launch. Each holds its own client id.
    const stored = await queueStorage.load().catch(() => null);
    const { conflicts = {}, unsavedTexts = [], mutations = [], lostCount = 0 } = stored ?? {};
    // Versions from before a sign-in mean nothing if the server was restored from a backup.
    const keptMutations = shouldReload ? mutations.filter(isUnacknowledged) : mutations;
    // A phone restored from another's backup must not keep writing under the same id.
    const storedId = shouldReload ? null : stored?.client?.id;
    client = {
      // Under another id, the next edit would conflict with the mutations that are still queued.
      id: keptMutations.at(-1)?.clientId ?? storedId ?? createId(),
      // The clock keeps the counter ahead of any sequence that was sent while storage failed.
      nextSequence: Math.max(
        stored?.client?.nextSequence ?? 1,
        (mutations.at(-1)?.sequence ?? 0) + 1,
        Math.floor(clock.now())
      ),
    };
    commitChanges(store, { conflicts, unsavedTexts, mutations: keptMutations });
    if (lostCount > 0) notify({ type: 'queueDamaged', lostCount });
  }

  /** @param {import('./mutationKinds').MutationDraft} draft */
  function enqueue(draft) {
    const state = store.getState();
    const mutation = {
      projectId: state.projectId,
      ...draft,
      ...MUTATION_KINDS[draft.kind].prepare?.(draft, state),
      clientId: client.id,
      sequence: client.nextSequence,
      userId,
      createdAt: new Date(clock.now()).toISOString(),
      label: findLabel(state, draft),
      acknowledgedVersion: null,
    };
    client = { ...client, nextSequence: client.nextSequence + 1 };
    updateQueue({
      mutations: [...state.mutations, mutation],
      conflicts: filterValues(state.conflicts, (_, itemId) => itemId !== draft.targetId),
    });
  }

  /** Drops the acknowledged mutations that both the open replica and the cache include. */
  function removeConfirmed() {
    const { mutations, projectId: openProjectId, replica } = store.getState();
    const remaining = mutations.filter((mutation) => {
      if (isUnacknowledged(mutation)) return true;
      const cursor = mutation.projectId === openProjectId ? (replica?.version ?? 0) : Infinity;
      const storedVersion = cache.getStoredVersion(mutation.projectId);
      return mutation.acknowledgedVersion > Math.min(cursor, storedVersion);
    });
    if (remaining.length < mutations.length) updateQueue({ mutations: remaining });
  }

  function remove(mutation) {
    updateQueue({ mutations: store.getState().mutations.filter((other) => other !== mutation) });
  }

  function acknowledge(mutation, version) {
    if (mutation.projectId === null) return remove(mutation);
    const acknowledged = { ...mutation, acknowledgedVersion: version };
    const { mutations } = store.getState();
    updateQueue({
      mutations: mutations.map((other) => (other === mutation ? acknowledged : other)),
    });
    removeConfirmed();
  }

  /** Reverts a mutation that the server refused, with its dependents, and keeps their text. */
  function reject(mutation, { code, status, field, body }) {
    const { mutations, unsavedTexts, conflicts, rejectedCount } = store.getState();
    const { kind, targetId, label } = mutation;
    const isConflict = code === 'item_conflict';
    const updatedBy = body.updatedBy?.displayName ?? null;
    const dependents = findDependentMutations(mutation, mutations);
    const reason = isConflict ? 'conflict' : 'refused';
    const removed = new Set([mutation, ...dependents]);
    const remaining = mutations.filter((other) => !removed.has(other));
    const outcome = { reason, updatedBy, refusedField: field };
    const texts = collectUnsavedTexts(mutation, dependents, outcome).filter(
      (text) => text.isCreate || !isSuperseded(text, remaining.filter(isUnacknowledged))
    );
    const conflict = { updatedBy, expiresAt: clock.now() + CONFLICT_MARK_DURATION_MS };

    updateQueue({
      mutations: remaining,
      rejectedCount: rejectedCount + removed.size,
      unsavedTexts: mergeUnsavedTexts(unsavedTexts, texts),
      conflicts: isConflict ? { ...conflicts, [targetId]: conflict } : conflicts,
    });
    const details = { label, hasUnsavedText: texts.length > 0 };
    if (isConflict) notify({ type: 'conflict', itemId: targetId, updatedBy, ...details });
    else notify({ type: 'writeFailed', kind, targetId, code, status, ...details });
  }

  return {
    load,
    save,
    enqueue,
    acknowledge,
    reject,
    remove,
    removeConfirmed,
    clear: queueStorage.clear,
    getClientId: () => client.id,

    /** Drops everything that belongs to a project, and returns the number of unsent mutations. */
    removeProject(projectId) {
      const { mutations, unsavedTexts, rejectedCount } = store.getState();
      const isKept = (entry) => entry.projectId !== projectId;
      const unsent = mutations.filter(
        (mutation) => !isKept(mutation) && isUnacknowledged(mutation)
      );
      updateQueue({
        mutations: mutations.filter(isKept),
        unsavedTexts: unsavedTexts.filter(isKept),
        rejectedCount: rejectedCount + unsent.length,
      });
      return unsent.length;
    },

    removeExpiredConflicts() {
      const { conflicts } = store.getState();
      updateQueue({
        conflicts: filterValues(conflicts, ({ expiresAt }) => expiresAt > clock.now()),
      });
    },

    /** Keeps text that cannot be sent, such as a description over the length limit. */
    keepUnsavedText({ itemId, field, text }) {
      const { projectId, unsavedTexts } = store.getState();
      const draft = { kind: 'updateItem', projectId, targetId: itemId, fields: { [field]: text } };
      const texts = extractUnsavedTexts(draft, { reason: 'refused' });
      updateQueue({ unsavedTexts: mergeUnsavedTexts(unsavedTexts, texts) });
    },

    /** Keeps the text of a comment that was being written when its item was deleted. */
    keepOrphanedComment({ itemId, text }) {
      const { projectId, unsavedTexts } = store.getState();
      const fields = { itemId, body: text };
      const draft = { kind: 'createComment', projectId, targetId: createId(), fields };
      const texts = extractUnsavedTexts(draft, { reason: 'itemDeleted' });
      updateQueue({ unsavedTexts: mergeUnsavedTexts(unsavedTexts, texts) });
    },

    retryUnsavedText(id) {
      const { drafts, remainingTexts } = planRetry(store.getState().unsavedTexts, id);
      drafts.forEach(enqueue);
      updateQueue({ unsavedTexts: remainingTexts });
    },

    discardUnsavedText(id) {
      updateQueue({ unsavedTexts: store.getState().unsavedTexts.filter((text) => text.id !== id) });
    },
  };
}
