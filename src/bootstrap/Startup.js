import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../constants/fonts';
import { useServices } from '../context/services';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { STARTUP_MODELS } from '../navigation/routes';

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the first screen's data load, but not the store. */
export function Startup({ children }) {
  const { billing, entitlementStore, storage } = useServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // If a font fails to load, the app opens with the system font.
    Promise.allSettled([
      loadAsync(FONT_ASSETS),
      entitlementStore.load(),
      storage.loadModels(STARTUP_MODELS),
    ]).then(() => setIsReady(true));
  }, [entitlementStore, storage]);

  useEffect(() => {
    if (!isReady) return undefined;
    SplashScreen.hide();
    entitlementStore.refresh();
    return billing.addChangeListener(entitlementStore.refresh);
  }, [isReady, billing, entitlementStore]);

  useAppStateListener((state) => {
    if (isReady && state === 'active') entitlementStore.refresh();
  });

  return isReady ? children : null;
}
