import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const FORMAT_VERSION = '1';
// The cache is one key, and Android cannot read a value above 2 MB. A character takes up to 3 bytes.
const MAX_STORED_CHARACTERS = 600000;
const MAX_RETRY_COUNT = 1;

/** Serializes the most recently loaded queries that fit in `MAX_STORED_CHARACTERS`. */
function serializeWithinLimit(persistedClient) {
  let remainingCharacters = MAX_STORED_CHARACTERS;
  const queries = [...persistedClient.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacters) return false;
      remainingCharacters -= characterCount;
      return true;
    });
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/**
 * Restores one user's query cache on one server.
 * @param {{storage: object, scope: string}} options
 */
export async function createQueryCache({ storage, scope }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        // Offline, a query without data must fail rather than stay in its loading state.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => error.status >= 500 && failureCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  let isCleared = false;
  const persister = createAsyncStoragePersister({
    key: `queries:${scope}`,
    serialize: serializeWithinLimit,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // The persister throttles its writes, so one can still be scheduled when `clear` runs.
      setItem: (key, value) => (isCleared ? undefined : storage.setItem(key, value)),
    },
  });
  const options = {
    queryClient,
    persister,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    // The default drops a query whose refetch failed, which is every query while offline.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
  // The library deletes a damaged cache before it rejects.
  await persistQueryClientRestore(options).catch(() => {});

  return {
    queryClient,
    /** @returns {() => void} Stops persisting. */
    startPersisting: () => persistQueryClientSubscribe(options),
    /** Deletes the stored cache. Nothing is stored afterwards. */
    async clear() {
      isCleared = true;
      await persister.removeClient();
    },
  };
}
