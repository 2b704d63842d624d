import { buildItem } from '../../test/builders';
import { flushPromises } from '../../test/manualClock';
import { setUpSync } from '../../test/syncHarness';

const GET_CHANGES = 'GET /projects/{id}/changes';

it("applies a teammate's change from its event, without a pull", async () => {
  const story = buildItem();
  const { phone, fakeApi, teammate } = await setUpSync({ items: [story] });
  const pullCount = fakeApi.listRequests(GET_CHANGES).length;

  await teammate.updateItem(story.id, { title: 'B' });
  await flushPromises();

  expect(phone.listTitles()).toEqual(['B']);
  expect(fakeApi.listRequests(GET_CHANGES)).toHaveLength(pullCount);
});

it("marks the project's activity stale when a teammate adds some", async () => {
  const story = buildItem();
  const { phone, teammate, project, clock } = await setUpSync({ items: [story] });
  await clock.advance(1000);
  phone.queryClient.setQueryData(['activity', project.id, {}], []);

  await teammate.updateItem(story.id, { points: 5 });
  await clock.advance(1000);

  expect(phone.queryClient.getQueryState(['activity', project.id, {}]).isInvalidated).toBe(true);
});

it('pulls the number of a new story when no event arrives', async () => {
  const { phone, clock } = await setUpSync({}, { createSocket: () => ({ close() {} }) });

  const id = phone.createItem({ type: 'story', title: 'A' });
  await clock.advance(250);

  expect(phone.getItem(id).number).toBe(1);
});

it('shows an error when the first load fails, and recovers by itself', async () => {
  const { phone, fakeApi, clock } = await setUpSync();
  fakeApi.setOffline(true);
  const restarted = await phone.restart({ shouldReload: true });
  expect(restarted.getState()).toMatchObject({ projectStatus: 'error', isServerReachable: false });

  fakeApi.setOffline(false);
  await clock.advance(30000);

  expect(restarted.getState()).toMatchObject({ projectStatus: 'ready', isServerReachable: true });
});

it('ignores a late pull of the project that was open before', async () => {
  const { phone, fakeApi, workspace } = await setUpSync({ items: [buildItem({ title: 'A' })] });
  const other = fakeApi.addProject(workspace, { items: [buildItem({ title: 'B' })] });
  const releaseRequests = fakeApi.holdRequests(GET_CHANGES);
  phone.sync.refresh();
  await flushPromises();

  phone.sync.openProject(other.id);
  releaseRequests();
  await flushPromises();

  expect(phone.listTitles()).toEqual(['B']);
});

it('reloads when the server is behind the cursor', async () => {
  const story = buildItem({ title: 'A' });
  const { phone, fakeApi, teammate, project } = await setUpSync({ items: [story] });
  const backup = fakeApi.getItem(story.id);
  await teammate.updateItem(story.id, { title: 'B' });

  fakeApi.db.items.set(story.id, backup);
  fakeApi.db.changeLogs.get(project.id).pop();
  await phone.sync.refresh();

  expect(phone.listTitles()).toEqual(['A']);
});

describe('a removed project', () => {
  it.each([
    ['deleted', ({ fakeApi, project }) => fakeApi.deleteProject(project.id)],
    [
      'membership_ended',
      ({ fakeApi, workspace, user }) => fakeApi.removeMember(workspace.id, user.id),
    ],
  ])('is cleared from the device and reported as %s', async (reason, removeProject) => {
    const setup = await setUpSync({ items: [buildItem()] });

    removeProject(setup);
    await flushPromises();

    expect(setup.phone.getState()).toMatchObject({
      projectStatus: 'removed',
      notices: [{ type: 'projectRemoved', label: 'Web', reason }],
    });
    expect(setup.phone.storage.listKeys(setup.project.id)).toEqual([]);
  });

  it('reports the offline edits that it discards in one notice', async () => {
    const story = buildItem();
    const { phone, fakeApi, project } = await setUpSync({ items: [story] });
    await phone.setOnline(false);
    phone.updateItem(story.id, { points: 5 });
    phone.updateItem(story.id, { title: 'B' });

    fakeApi.deleteProject(project.id);
    await phone.setOnline(true);

    expect(phone.getState().notices).toMatchObject([{ type: 'projectRemoved', discardedCount: 2 }]);
  });

  it('is cleared after a reconnect although another project is open', async () => {
    const { phone, fakeApi, workspace, project } = await setUpSync();
    await phone.sync.openProject(fakeApi.addProject(workspace).id);
    await phone.setOnline(false);

    fakeApi.deleteProject(project.id);
    await phone.setOnline(true);

    expect(phone.storage.listKeys(project.id)).toEqual([]);
  });

  it("is not inferred from a proxy's 404", async () => {
    const { phone, fakeApi } = await setUpSync();
    fakeApi.failNext(GET_CHANGES, { status: 404, body: { code: null } });

    await phone.sync.refresh();

    expect(phone.getState().projectStatus).toBe('ready');
  });
});

it('gives a pull that follows a timeout as long as a full load', async () => {
  const { fakeApi, addPhone, clock } = await setUpSync();
  const httpAdapter = jest.spyOn(fakeApi, 'httpAdapter');
  const phone = await addPhone();
  httpAdapter.mockClear();
  fakeApi.failNext(GET_CHANGES, { kind: 'timeout' });

  await phone.sync.refresh();
  await clock.advance(1000);

  expect(httpAdapter.mock.calls.map(([{ timeout }]) => timeout)).toEqual([10000, 60000]);
});
