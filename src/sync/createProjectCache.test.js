import { buildItem } from '../../test/builders';
import { flushPromises } from '../../test/manualClock';
import { buildMany, setUpSync } from '../../test/syncHarness';

const buildStories = (count) => buildMany(count, () => buildItem());
const getLastPull = (fakeApi) => fakeApi.listRequests('GET /projects/{id}/changes').at(-1);

it('opens the cached project with no network', async () => {
  const { phone } = await setUpSync({ items: buildStories(100) });

  const restarted = await phone.restart({ isOnline: false });

  expect(restarted.getState().projectStatus).toBe('ready');
  expect(restarted.getState().replica).toEqual(phone.getState().replica);
});

it('does not bring back a deleted item', async () => {
  const items = buildStories(2);
  const { phone, teammate } = await setUpSync({ items });
  await teammate.items.delete(items[0].id);

  const restarted = await phone.restart({ isOnline: false });

  expect(restarted.listTitles()).toEqual([items[1].title]);
});

it('pulls from the stored cursor after a restart, and from 0 after a sign-in', async () => {
  const { phone, fakeApi } = await setUpSync();

  const restarted = await phone.restart();
  expect(getLastPull(fakeApi).query.sinceVersion).toBe(phone.getState().replica.version);

  fakeApi.holdRequests('GET /projects/{id}/changes');
  await restarted.restart({ shouldReload: true });
  expect(getLastPull(fakeApi).query.sinceVersion).toBe(0);
});

it("removes an earlier user's cache at sign-in", async () => {
  const { phone, user, teammateUser } = await setUpSync();

  const { storage } = await phone.restart({ user: teammateUser, shouldReload: true });

  expect(storage.listKeys('cache:').filter((key) => key.includes(user.id))).toEqual([]);
});

it('writes under 100 kB for one edit in a project of 10,000 items', async () => {
  const items = buildStories(10000);
  const { phone } = await setUpSync({ items });
  phone.storage.writtenCharacterCount = 0;

  phone.updateItem(items[5000].id, { points: 5 });
  await flushPromises();

  expect(phone.getState().mutations).toEqual([]);
  expect(phone.storage.writtenCharacterCount).toBeLessThan(100_000);
});

it.each([
  ['a missing shard', ':items-1:', () => null],
  ['a truncated shard', ':items-1:', (text) => text.slice(0, 100)],
  ['a shard with other content', ':items-1:', () => '{"formatVersion":1,"value":[]}'],
  ['a truncated manifest', ':manifest', (text) => text.slice(0, 100)],
  ['another format', ':manifest', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
])('reloads a cache with %s, and keeps the queue', async (_, keyPart, damage) => {
  const items = buildStories(40);
  const { phone, fakeApi, project } = await setUpSync({ items });
  await phone.setOnline(false);
  phone.updateItem(items[0].id, { points: 5 });
  const [key] = phone.storage.listKeys(keyPart);
  phone.storage.entries.set(key, damage(phone.storage.entries.get(key)));

  const restarted = await phone.restart();

  expect(restarted.listItems()).toEqual(fakeApi.listItems(project.id));
  expect(fakeApi.getItem(items[0].id).points).toBe(5);
});

it('keeps the previous version whole when a save is interrupted', async () => {
  const items = buildStories(40);
  const { phone, teammate } = await setUpSync({ items });
  const { replica } = phone.getState();
  const storedKeys = phone.storage.listKeys('cache:');
  await phone.setOnline(false);
  await teammate.updateItem(items[0].id, { points: 5 });
  await teammate.updateItem(items[39].id, { points: 5 });
  phone.storage.remainingChangeCount = 1;
  await phone.setOnline(true);

  const restarted = await phone.restart({ isOnline: false });

  expect(restarted.getState().replica).toEqual(replica);
  expect(restarted.storage.listKeys('cache:')).toEqual(storedKeys);
});

it('works from memory when the project does not fit in storage', async () => {
  const items = buildStories(100);
  const { phone } = await setUpSync({ items });
  phone.storage.capacity = 5000;
  const restarted = await phone.restart({ shouldReload: true });

  restarted.updateItem(items[0].id, { points: 5 });
  await flushPromises();

  expect(restarted.getItem(items[0].id).points).toBe(5);
  expect(restarted.getState()).toMatchObject({ mutations: [], notices: [] });
  expect(restarted.storage.listKeys('cache:')).toEqual([]);
});

it('evicts the least recently used project when over budget', async () => {
  const setup = await setUpSync({ items: buildStories(20) }, { cacheBudget: 25000 });
  const { phone, fakeApi, workspace, project, clock } = setup;
  const [second, third] = buildMany(2, () =>
    fakeApi.addProject(workspace, { items: buildStories(20) })
  );

  for (const { id } of [second, project, third]) {
    await clock.advance(1000);
    await phone.sync.openProject(id);
  }
  await flushPromises();

  const isCached = ({ id }) => phone.storage.listKeys(id).length > 0;
  expect([project, second, third].map(isCached)).toEqual([true, false, true]);
});
