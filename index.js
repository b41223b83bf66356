import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from './App';
import { storeBillingModule } from './modules/store-billing';
import { createStoreBilling } from './src/billing/storeBilling';
import { deviceServices } from './src/services/deviceServices';

const billing = createStoreBilling({
  nativeModule: storeBillingModule,
  platform: Platform.OS,
  getNowMs: Date.now,
});
const services = { ...deviceServices, billing };

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
