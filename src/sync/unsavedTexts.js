import { MUTATION_KINDS } from './mutationKinds';

/**
 * Typed text that the server did not store. A record has at most one for each field.
 *
 * @typedef {object} UnsavedText
 * @property {string} id
 * @property {string} projectId
 * @property {string|null} itemId Null for the text of a record that is not an item.
 * @property {string} field
 * @property {string} text
 * @property {'conflict'|'refused'|'itemDeleted'} reason
 * @property {string|null} updatedBy Whose change stood, after a conflict.
 * @property {boolean} isCreate The record itself was refused, so no card shows it.
 * @property {import('./mutationKinds').MutationDraft[]} drafts What a retry queues.
 * @property {string|null} rootId The refused create whose retry includes this text.
 */

const OPTIONAL_REFERENCE_FIELDS = ['sprintId', 'releaseId', 'assigneeId'];

const getTextId = (targetId, field) => `${targetId}:${field}`;

function convertToDraft({ kind, projectId, targetId, fields }) {
  return { kind, projectId, targetId, fields };
}

/** @returns {UnsavedText[]} One for each text field of `mutation` that is not empty. */
export function extractUnsavedTexts(mutation, { reason, updatedBy = null }) {
  const { collection, textFields = [], isCreate = false } = MUTATION_KINDS[mutation.kind];
  const { projectId, targetId, fields } = mutation;
  return textFields
    .filter((field) => fields[field])
    .map((field) => ({
      id: getTextId(targetId, field),
      projectId,
      itemId: collection === 'items' ? targetId : null,
      field,
      text: fields[field],
      reason,
      updatedBy,
      isCreate,
      drafts: [
        convertToDraft({ ...mutation, fields: isCreate ? fields : { [field]: fields[field] } }),
      ],
      rootId: null,
    }));
}

/** Whether one of `laterMutations` holds a newer text for the same field. */
export function isSuperseded({ id, field }, laterMutations) {
  return laterMutations.some(
    ({ targetId, fields }) => field in fields && getTextId(targetId, field) === id
  );
}

/** A refused create stays in its text when newer text arrives: nothing else can retry it. */
function replaceText(previous, next) {
  if (!previous?.isCreate || previous.rootId || next.isCreate) return next;
  return { ...previous, text: next.text, drafts: [...previous.drafts, ...next.drafts] };
}

/** Returns `unsavedTexts` plus `added`; the later of two texts for one field is kept. */
export function mergeUnsavedTexts(unsavedTexts, added) {
  const textsById = new Map(unsavedTexts.map((text) => [text.id, text]));
  added.forEach((text) => textsById.set(text.id, replaceText(textsById.get(text.id), text)));
  return Array.from(textsById.values());
}

/** A retry that named the deleted sprint, release or member again would be refused again. */
function omitRefusedReference(mutation, refusedField) {
  if (!OPTIONAL_REFERENCE_FIELDS.includes(refusedField)) return mutation;
  const entries = Object.entries(mutation.fields).filter(([field]) => field !== refusedField);
  return { ...mutation, fields: Object.fromEntries(entries) };
}

/**
 * Returns the texts of a failed mutation and its dependents. The first text of a refused create
 * retries them all, since the dependents need the record that it creates.
 */
export function collectUnsavedTexts(failed, dependents, outcome) {
  const mutations = [omitRefusedReference(failed, outcome.refusedField), ...dependents];
  const texts = mergeUnsavedTexts(
    [],
    mutations.flatMap((mutation) => extractUnsavedTexts(mutation, outcome))
  );
  if (!MUTATION_KINDS[failed.kind].isCreate || texts.length === 0) return texts;
  const [root, ...others] = texts;
  return [
    { ...root, isCreate: true, drafts: mutations.map(convertToDraft) },
    ...others.map((text) => ({ ...text, rootId: root.id })),
  ];
}

/** Returns the drafts that retry the text `id`, and the texts that remain afterwards. */
export function planRetry(unsavedTexts, id) {
  const findText = (textId) => unsavedTexts.find((text) => text.id === textId);
  const root = findText(findText(id)?.rootId) ?? findText(id);
  if (!root) return { drafts: [], remainingTexts: unsavedTexts };
  const remainingTexts = unsavedTexts.filter((text) => text !== root && text.rootId !== root.id);
  return { drafts: root.drafts, remainingTexts };
}
