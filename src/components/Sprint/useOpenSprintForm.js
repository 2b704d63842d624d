import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../ui';

/** Returns a function that closes the open sheet and opens Sprint Form with the given params. */
export function useOpenSprintForm() {
  const navigation = useNavigation();
  const { closeSheet } = useOverlay();
  return function openSprintForm(params) {
    closeSheet();
    navigation.navigate('SprintForm', params);
  };
}
