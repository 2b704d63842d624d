import { getRecord } from '../store/sortedCollection';
import { COMMENT_MUTATION_KINDS } from './commentMutationKinds';
import { ITEM_MUTATION_KINDS } from './itemMutationKinds';
import { NOTIFICATION_MUTATION_KINDS } from './notificationMutationKinds';

/**
 * @typedef {object} MutationDraft
 * @property {string} kind A key of `MUTATION_KINDS`.
 * @property {string} targetId The record that it creates, changes or deletes.
 * @property {object} fields
 * @property {string|null} [projectId] Defaults to the open project. Null for a write that has no
 *   project version.
 *
 * @typedef {MutationDraft & {clientId: string, sequence: number, userId: string, createdAt: string,
 *   label: string|null, acknowledgedVersion: number|null}} Mutation
 *
 * @typedef {object} MutationKind
 * @property {string} collection The records that it overlays.
 * @property {(api, mutation, position) => Promise<{data: any, version: number|null}>} send
 * @property {(record, mutation, context) => object|undefined} [overlay] Returns the record as
 *   the server will store it. Undefined, as argument or result, is a record that does not exist.
 * @property {boolean} [isCreate] If it fails, so do the mutations that refer to its target.
 * @property {boolean} [isDelete] A 404 counts as success.
 * @property {string[]} [textFields] Typed text that is kept when the write fails.
 * @property {(draft, state) => object} [prepare] Properties to add when it is queued.
 * @property {(mutation, data, {notify, queryClient}) => void} [onAcknowledged]
 */

/** The fields through which a mutation depends on the create of another record. */
const REFERENCE_FIELDS = ['parentId', 'itemId', 'sprintId', 'releaseId'];

const SPRINT_DEFAULTS = {
  goal: '',
  state: 'planned',
  startedAt: null,
  closedAt: null,
  committedPoints: null,
  totalPoints: null,
  donePoints: null,
};
const RELEASE_DEFAULTS = { dueDate: null, state: 'open', releasedAt: null };

function defineCreate(collection, textFields, defaults) {
  return {
    collection,
    textFields,
    isCreate: true,
    send: (api, { targetId, projectId, fields }, position) =>
      api[collection].create({ id: targetId, projectId, ...fields }, position),
    overlay: (record, { targetId, projectId, fields }) =>
      record ?? { id: targetId, projectId, ...defaults, ...fields },
  };
}

function defineUpdate(collection, textFields) {
  return {
    collection,
    textFields,
    send: (api, { targetId, fields }, position) =>
      api[collection].update(targetId, fields, position),
    overlay: (record, { fields }) => record && { ...record, ...fields },
  };
}

/** @type {Object<string, MutationKind>} */
export const MUTATION_KINDS = {
  ...ITEM_MUTATION_KINDS,
  ...COMMENT_MUTATION_KINDS,
  ...NOTIFICATION_MUTATION_KINDS,
  createSprint: defineCreate('sprints', ['name', 'goal'], SPRINT_DEFAULTS),
  updateSprint: defineUpdate('sprints', ['name', 'goal']),
  createRelease: defineCreate('releases', ['name'], RELEASE_DEFAULTS),
  updateRelease: defineUpdate('releases', ['name']),
};

/**
 * Overlays mutations on records from the replica or from the query cache. Read the result with
 * `getRecord`, or sort it with `reconcileCollection`.
 *
 * @param {string} collection
 * @param {Map<string, object>} confirmed Records by id.
 * @param {Mutation[]} mutations
 * @param {object} [context] Passed to each kind's `overlay`.
 * @returns {{confirmed: Map<string, object>, overrides: Map<string, object|undefined>}}
 */
export function applyPendingMutations(collection, confirmed, mutations, context) {
  const records = { confirmed, overrides: new Map() };
  for (const mutation of mutations) {
    const kind = MUTATION_KINDS[mutation.kind];
    if (kind.collection !== collection) continue;
    const record = kind.overlay(getRecord(records, mutation.targetId), mutation, context);
    records.overrides.set(mutation.targetId, record);
  }
  return records;
}

/** Returns the mutations that cannot succeed without `failed`, directly or through another. */
export function findDependentMutations(failed, mutations) {
  if (!MUTATION_KINDS[failed.kind].isCreate) return [];
  const missingIds = new Set([failed.targetId]);
  return mutations.filter(({ kind, sequence, targetId, fields }) => {
    const referencedIds = [targetId, ...REFERENCE_FIELDS.map((field) => fields[field])];
    const isDependent =
      sequence > failed.sequence && referencedIds.some((id) => missingIds.has(id));
    if (isDependent && MUTATION_KINDS[kind].isCreate) missingIds.add(targetId);
    return isDependent;
  });
}
