import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { deviceServices } from '../src/services/deviceServices';
import { createFakeBilling } from './fakeBilling';
import { PanelGesture } from './PanelGesture';
import { applySettings, rememberBillingMode } from './settings';

const IS_BROWSER = Platform.OS === 'web';

const initialSettings = IS_BROWSER ? require('./browser/queryString').takeQuerySettings() : {};
const standIns = IS_BROWSER ? require('./browser/browserServices').browserServices : {};
if (IS_BROWSER) require('./browser/previewStyles').addPreviewStyles();

async function createSession(settings) {
  const billingMode = await applySettings(settings);
  const billing = createFakeBilling({ mode: billingMode, onPurchase: rememberBillingMode });
  return { billingMode, services: { ...deviceServices, ...standIns, billing } };
}

/** Runs the app with a fake store. The panel replaces the app while it is open. */
export function DevRoot() {
  const [session, setSession] = useState(null);
  const [isPanelOpen, setIsPanelOpen] = useState(Boolean(initialSettings.panel));

  useEffect(() => {
    createSession(initialSettings).then(setSession);
  }, []);

  async function handleApply(settings) {
    setSession(await createSession(settings));
    setIsPanelOpen(false);
  }

  if (!session) return null;
  if (!isPanelOpen) {
    const app = <App services={session.services} />;
    return IS_BROWSER ? (
      app
    ) : (
      <PanelGesture onOpen={() => setIsPanelOpen(true)}>{app}</PanelGesture>
    );
  }

  const { DevPanel } = require('./DevPanel');
  return <DevPanel billingMode={session.billingMode} onApply={handleApply} />;
}
