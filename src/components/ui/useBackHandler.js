import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLatestCallback } from './useLatestCallback';

/**
 * Calls `onBack` instead of navigating when Android's Back is pressed while `isActive`.
 * The handler that became active last takes the press.
 * @param {boolean} isActive
 * @param {() => void} onBack
 */
export function useBackHandler(isActive, onBack) {
  const handleBack = useLatestCallback(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, handleBack]);
}
