import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const network = {
  /**
   * Reports whether the device has a network. Internet access is not required, because a
   * self-hosted server can be on the local network.
   * @param {string} serverUrl
   * @param {(isConnected: boolean) => void} onChange
   * @returns {() => void} Removes the listener.
   */
  subscribe(serverUrl, onChange) {
    // The first listener starts NetInfo's probe, whose default target is a third party.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityTest: async (response) => response.ok,
      useNativeReachability: false,
    });
    const removeListener = NetInfo.addEventListener((state) =>
      onChange(state.isConnected !== false)
    );
    // iOS reports no change to an app in the background, which would leave it offline on its return.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') NetInfo.refresh();
    });
    return () => {
      removeListener();
      subscription.remove();
    };
  },
};
