import { buildItem } from '../../test/builders';
import { flushPromises } from '../../test/manualClock';
import { setUpSync } from '../../test/syncHarness';

const PATCH_ITEM = 'PATCH /items/{id}';

async function setUpStory() {
  const story = buildItem({ title: 'A' });
  return { story, ...(await setUpSync({ items: [story] })) };
}

describe('a transient failure', () => {
  it.each([
    { kind: 'network' },
    { kind: 'timeout' },
    { status: 429 },
    { status: 502 },
    { status: 503 },
    { status: 504 },
    { status: 404, body: { code: null } },
    { status: 521 },
    { status: 200, body: '<html>Sign in to this Wi-Fi</html>' },
  ])('keeps the edit queued after %j, and retries it', async (fault) => {
    const { story, phone, fakeApi, clock } = await setUpStory();
    fakeApi.failNext(PATCH_ITEM, fault);

    phone.updateItem(story.id, { points: 5 });
    await flushPromises();
    expect(phone.getItem(story.id).points).toBe(5);
    expect(phone.sync.getPendingCount()).toBe(1);
    expect(phone.getState().isServerReachable).toBe(false);

    await clock.advance(1000);
    expect(fakeApi.getItem(story.id).points).toBe(5);
    expect(phone.getState()).toMatchObject({ mutations: [], isServerReachable: true });
  });

  it('doubles the delay up to 30 seconds, without a limit on retries', async () => {
    const { story, phone, fakeApi, clock } = await setUpStory();
    for (let count = 0; count < 50; count += 1) fakeApi.failNext(PATCH_ITEM, { status: 503 });

    phone.updateItem(story.id, { points: 5 });
    await clock.advance(1000 + 2000 + 4000);
    expect(fakeApi.listRequests(PATCH_ITEM)).toHaveLength(4);

    await clock.advance(47 * 30000);
    expect(fakeApi.getItem(story.id).points).toBe(5);
  });

  it('stores one story with one number when the response to a create is lost', async () => {
    const { phone, fakeApi, clock, project } = await setUpSync();
    fakeApi.failNext('POST /items', { kind: 'lostResponse' });

    phone.createItem({ type: 'story', title: 'A' });
    await clock.advance(1000);

    const [first, repeat] = fakeApi.listRequests('POST /items');
    expect([repeat.clientId, repeat.sequence]).toEqual([first.clientId, first.sequence]);
    expect(fakeApi.listItems(project.id)).toMatchObject([{ number: 1 }]);
    expect(phone.listItems()).toEqual(fakeApi.listItems(project.id));
  });

  it('does not revive an item that was deleted before the repeat of its create', async () => {
    const { phone, fakeApi, clock, teammate } = await setUpSync();
    fakeApi.failNext('POST /items', { kind: 'lostResponse' });
    const id = phone.createItem({ type: 'story', title: 'A' });
    await flushPromises();

    await teammate.items.delete(id);
    await clock.advance(1000);

    expect(phone.listItems()).toEqual([]);
  });
});

describe('a 401', () => {
  async function setUpRevokedSession() {
    const setup = await setUpStory();
    setup.fakeApi.revokeSessions();
    setup.phone.updateItem(setup.story.id, { title: 'Private draft' });
    await flushPromises();
    return setup;
  }

  it('keeps the queue until the same user signs in again', async () => {
    const { story, phone, fakeApi } = await setUpRevokedSession();
    expect(phone.onUnauthorized).toHaveBeenCalled();

    await phone.restart({ shouldReload: true });

    expect(fakeApi.getItem(story.id).title).toBe('Private draft');
  });

  it.each([
    ['another user', ({ teammateUser }) => ({ user: teammateUser })],
    ['another server', () => ({ baseUrl: 'https://other.test' })],
  ])('never shows or sends the queue to %s', async (_, getOptions) => {
    const setup = await setUpRevokedSession();

    const other = await setup.phone.restart({ shouldReload: true, ...getOptions(setup) });

    expect(other.listTitles()).toEqual(['A']);
    expect(setup.fakeApi.listRequests(PATCH_ITEM)).toHaveLength(1);
  });
});

