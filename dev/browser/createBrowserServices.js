import AsyncStorage from '@react-native-async-storage/async-storage';
import { BrowserDatePicker } from './BrowserDatePicker';

const network = {
  subscribe(serverUrl, onChange) {
    const reportConnection = () => onChange(navigator.onLine);
    window.addEventListener('online', reportConnection);
    window.addEventListener('offline', reportConnection);
    reportConnection();
    return () => {
      window.removeEventListener('online', reportConnection);
      window.removeEventListener('offline', reportConnection);
    };
  },
};

const skipFeedback = async () => {};

/** Returns replacements for the entries of `createDeviceServices` that need a phone. */
export function createBrowserServices() {
  return {
    secureStorage: AsyncStorage,
    network,
    haptics: { lift: skipFeedback, drop: skipFeedback, select: skipFeedback },
    DatePicker: BrowserDatePicker,
    // In a browser, the list's own scroll gesture cancels the drag. A phone needs that gesture.
    draggableListProps: { enabled: false },
  };
}
