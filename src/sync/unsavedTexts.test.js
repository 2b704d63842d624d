import { buildSprint } from '../../test/builders';
import { flushPromises } from '../../test/manualClock';
import { setUpSync } from '../../test/syncHarness';

async function retryFirstText(phone) {
  phone.sync.retryUnsavedText(phone.getState().unsavedTexts[0].id);
  await flushPromises();
}

it('retries a story without the deleted sprint that it was refused for', async () => {
  const sprint = buildSprint();
  const { phone, teammate, fakeApi } = await setUpSync({ sprints: [sprint] });
  await phone.setOnline(false);
  const id = phone.createItem({ type: 'story', title: 'A', sprintId: sprint.id });
  await teammate.sprints.delete(sprint.id);
  await phone.setOnline(true);

  await retryFirstText(phone);

  expect(fakeApi.getItem(id)).toMatchObject({ title: 'A', sprintId: null });
});

it('keeps a refused create when its title is saved again afterwards', async () => {
  const { phone, fakeApi } = await setUpSync();
  fakeApi.failNext('POST /items', { status: 500 });
  const id = phone.createItem({ type: 'story', title: 'A', points: 5 });
  await flushPromises();
  phone.updateItem(id, { title: 'Typed while it failed' });
  await flushPromises();

  await retryFirstText(phone);

  expect(fakeApi.getItem(id)).toMatchObject({ title: 'Typed while it failed', points: 5 });
});
