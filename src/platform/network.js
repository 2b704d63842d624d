import NetInfo from '@react-native-community/netinfo';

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
    return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  },
};
