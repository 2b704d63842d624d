import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Reports `appState` to the listeners that have not been removed. */
export function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0
    )
    .map(([, listener]) => listener);
  return act(() => listeners.forEach((listener) => listener(appState)));
}
