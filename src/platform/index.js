import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Appearance, Linking, Share } from 'react-native';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { network } from './network';
import { secureStorage } from './secureStorage';

/** Builds the phone's implementation of every service that `App` takes as its `device` prop. */
export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    secureStorage,
    network,
    haptics,
    files,
    links,
    DatePicker,
    shareText: (message) => Share.share({ message }),
    copyText: (text) => setStringAsync(text),
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    createSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    getTimeZone: () => getCalendars()[0]?.timeZone ?? 'UTC',
    draggableListProps: {},
  };
}
