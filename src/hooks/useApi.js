import { useUserServices } from './useUserServices';

/** Returns the signed-in user's API client. */
export function useApi() {
  return useUserServices().api;
}
