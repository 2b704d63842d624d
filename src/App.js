import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAsyncValue } from './hooks/useAsyncValue';
import { DeviceContext } from './hooks/useDevice';
import { SessionStoreContext } from './hooks/useSession';
import { i18n } from './locales';
import { RootNavigator } from './navigation/RootNavigator';
import { createSessionStore } from './session/sessionStore';
import { fontAssets } from './theme';

/**
 * @param {object} props
 * @param {object} props.device The services that `createDeviceServices` returns.
 * @param {string} [props.defaultServerUrl] Without it, the app asks for an address.
 */
export function App({ device, defaultServerUrl }) {
  const { storage, secureStorage } = device;
  // After a font error the app still starts, in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const sessionStore = useAsyncValue(() =>
    createSessionStore({ storage, secureStorage, defaultServerUrl })
  );

  if (!sessionStore) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceContext value={device}>
              <SessionStoreContext value={sessionStore}>
                <RootNavigator areFontsReady={areFontsLoaded || fontError !== null} />
              </SessionStoreContext>
            </DeviceContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
