import { buildItem, buildSprint } from '../../test/builders';
import { flushPromises } from '../../test/manualClock';
import { buildMany, setUpSync } from '../../test/syncHarness';

const buildStories = (...titles) => titles.map((title) => buildItem({ title }));

describe('the view', () => {
  it('shows a new story at the bottom at once, and its number once stored', async () => {
    const { phone } = await setUpSync({ items: buildStories('A') });

    const id = phone.createItem({ type: 'story', title: ' B ' });
    expect(phone.listTitles()).toEqual(['A', 'B']);
    expect(phone.getItemKey(phone.getItem(id))).toBe('WEB-…');

    await flushPromises();
    expect(phone.getItemKey(phone.getItem(id))).toBe('WEB-2');
  });

  it('keeps the identity of records and task lists that an edit does not touch', async () => {
    const [edited, other] = buildStories('A', 'B');
    const task = buildItem({ type: 'task', parentId: other.id });
    const { phone } = await setUpSync({ items: [edited, other, task] });
    const [otherBefore, tasksBefore] = [phone.getItem(other.id), phone.getTasks(other.id)];

    phone.updateItem(edited.id, { points: 5 });
    await flushPromises();

    expect(phone.getItem(other.id)).toBe(otherBefore);
    expect(phone.getTasks(other.id)).toBe(tasksBefore);
  });

  it("moves a story's tasks into its sprint at once", async () => {
    const [story, sprint] = [buildItem(), buildSprint()];
    const task = buildItem({ type: 'task', parentId: story.id });
    const { phone } = await setUpSync({ items: [story, task], sprints: [sprint] });

    phone.updateItem(story.id, { sprintId: sprint.id });

    expect(phone.getItem(task.id).sprintId).toBe(sprint.id);
  });

  it("lists a task under its new story, in that story's sprint", async () => {
    const sprint = buildSprint();
    const [source, target] = [buildItem(), buildItem({ sprintId: sprint.id })];
    const task = buildItem({ type: 'task', parentId: source.id });
    const { phone } = await setUpSync({ items: [source, target, task], sprints: [sprint] });

    phone.updateItem(task.id, { parentId: target.id });

    expect(phone.getTasks(source.id)).toEqual([]);
    expect(phone.getTasks(target.id)).toMatchObject([{ id: task.id, sprintId: sprint.id }]);
  });

  it("hides a deleted story's tasks at once", async () => {
    const story = buildItem();
    const task = buildItem({ type: 'task', parentId: story.id });
    const { phone } = await setUpSync({ items: [story, task] });

    phone.deleteItem(story.id);

    expect(phone.listItems()).toEqual([]);
  });

  it('takes a reopened story out of its closed sprint at once', async () => {
    const sprint = buildSprint({ state: 'closed' });
    const story = buildItem({ status: 'done', sprintId: sprint.id });
    const { phone } = await setUpSync({ items: [story], sprints: [sprint] });

    phone.updateItem(story.id, { status: 'todo' });

    expect(phone.getItem(story.id)).toMatchObject({ sprintId: null, doneAt: null });
  });

  it('sends nothing for an edit that changes no value', async () => {
    const story = buildItem({ points: 3 });
    const { phone } = await setUpSync({ items: [story] });

    phone.updateItem(story.id, { points: 3 });

    expect(phone.sync.getPendingCount()).toBe(0);
  });
});

describe('ranking', () => {
  it('keeps a drop in a filtered list behind the hidden stories after a restart', async () => {
    const items = buildMany(6, (index) => buildItem({ title: `T${index + 1}` }));
    const { phone, fakeApi } = await setUpSync({ items });

    phone.moveItem(items[5].id, { beforeId: items[3].id });
    const restarted = await phone.restart({ shouldReload: true });

    expect(restarted.listTitles()).toEqual(['T1', 'T2', 'T3', 'T6', 'T4', 'T5']);
    expect(fakeApi.listRequests('PATCH /items/{id}')).toHaveLength(1);
  });

  it('gives two offline drops into one gap one order, with room between them', async () => {
    const [first, last, x, y, z] = buildStories('First', 'Last', 'X', 'Y', 'Z');
    const { phone, addPhone, teammateUser } = await setUpSync({ items: [first, last, x, y, z] });
    const otherPhone = await addPhone({ user: teammateUser });
    await Promise.all([phone.setOnline(false), otherPhone.setOnline(false)]);

    phone.moveItem(x.id, { afterId: first.id });
    otherPhone.moveItem(y.id, { afterId: first.id });
    await phone.setOnline(true);
    await otherPhone.setOnline(true);
    phone.moveItem(z.id, { afterId: x.id });
    await flushPromises();

    expect(phone.listTitles()).toEqual(['First', 'X', 'Z', 'Y', 'Last']);
    expect(otherPhone.listTitles()).toEqual(phone.listTitles());
  });

  it('drops a story between two that have the same rank', async () => {
    const items = ['a0', 'a0', 'a1'].map((rank, index) => buildItem({ rank, title: `T${index}` }));
    const { phone } = await setUpSync({ items });

    phone.moveItem(items[2].id, { afterId: items[0].id });
    await flushPromises();

    expect(phone.listTitles()).toEqual(['T0', 'T2', 'T1']);
  });

  it('applies the other changes of a move whose anchor was deleted', async () => {
    const story = buildItem();
    const { phone } = await setUpSync({ items: [story] });

    phone.moveItem(story.id, { afterId: 'deleted', status: 'done' });

    expect(phone.getItem(story.id)).toMatchObject({ status: 'done', rank: story.rank });
  });
});

