import { addEventListener, getInitialURL } from 'expo-linking';

export const links = {
  /** Resolves with the link that launched the app, or null. */
  getInitialUrl: getInitialURL,

  /**
   * Reports each link that is opened while the app runs.
   * @param {(url: string) => void} onOpen
   * @returns {() => void} Removes the listener.
   */
  subscribe(onOpen) {
    const subscription = addEventListener('url', ({ url }) => onOpen(url));
    return () => subscription.remove();
  },
};
