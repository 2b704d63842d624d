import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDeviceServices } from '../src/platform';
import { createBrowserServices } from './browser/createBrowserServices';
import { installFontScaling } from './browser/installFontScaling';
import { installLayoutMeasurement } from './browser/installLayoutMeasurement';
import { installTouchHandling } from './browser/installTouchHandling';

const isBrowser = Platform.OS === 'web';

/** The API server runs on the computer that served this bundle. */
function getServerUrl() {
  const host = isBrowser ? window.location.host : Constants.expoConfig.hostUri;
  const { hostname } = new URL(`http://${host}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;
}

if (isBrowser) {
  installFontScaling();
  installLayoutMeasurement();
  installTouchHandling();
}

const device = { ...createDeviceServices(), ...(isBrowser && createBrowserServices()) };

function DevRoot() {
  return <App device={device} defaultServerUrl={getServerUrl()} />;
}

registerRootComponent(DevRoot);