describe('sprints and releases', () => {
  const dates = { startDate: '2027-03-08', endDate: '2027-03-19' };

  it('stores a release that was created, edited and planned into offline', async () => {
    const story = buildItem();
    const { phone, fakeApi } = await setUpSync({ items: [story] });
    await phone.setOnline(false);

    const releaseId = phone.createRelease({ name: 'Release 1', startDate: '2027-03-01' });
    phone.updateRelease(releaseId, { dueDate: '2027-06-01' });
    phone.updateItem(story.id, { releaseId });
    const shownOffline = phone.getRelease(releaseId);
    await phone.setOnline(true);

    expect(fakeApi.db.releases.get(releaseId)).toEqual(shownOffline);
    expect(fakeApi.getItem(story.id).releaseId).toBe(releaseId);
  });

  it('sends the queue before it starts a sprint, and then shows the result', async () => {
    const story = buildItem({ points: 5 });
    const { phone } = await setUpSync({ items: [story] });

    const sprintId = phone.createSprint({ name: 'Sprint 1', ...dates });
    phone.updateItem(story.id, { sprintId });
    await phone.startSprint(sprintId);

    expect(phone.getSprint(sprintId)).toMatchObject({ state: 'active', committedPoints: 5 });
  });

  it('does not close a sprint while a queued edit cannot be sent', async () => {
    const sprint = buildSprint({ state: 'active' });
    const story = buildItem({ sprintId: sprint.id });
    const { phone, fakeApi } = await setUpSync({ items: [story], sprints: [sprint] });
    fakeApi.setOffline(true);

    phone.updateItem(story.id, { status: 'done' });

    await expect(phone.closeSprint(sprint.id, null)).rejects.toMatchObject({ kind: 'network' });
    expect(fakeApi.db.sprints.get(sprint.id).state).toBe('active');
  });

  it.each([
    [
      'createdUnplanned',
      (phone, { sprintId }) => phone.createItem({ type: 'story', title: 'A', sprintId }),
    ],
    ['finishedOutsideSprint', (phone, { id }) => phone.updateItem(id, { status: 'done' })],
  ])('reports %s for an offline edit in a sprint that has closed', async (type, edit) => {
    const sprint = buildSprint({ state: 'active' });
    const story = buildItem({ title: 'A', sprintId: sprint.id });
    const { phone, teammate } = await setUpSync({ items: [story], sprints: [sprint] });
    await phone.setOnline(false);

    edit(phone, story);
    await teammate.sprints.close(sprint.id, null);
    await phone.setOnline(true);

    expect(phone.getState().notices).toMatchObject([{ type, label: 'A' }]);
  });
});

it("does not conflict with its own sprint close when the close's response is lost", async () => {
  const [active, next] = [buildSprint({ state: 'active' }), buildSprint()];
  const story = buildItem({ sprintId: active.id });
  const { phone, fakeApi } = await setUpSync({ items: [story], sprints: [active, next] });
  fakeApi.failNext('POST /sprints/{id}/close', { kind: 'lostResponse' });
  const closing = phone.closeSprint(active.id).catch(() => {});
  const baseUpdatedAt = phone.getItem(story.id).updatedAt;
  await closing;

  phone.updateItem(story.id, { sprintId: next.id }, { baseUpdatedAt });
  await flushPromises();

  expect(fakeApi.getItem(story.id).sprintId).toBe(next.id);
});

it('keeps a title that won a conflict while the user was already typing the next one', async () => {
  const story = buildItem();
  const { phone, fakeApi, teammate } = await setUpSync({ items: [story] });
  const releaseRequests = fakeApi.holdRequests('PATCH /items/{id}');
  phone.updateItem(story.id, { title: 'Mine' });
  await teammate.updateItem(story.id, { title: 'Theirs' });
  await flushPromises();
  const baseUpdatedAt = phone.getEditBase(phone.getItem(story.id), 'title');
  releaseRequests();
  await flushPromises();

  phone.updateItem(story.id, { title: 'Mine, edited' }, { baseUpdatedAt });
  await flushPromises();

  expect(fakeApi.getItem(story.id).title).toBe('Theirs');
});

it('stores an edit that was queued behind a delete that the server refuses', async () => {
  const story = buildItem();
  const { phone, fakeApi, teammate } = await setUpSync({ items: [story] });
  await teammate.updateItem(story.id, { title: 'Seen' });
  await flushPromises();
  fakeApi.failNext('DELETE /items/{id}', { status: 500 });

  phone.deleteItem(story.id);
  phone.updateItem(story.id, { title: 'Mine' });
  await flushPromises();

  expect(fakeApi.getItem(story.id).title).toBe('Mine');
});
