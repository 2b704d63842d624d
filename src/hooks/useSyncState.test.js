import { act, renderHook } from '@testing-library/react-native';
import { buildItem } from '../../test/builders';
import { flushPromises } from '../../test/manualClock';
import { setUpSync } from '../../test/syncHarness';
import { useItem, useItemKey, useTasks } from './useProjectData';
import { SyncContext } from './useSyncClient';
import { useConnection, useIsPending, useSyncNotices } from './useSyncState';

const [story, otherStory] = [buildItem(), buildItem()];

async function renderSyncHook(useHook) {
  const setup = await setUpSync({ items: [story, otherStory] });
  const wrapper = ({ children }) => <SyncContext value={setup.phone.sync}>{children}</SyncContext>;
  return { ...setup, ...(await renderHook(useHook, { wrapper })) };
}

function setPoints(phone, item) {
  return act(async () => {
    phone.updateItem(item.id, { points: 5 });
    await flushPromises();
  });
}

it('marks and counts an edit until the server has it', async () => {
  const { result, phone } = await renderSyncHook(() => ({
    ...useConnection(),
    isPending: useIsPending(story.id),
  }));
  await act(() => phone.setOnline(false));

  await setPoints(phone, story);
  expect(result.current).toMatchObject({ status: 'offline', pendingCount: 1, isPending: true });

  await act(() => phone.setOnline(true));
  expect(result.current).toMatchObject({ status: 'online', pendingCount: 0, isPending: false });
});

it("does not render a row's hooks again when another item is edited", async () => {
  const onRender = jest.fn();
  const { phone } = await renderSyncHook(() =>
    onRender(useItemKey(useItem(story.id)), useTasks(story.id), useIsPending(story.id))
  );

  await setPoints(phone, otherStory);

  expect(onRender).toHaveBeenCalledTimes(1);
});

it('hands over a notice once', async () => {
  const onNotice = jest.fn();
  const { phone, fakeApi, rerender } = await renderSyncHook(() =>
    useSyncNotices((notice) => onNotice(notice.type))
  );
  fakeApi.failNext('PATCH /items/{id}', { status: 500 });

  await setPoints(phone, story);
  await rerender();

  expect(onNotice.mock.calls).toEqual([['writeFailed']]);
});
