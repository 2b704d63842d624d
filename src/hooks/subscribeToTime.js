import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 30000;

const listeners = new Set();
let stopTimer = null;

function startTimer() {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const interval = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') notifyListeners();
  });
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/**
 * Calls `listener` periodically and on each return to the foreground, since timers do not run in
 * the background. All listeners share one timer, so a screen never mixes two dates.
 * @returns {() => void} Removes the subscription.
 */
export function subscribeToTime(listener) {
  if (listeners.size === 0) stopTimer = startTimer();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTimer();
  };
}
