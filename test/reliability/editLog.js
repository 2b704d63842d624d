import { isUnacknowledged, selectOverlayingMutations } from '../../src/store/selectors';

/**
 * What one user did and was told, kept outside the app so that a restart does not erase it.
 *
 * @typedef {import('../../src/sync/mutationKinds').Mutation & {seenVersion: number,
 *   durability: 'unknown'|'stored'|'interrupted', isReported: boolean}} Edit
 *   `seenVersion` is the last project version whose value of the edited fields the user saw. An
 *   edit is `interrupted`, and may be lost, if the app was killed while storage was still writing.
 */
export function createEditLog() {
  /** @type {Map<number, Edit>} */
  const editsBySequence = new Map();
  const notices = [];
  let queuedSequences = [];

  function findSeenVersion(mutation, state) {
    const hidingVersions = selectOverlayingMutations(state)
      .filter(({ kind, targetId }) => kind === 'updateItem' && targetId === mutation.targetId)
      .filter(({ sequence }) => sequence < mutation.sequence)
      .filter(({ fields }) => Object.keys(fields).some((field) => field in mutation.fields))
      .map(({ sequence }) => editsBySequence.get(sequence).seenVersion);
    return Math.min(state.replica.version, ...hidingVersions);
  }

  /** The notice of a refused create also covers the edits that depend on it. */
  function isCoveredBy(edit, { type, kind, targetId, itemId }) {
    if (type === 'conflict') return itemId === edit.targetId;
    return type === 'writeFailed' && (targetId === edit.targetId || kind.startsWith('create'));
  }

  return {
    editsBySequence,
    notices,

    /** Records what changed in a step. As the app's toast does, it takes the new notices. */
    recordStep({ store }, storage) {
      const state = store.getState();
      for (const mutation of state.mutations) {
        if (editsBySequence.has(mutation.sequence)) continue;
        const seenVersion = findSeenVersion(mutation, state);
        const edit = { ...mutation, seenVersion, durability: 'unknown', isReported: false };
        editsBySequence.set(mutation.sequence, edit);
      }

      const sequences = state.mutations.filter(isUnacknowledged).map(({ sequence }) => sequence);
      for (const sequence of queuedSequences.filter((queued) => !sequences.includes(queued))) {
        const edit = editsBySequence.get(sequence);
        edit.isReported ||= state.notices.some((notice) => isCoveredBy(edit, notice));
      }
      queuedSequences = sequences;
      notices.push(...state.notices);
      if (state.notices.length > 0) store.setState({ notices: [] });
      if (storage.isIdle()) resolveDurability('stored');
    },

    recordRestart: () => resolveDurability('interrupted'),
  };

  function resolveDurability(durability) {
    editsBySequence.forEach((edit) => {
      if (edit.durability === 'unknown') edit.durability = durability;
    });
  }
}
