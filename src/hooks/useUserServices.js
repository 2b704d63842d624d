import { createContext, useContext } from 'react';

export const UserServicesContext = createContext(null);

/** Returns the signed-in user's services, described in `createUserServices`. */
export function useUserServices() {
  return useContext(UserServicesContext);
}
