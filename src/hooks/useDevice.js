import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Returns the services described in `createDeviceServices`. */
export function useDevice() {
  return useContext(DeviceContext);
}
