import { buildItem } from '../../test/builders';
import { flushPromises } from '../../test/manualClock';
import { buildMany, setUpSync } from '../../test/syncHarness';

async function setUpOfflineStory() {
  const story = buildItem({ title: 'A' });
  const setup = await setUpSync({ items: [story] });
  await setup.phone.setOnline(false);
  return { story, ...setup };
}

it('delivers offline work in order after the app is killed, with no conflict', async () => {
  const { story, phone, fakeApi, project } = await setUpOfflineStory();
  const id = phone.createItem({ type: 'story', title: 'B' });
  phone.createItem({ type: 'task', title: 'Task', parentId: id });
  phone.updateItem(id, { points: 5 });
  phone.moveItem(id, { beforeId: story.id, status: 'in_progress' });
  phone.moveItem(id, { afterId: story.id, status: 'done' });

  const restarted = await phone.restart();

  const expected = [{ title: 'A' }, { points: 5, status: 'done' }, { parentId: id }];
  expect(fakeApi.listItems(project.id)).toMatchObject(expected);
  expect(restarted.listItems()).toEqual(fakeApi.listItems(project.id));
  expect(restarted.getState()).toMatchObject({ conflicts: {}, notices: [], mutations: [] });
});

it('replays 1,000 edits in order, writing a bounded amount for each', async () => {
  const { story, phone, fakeApi } = await setUpOfflineStory();
  const titles = buildMany(1000, (index) => `Title ${index}`);
  for (const title of titles) {
    phone.updateItem(story.id, { title });
    await flushPromises();
  }

  const restarted = await phone.restart();

  expect(fakeApi.listRequests('PATCH /items/{id}').map(({ body }) => body.title)).toEqual(titles);
  expect(phone.storage.writtenCharacterCount / titles.length).toBeLessThan(1000);
  expect(restarted.storage.writtenCharacterCount / titles.length).toBeLessThan(2000);
  expect(restarted.storage.listKeys(':mutation:')).toEqual([]);
});

it('does not send a mutation before it is stored', async () => {
  const { story, phone, fakeApi } = await setUpOfflineStory();
  phone.storage.remainingChangeCount = 0;

  phone.updateItem(story.id, { points: 5 });
  await phone.setOnline(true);

  expect(fakeApi.listRequests('PATCH /items/{id}')).toEqual([]);
});

it('has one request in flight', async () => {
  const { story, phone, fakeApi } = await setUpOfflineStory();
  fakeApi.holdRequests('PATCH /items/{id}');
  phone.updateItem(story.id, { points: 5 });
  phone.updateItem(story.id, { points: 8 });

  await phone.setOnline(true);
  await phone.sync.refresh();

  expect(fakeApi.listRequests('PATCH /items/{id}')).toHaveLength(1);
});

it('shows an acknowledged edit after an offline restart that precedes its pull', async () => {
  const { story, phone, fakeApi } = await setUpOfflineStory();
  phone.updateItem(story.id, { points: 5 });
  fakeApi.holdRequests('GET /projects/{id}/changes');
  const withoutEvents = await phone.restart({ createSocket: () => ({ close() {} }) });

  const restarted = await withoutEvents.restart({ isOnline: false });

  expect(restarted.getItem(story.id).points).toBe(5);
  expect(restarted.sync.getPendingCount()).toBe(0);
});

it.each(buildMany(24, (index) => index))(
  'loses and repeats nothing when killed after %i storage changes of a replay',
  async (changeCount) => {
    const { story, phone, fakeApi, project } = await setUpOfflineStory();
    phone.updateItem(phone.createItem({ type: 'story', title: 'B' }), { points: 3 });
    phone.updateItem(story.id, { title: 'C' });
    await flushPromises();
    phone.storage.remainingChangeCount = changeCount;
    await phone.setOnline(true);

    const offline = await phone.restart({ isOnline: false });
    expect(offline.listItems()).toMatchObject([{ title: 'C' }, { title: 'B', points: 3 }]);

    await offline.setOnline(true);
    expect(offline.listItems()).toEqual(fakeApi.listItems(project.id));
    expect(offline.getState()).toMatchObject({ notices: [], mutations: [] });
  }
);

it('evicts the cache when the queue does not fit', async () => {
  const { story, phone, fakeApi } = await setUpOfflineStory();
  phone.storage.capacity = phone.storage.countCharacters();

  phone.updateItem(story.id, { points: 5 });
  await phone.restart();

  expect(fakeApi.getItem(story.id).points).toBe(5);
});

it('warns once, and still sends, when nothing can be stored', async () => {
  const { story, phone, fakeApi } = await setUpOfflineStory();
  phone.storage.capacity = 0;

  phone.updateItem(story.id, { points: 5 });
  await phone.setOnline(true);

  expect(phone.getState().notices).toEqual([{ type: 'storageFailed' }]);
  expect(fakeApi.getItem(story.id).points).toBe(5);
});

it('does not reuse a sequence that was sent but never stored', async () => {
  const { story, phone, fakeApi, clock } = await setUpOfflineStory();
  phone.storage.capacity = 0;
  phone.updateItem(story.id, { points: 5 });
  await phone.setOnline(true);
  await clock.advance(1000);

  const restarted = await phone.restart();
  restarted.updateItem(story.id, { points: 8 });
  await flushPromises();

  expect(fakeApi.getItem(story.id).points).toBe(8);
});

it('reports a damaged mutation, and sends the others', async () => {
  const { story, phone, fakeApi } = await setUpOfflineStory();
  phone.updateItem(story.id, { points: 5 });
  phone.updateItem(story.id, { title: 'B' });
  await flushPromises();
  phone.storage.entries.set(phone.storage.listKeys(':mutation:')[0], '{"formatVer');

  const restarted = await phone.restart();

  expect(restarted.getState().notices).toEqual([{ type: 'queueDamaged', lostCount: 1 }]);
  expect(fakeApi.getItem(story.id).title).toBe('B');
});

it('sends the queue although another of its values cannot be read', async () => {
  const { story, phone, fakeApi } = await setUpOfflineStory();
  phone.updateItem(story.id, { points: 5 });
  phone.sync.keepUnsavedText({ itemId: story.id, field: 'description', text: 'Very long' });
  const { storage } = phone;
  const multiGet = (keys) =>
    keys.some((key) => key.includes(':text:'))
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : storage.multiGet(keys);

  await phone.restart({ storage: { ...storage, multiGet } });

  expect(fakeApi.getItem(story.id).points).toBe(5);
});

it('leaves nothing on the device after sign-out', async () => {
  const { story, phone, clock } = await setUpOfflineStory();
  await phone.setOnline(true);
  phone.updateItem(story.id, { points: 5 });

  await phone.sync.clear();
  await flushPromises();

  expect(phone.storage.entries.size).toBe(0);
  expect(clock.countTimers()).toBe(0);
});

it('does not conflict with its own queue after the stored client id is damaged', async () => {
  const story = buildItem();
  const { phone, fakeApi } = await setUpSync({ items: [story] });
  await phone.setOnline(false);
  phone.updateItem(story.id, { points: 3 });
  await flushPromises();
  phone.storage.entries.set(phone.storage.listKeys(':client')[0], '{');
  const restarted = await phone.restart({ isOnline: false });

  restarted.updateItem(story.id, { points: 5 });
  await restarted.setOnline(true);

  expect(fakeApi.getItem(story.id).points).toBe(5);
});
