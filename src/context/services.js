import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the entry point's `services`, plus `storage` and `entitlementStore`. */
export function useServices() {
  return useContext(ServicesContext);
}
