import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { network } from './network';
import { secureStorage } from './secureStorage';

/** Builds the phone's implementation of every service that `App` takes as its `device` prop. */
export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    secureStorage,
    network,
    haptics,
    DatePicker,
    createSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    getTimeZone: () => getCalendars()[0]?.timeZone ?? 'UTC',
    draggableListProps: {},
  };
}
