import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useUserServices } from './useUserServices';

/**
 * Reads and writes a JSON value that is stored on this device for the signed-in user.
 * @returns {[any, (value: any) => void]}
 */
export function usePreference(key, defaultValue) {
  const { preferenceStore } = useUserServices();
  const value = useStore(preferenceStore, (state) => state.values[key]);
  const setValue = useCallback(
    (nextValue) => {
      preferenceStore.getState().setValue(key, nextValue);
    },
    [preferenceStore, key]
  );
  return [value ?? defaultValue, setValue];
}
