import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useUserServices } from './useUserServices';

export const SessionStoreContext = createContext(null);

/** Selects from the store described in `createSessionStore`. Also usable while signed out. */
export function useSessionState(selector) {
  return useStore(useContext(SessionStoreContext), selector);
}

/** Returns the signed-in user, and `signOut`, which deletes their local data without asking. */
export function useSession() {
  const services = useUserServices();
  // The store's session ends one render before the signed-in screens unmount.
  const user = useSessionState((state) => state.session?.user ?? services.user);
  return { user, signOut: services.signOut };
}
