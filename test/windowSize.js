import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Resizes the window to `width` dp, for the rest of the test file. */
export function setWindowWidth(width, { fontScale = 1 } = {}) {
  return act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale } }));
}
