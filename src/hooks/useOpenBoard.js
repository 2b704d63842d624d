import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that makes one of the menu's screens the only screen in the stack.
 * @returns {(routeName: string, params?: object) => void}
 */
export function useOpenBoard() {
  const navigation = useNavigation();
  return useCallback(
    (routeName, params) => navigation.reset({ index: 0, routes: [{ name: routeName, params }] }),
    [navigation]
  );
}
