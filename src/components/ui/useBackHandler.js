import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLatestCallback } from './useLatestCallback';

/**
 * Calls `onBack` instead of navigating when Android's Back is pressed while `isActive`.
 * The handler that became active last takes the press, unless another screen covers its own.
 * @param {boolean} isActive
 * @param {() => void} onBack
 */
export function useBackHandler(isActive, onBack) {
  // Undefined in a sheet or a dialog, which belong to no screen.
  const navigation = useContext(NavigationContext);
  const handleBack = useLatestCallback(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [isActive, handleBack]);
}
