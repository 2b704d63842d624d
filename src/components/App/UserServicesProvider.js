import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useDevice } from '../../hooks/useDevice';
import { SessionStoreContext } from '../../hooks/useSession';
import { SyncContext } from '../../hooks/useSyncClient';
import { UserServicesContext } from '../../hooks/useUserServices';
import { createUserServices } from '../../session/createUserServices';

/** Passes network and foreground changes to `services`. Returns the function that stops it. */
function subscribeToDevice(services, network) {
  const removeNetworkListener = network.subscribe(services.api.baseUrl, (isConnected) => {
    onlineManager.setOnline(isConnected);
    services.sync.setDeviceOnline(isConnected);
  });
  // The manager outlives this provider, which Android's Back unmounts in the background.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    services.sync.resume();
    services.uploads.resume();
    services.refreshTokenIfDue();
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

/** Runs the signed-in user's services while it is mounted, and provides them to `children`. */
export function UserServicesProvider({ children }) {
  const device = useDevice();
  const sessionStore = useContext(SessionStoreContext);
  const services = useAsyncValue(() => createUserServices({ device, sessionStore }));

  useEffect(() => {
    if (!services) return undefined;
    const stopServices = services.start();
    const unsubscribe = subscribeToDevice(services, device.network);
    services.refreshTokenIfDue();
    return () => {
      unsubscribe();
      stopServices();
    };
  }, [services, device.network]);

  if (!services) return null;
  return (
    <UserServicesContext value={services}>
      <SyncContext value={services.sync}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </SyncContext>
    </UserServicesContext>
  );
}
