import { useId, useLayoutEffect } from 'react';

/** Keeps the memoized `entry` in one of the controller's registries while the caller is mounted. */
export function useRegistration(registry, entry) {
  const key = useId();
  useLayoutEffect(() => {
    registry.modify((entries) => {
      'worklet';
      entries[key] = entry;
      return entries;
    });
    return () =>
      registry.modify((entries) => {
        'worklet';
        delete entries[key];
        return entries;
      });
  }, [registry, key, entry]);
}
