import storage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createQueryCache } from './queryCache';

const SCOPE = 'https://furlong.test:maya';

/** Runs `arrange` on a cache, persists the result, and returns the client of the next launch. */
async function restoreAfter(arrange, scope = SCOPE) {
  const { queryClient, startPersisting } = await createQueryCache({ storage, scope: SCOPE });
  await arrange(queryClient);
  const stopPersisting = startPersisting();
  queryClient.setQueryData(['marker'], true);
  await waitFor(async () => expect(await storage.getItem(`queries:${SCOPE}`)).toContain('marker'));
  stopPersisting();
  return (await createQueryCache({ storage, scope })).queryClient;
}

beforeEach(() => storage.clear());

it('keeps the data of a query whose refetch failed', async () => {
  const restoredClient = await restoreAfter(async (queryClient) => {
    queryClient.setQueryData(['workspaces'], ['Northwind']);
    const queryFn = () => Promise.reject(new Error('network error'));
    await queryClient.prefetchQuery({ queryKey: ['workspaces'], queryFn });
  });

  expect(restoredClient.getQueryData(['workspaces'])).toEqual(['Northwind']);
});

it('drops the least recently loaded query when the cache is over its limit', async () => {
  const restoredClient = await restoreAfter((queryClient) => {
    queryClient.setQueryData(['older'], 'x'.repeat(400000), { updatedAt: 1 });
    queryClient.setQueryData(['newer'], 'x'.repeat(400000), { updatedAt: 2 });
  });

  expect(restoredClient.getQueryData(['older'])).toBeUndefined();
  expect(restoredClient.getQueryData(['newer'])).toHaveLength(400000);
});

it("does not restore another user's queries", async () => {
  const restoredClient = await restoreAfter(
    (queryClient) => queryClient.setQueryData(['workspaces'], ['Northwind']),
    'https://furlong.test:sam'
  );

  expect(restoredClient.getQueryData(['workspaces'])).toBeUndefined();
});

describe('with a throttled write scheduled', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('stores nothing after it is cleared', async () => {
    const { queryClient, startPersisting, clear } = await createQueryCache({
      storage,
      scope: SCOPE,
    });
    startPersisting();
    queryClient.setQueryData(['comments'], ['First']);
    await jest.advanceTimersByTimeAsync(1);
    queryClient.setQueryData(['comments'], ['Second']);

    await clear();
    await jest.runOnlyPendingTimersAsync();

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
