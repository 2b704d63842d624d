import { useShallow } from 'zustand/react/shallow';

import { isUnacknowledged } from '../store/selectors';
import { MUTATION_KINDS } from '../sync/mutationKinds';
import { useSyncStore } from './useSyncClient';

/** Returns the unsent mutations of a collection that lives in the query cache. */
export function usePendingMutations(collection) {
  return useSyncStore(
    useShallow(({ mutations }) =>
      mutations.filter(
        (mutation) =>
          isUnacknowledged(mutation) && MUTATION_KINDS[mutation.kind].collection === collection
      )
    )
  );
}
