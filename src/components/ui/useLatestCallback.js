import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a stable identity that calls the latest `callback`.
 * React 19.2's useEffectEvent keeps its first closure inside memo() components; this does not.
 * @template {Function} Callback
 * @param {Callback} callback
 * @returns {Callback}
 */
export function useLatestCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
