import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height of the open keyboard, which includes the bottom inset, or 0. */
export function useKeyboardHeight() {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
