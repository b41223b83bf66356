import { useState } from 'react';

import { createEntitlementStore } from '../billing/entitlementStore';
import { ServicesContext } from '../context/services';
import { createStorage } from '../storage/createStorage';
import { entitlementModel } from '../storage/models/entitlement';

function addStores(services) {
  const storage = createStorage();
  const entitlementStore = createEntitlementStore({
    billing: services.billing,
    cache: storage.getCollection(entitlementModel),
  });
  return { ...services, storage, entitlementStore };
}

export function ServicesProvider({ services, children }) {
  const [value] = useState(() => addStores(services));
  return <ServicesContext value={value}>{children}</ServicesContext>;
}
