import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../ui';

/** Returns a function that closes the open sheet and opens `routeName` with the given params. */
export function useOpenForm(routeName) {
  const navigation = useNavigation();
  const { closeSheet } = useOverlay();
  return function openForm(params) {
    closeSheet();
    navigation.navigate(routeName, params);
  };
}
