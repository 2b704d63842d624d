import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { createDeviceServices } from './src/platform';

// The app hides the splash screen once the fonts and the stored session have loaded.
preventAutoHideAsync();

const device = createDeviceServices();

function Root() {
  return <App device={device} defaultServerUrl={process.env.EXPO_PUBLIC_SERVER_URL} />;
}

registerRootComponent(Root);
