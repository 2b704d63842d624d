import assert from 'node:assert';
import { compareByRank } from '../../src/domain/rank';

const TEXT_FIELDS = ['title', 'description', 'name'];
// The server moves a rank that collides, and unplans an item whose sprint has closed.
const ADJUSTED_FIELDS = ['rank', 'sprintId'];

const serializeRecords = (records) =>
  Array.from(records, (record) => JSON.stringify(record, Object.keys(record).sort()));
const isAccepted = ({ response }) => response.status < 300;

function assertSameRecords(actual, expected, description) {
  const [actualTexts, expectedTexts] = [actual, expected].map((records) =>
    serializeRecords(records).sort()
  );
  assert.deepStrictEqual(actualTexts, expectedTexts, `${description} differ from the server's`);
}

/** At every step, a device's confirmed records are the server's records at its cursor. */
export function checkReplica(device, project) {
  const { replica } = device.getState();
  if (!replica) return;
  const expected = project.replicasByVersion.get(replica.version);
  for (const name of ['items', 'sprints']) {
    const isSame = (record) =>
      record.updatedAt && record.updatedAt === expected[name].get(record.id)?.updatedAt;
    if (replica[name].size === expected[name].size && [...replica[name].values()].every(isSame))
      continue;
    const description = `${device.name}'s ${name} at version ${replica.version}`;
    assertSameRecords(replica[name].values(), expected[name].values(), description);
  }
}

/** Compares what `device` shows with a full load. */
export function checkView(device, { items, sprints }) {
  const { view } = device.getState();
  const listIds = (records) => records.map(({ id }) => id).join();
  const rankedItems = [...items].sort(compareByRank);
  assertSameRecords(view.items.list, items, `${device.name}'s items`);
  assertSameRecords(view.sprints.list, sprints, `${device.name}'s sprints`);
  assert.equal(listIds(view.items.list), listIds(rankedItems), `${device.name}'s order differs`);
  for (const { id } of items) {
    const tasks = rankedItems.filter(({ parentId }) => parentId === id);
    assert.equal(
      listIds(view.tasksByStoryId.get(id) ?? []),
      listIds(tasks),
      `tasks of ${id} differ`
    );
  }
}

/** Returns the server's writes, each with its device, and with its edit if it was queued. */
function joinWrites({ project, devices }) {
  return project.writes.map((write) => {
    const { deviceName, headers } = write.request;
    const device = devices.find(({ name }) => name === deviceName);
    return {
      ...write,
      device,
      edit: device.editLog.editsBySequence.get(Number(headers['Client-Sequence'])),
    };
  });
}

function checkNoDuplicates(writes, { project, items }) {
  const appliedEdits = writes
    .filter(({ edit, before, after }) => edit && before !== after)
    .map(({ edit }) => edit);
  assert.equal(new Set(appliedEdits).size, appliedEdits.length, 'an edit was applied twice');
  const createdIds = appliedEdits
    .filter(({ kind }) => kind === 'createItem')
    .map(({ targetId }) => targetId);
  assert.equal(new Set(createdIds).size, createdIds.length, 'an item was created twice');
  // The project starts with one story.
  assert.equal(project.nextNumber, createdIds.length + 2, 'a number was skipped or used twice');
  assert.equal(new Set(items.map(({ rank }) => rank)).size, items.length, 'two items share a rank');
}

/** A repeat of an accepted edit gets the first response, unless a later edit has overtaken it. */
function checkRepeats(writes) {
  const firstResponses = new Map();
  for (const { edit, response } of writes) {
    if (!edit || response.data.includes('stale_sequence')) continue;
    const summary = `${response.status} ${response.headers['project-version']} ${response.data}`;
    if (!firstResponses.has(edit) && isAccepted({ response })) firstResponses.set(edit, summary);
    assert.equal(
      summary,
      firstResponses.get(edit) ?? summary,
      `edit ${edit.sequence} was run again`
    );
  }
}

function checkEditsSettled(device, writes) {
  const edits = [...device.editLog.editsBySequence.values()];
  const wasApplied = (edit) =>
    writes.some(
      (write) =>
        write.edit === edit &&
        (isAccepted(write) || (edit.kind === 'deleteItem' && write.response.status === 404))
    );
  const lastEditsByTextId = new Map();
  for (const edit of edits) {
    const isSettled = wasApplied(edit) || edit.isReported || edit.durability === 'interrupted';
    assert.ok(isSettled, `${device.name}'s edit ${edit.sequence} was neither applied nor reported`);
    TEXT_FIELDS.filter((field) => field in edit.fields).forEach((field) =>
      lastEditsByTextId.set(`${edit.targetId}:${field}`, { edit, text: edit.fields[field] })
    );
  }

  const offeredTexts = device.getState().unsavedTexts.map(({ text }) => text);
  for (const { edit, text } of lastEditsByTextId.values()) {
    const isKept =
      wasApplied(edit) || offeredTexts.includes(text) || edit.durability === 'interrupted';
    assert.ok(isKept, `${device.name}'s "${text}" was neither stored nor offered back`);
  }
  const staleNotice = device.editLog.notices.find(({ code }) => code === 'stale_sequence');
  assert.ok(!staleNotice, `${device.name} sent an edit again after the one that follows it`);
}

/** Returns the last write before `write` that changed `field` of its item. */
function findLastChange(writes, write, field) {
  const { targetId } = write.edit;
  return writes.slice(0, writes.indexOf(write)).findLast(({ before, after }) => {
    const previous = before.items.get(targetId);
    return previous && previous[field] !== after.items.get(targetId)?.[field];
  });
}

/** An update conflicts if, and only if, it would replace another device's change unseen. */
function checkUpdate(writes, write) {
  const { edit, device, before, after, response } = write;
  const isConflict = response.data.includes('item_conflict');
  if (!isConflict && before === after) return;
  const unseenChanges = Object.entries(edit.fields)
    .filter(([field, value]) => before.items.get(edit.targetId)[field] !== value)
    .map(([field]) => findLastChange(writes, write, field))
    .filter(
      (change) => change && change.device !== device && change.after.version > edit.seenVersion
    );
  const description = `${device.name}'s edit ${edit.sequence}`;

  if (isConflict) {
    const { updatedBy } = JSON.parse(response.data);
    const isEditor = (change) => change.device.account.user.id === updatedBy.id;
    assert.ok(
      unseenChanges.some(isEditor),
      `${description} wrongly blames ${updatedBy.displayName}`
    );
    return;
  }
  assert.equal(unseenChanges.length, 0, `${description} overwrote a change that it had not seen`);
  for (const [field, value] of Object.entries(edit.fields)) {
    if (ADJUSTED_FIELDS.includes(field)) continue;
    assert.equal(
      after.items.get(edit.targetId)[field],
      value,
      `${description} did not set ${field}`
    );
  }
}

/** Checks a finished schedule. `fullLoad` is the server's final state. */
export function checkHistory(simulation, fullLoad) {
  const writes = joinWrites(simulation);
  checkNoDuplicates(writes, fullLoad);
  checkRepeats(writes);
  simulation.devices.forEach((device) => checkEditsSettled(device, writes));
  writes
    .filter(({ edit }) => edit?.kind === 'updateItem')
    .forEach((write) => checkUpdate(writes, write));
}
