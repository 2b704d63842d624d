import AsyncStorage from '@react-native-async-storage/async-storage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';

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

/** A link is opened by putting it after the `#` of the preview's address. */
function takeLinkFromAddress() {
  const url = window.location.hash.slice(1);
  if (url) window.history.replaceState(null, '', window.location.pathname);
  return url || null;
}

const links = {
  getInitialUrl: async () => takeLinkFromAddress(),
  subscribe(onOpen) {
    const reportLink = () => onOpen(takeLinkFromAddress());
    window.addEventListener('hashchange', reportLink);
    return () => window.removeEventListener('hashchange', reportLink);
  },
};

const skipFeedback = async () => {};

/** Returns replacements for the entries of `createDeviceServices` that need a phone. */
export function createBrowserServices() {
  return {
    secureStorage: AsyncStorage,
    network,
    haptics: { lift: skipFeedback, drop: skipFeedback, select: skipFeedback },
    files: browserFiles,
    links,
    shareText: async (text) => window.prompt('Share', text),
    openSettings: async () => window.alert('A phone opens its system settings here.'),
    setAppearance() {},
    DatePicker: BrowserDatePicker,
    // In a browser, the list's own scroll gesture cancels the drag. A phone needs that gesture.
    draggableListProps: { enabled: false },
  };
}
