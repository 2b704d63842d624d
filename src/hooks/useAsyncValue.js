import { useEffect, useState } from 'react';

/**
 * Calls `createValue` once, on mount.
 * @template Value
 * @param {() => Promise<Value>} createValue Must not reject.
 * @returns {Value | null} `null` until the promise resolves.
 */
export function useAsyncValue(createValue) {
  const [promise] = useState(createValue);
  const [value, setValue] = useState(null);
  useEffect(() => {
    promise.then(setValue);
  }, [promise]);
  return value;
}
