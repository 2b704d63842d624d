import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../ui';

/**
 * Returns a function that confirms a save with a toast, and goes back unless the user already has.
 * @returns {(message: string) => void}
 */
export function useFinishForm() {
  const navigation = useNavigation();
  const { showToast } = useOverlay();

  return (message) => {
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message });
  };
}