describe('a refusal', () => {
  it.each([500, 403, 413, 422])('reverts the card and reports a %i', async (status) => {
    const { story, phone, fakeApi } = await setUpStory();
    fakeApi.failNext(PATCH_ITEM, { status });

    phone.updateItem(story.id, { status: 'done' });
    await flushPromises();

    expect(phone.getItem(story.id).status).toBe('todo');
    expect(phone.getState().notices).toMatchObject([{ type: 'writeFailed', status, label: 'A' }]);
  });

  async function setUpRefusedCreate() {
    const setup = await setUpStory();
    const { story, phone, fakeApi } = setup;
    fakeApi.failNext('POST /items', { status: 500 });
    const parentId = phone.createItem({ type: 'story', title: 'Story' });
    const taskId = phone.createItem({ type: 'task', title: 'Task', parentId });
    phone.updateItem(taskId, { status: 'done' });
    phone.updateItem(story.id, { points: 8 });
    await flushPromises();
    return setup;
  }

  it('removes the mutations that depend on a create, and sends the others', async () => {
    const { phone, fakeApi, project } = await setUpRefusedCreate();

    expect(fakeApi.listItems(project.id)).toMatchObject([{ title: 'A', points: 8 }]);
    expect(phone.getState().notices).toHaveLength(1);
  });

  it('keeps the typed text of a create and its dependents across a restart', async () => {
    const { phone } = await setUpRefusedCreate();

    const { unsavedTexts } = (await phone.restart()).getState();

    expect(unsavedTexts.map(({ text }) => text)).toEqual(['Story', 'Task']);
  });

  it.each([0, 1])('retries a create with its dependents from text %i', async (index) => {
    const { phone, fakeApi, project } = await setUpRefusedCreate();

    phone.sync.retryUnsavedText(phone.getState().unsavedTexts[index].id);
    await flushPromises();

    const expected = [{ title: 'A' }, { title: 'Story' }, { title: 'Task', status: 'done' }];
    expect(fakeApi.listItems(project.id)).toMatchObject(expected);
    expect(phone.getState().unsavedTexts).toEqual([]);
  });

  it('does not offer refused text that a later queued edit replaces', async () => {
    const { story, phone, fakeApi } = await setUpStory();
    fakeApi.failNext(PATCH_ITEM, { status: 500 });

    phone.updateItem(story.id, { title: 'Dra' });
    phone.updateItem(story.id, { title: 'Draft' });
    await flushPromises();

    expect(phone.getState().unsavedTexts).toEqual([]);
    expect(fakeApi.getItem(story.id).title).toBe('Draft');
  });

  it('forgets discarded text', async () => {
    const { story, phone } = await setUpStory();
    phone.sync.keepUnsavedText({ itemId: story.id, field: 'description', text: 'Too long' });

    phone.sync.discardUnsavedText(phone.getState().unsavedTexts[0].id);

    expect((await phone.restart()).getState().unsavedTexts).toEqual([]);
  });

  it('keeps text that was typed into an item that a teammate deleted', async () => {
    const { story, phone, teammate } = await setUpStory();
    await teammate.items.delete(story.id);
    await flushPromises();

    phone.updateItem(story.id, { description: 'Notes' });
    await flushPromises();

    expect(phone.getState().unsavedTexts).toMatchObject([{ text: 'Notes', reason: 'refused' }]);
  });

  it('reports nothing when the item to delete is already gone', async () => {
    const { story, phone, teammate } = await setUpStory();
    await phone.setOnline(false);
    phone.deleteItem(story.id);

    await teammate.items.delete(story.id);
    await phone.setOnline(true);

    expect(phone.getState()).toMatchObject({ notices: [], mutations: [] });
  });
});

describe('concurrent edits', () => {
  async function setUpOfflineEdit(changes, teammateChanges) {
    const setup = await setUpStory();
    await setup.phone.setOnline(false);
    setup.phone.updateItem(setup.story.id, changes);
    await setup.teammate.updateItem(setup.story.id, teammateChanges);
    await setup.phone.setOnline(true);
    return setup;
  }

  it("keeps both an offline drag and a teammate's new title", async () => {
    const { story, phone } = await setUpOfflineEdit({ status: 'done' }, { title: 'B' });

    expect(phone.getItem(story.id)).toMatchObject({ status: 'done', title: 'B' });
    expect(phone.getState().conflicts).toEqual({});
  });

  it("takes the server's value for the same field, and remembers who set it", async () => {
    const { story, phone } = await setUpOfflineEdit({ points: 3 }, { points: 8 });

    const restarted = await phone.restart({ isOnline: false });

    expect(restarted.getItem(story.id).points).toBe(8);
    expect(restarted.getState().conflicts[story.id].updatedBy).toBe('Sam Lee');
  });

  it('drops the conflict mark at the first foreground after an hour', async () => {
    const { phone, clock } = await setUpOfflineEdit({ points: 3 }, { points: 8 });

    await clock.advance(60 * 60 * 1000);
    await phone.sync.resume();

    expect(phone.getState().conflicts).toEqual({});
  });

  it('offers a title that lost, and stores it on retry', async () => {
    const { story, phone, fakeApi } = await setUpOfflineEdit({ title: 'Mine' }, { title: 'B' });
    const [unsavedText] = phone.getState().unsavedTexts;
    expect(unsavedText).toMatchObject({ text: 'Mine', reason: 'conflict', updatedBy: 'Sam Lee' });

    phone.sync.retryUnsavedText(unsavedText.id);
    await flushPromises();

    expect(fakeApi.getItem(story.id).title).toBe('Mine');
    expect(phone.getState().conflicts).toEqual({});
  });

  it('does not overwrite a change that arrived while the user was typing', async () => {
    const { story, phone, teammate } = await setUpStory();
    await teammate.updateItem(story.id, { title: 'B' });
    await flushPromises();

    phone.updateItem(story.id, { title: 'Mine' }, { baseUpdatedAt: story.updatedAt });
    await flushPromises();

    expect(phone.listTitles()).toEqual(['B']);
  });

  it('does not overwrite a change that a pending edit of the same field hides', async () => {
    const { story, phone, fakeApi, teammate } = await setUpStory();
    const releaseRequests = fakeApi.holdRequests(PATCH_ITEM);
    phone.updateItem(story.id, { points: 1 });
    await teammate.updateItem(story.id, { points: 8 });
    await flushPromises();

    phone.updateItem(story.id, { points: 2 });
    releaseRequests();
    await flushPromises();

    expect(fakeApi.getItem(story.id).points).toBe(8);
  });
});
