import { useState } from 'react';

import { AlwaysDark } from '../components/AlwaysDark';
import { useIsPro } from '../hooks/useEntitlement';

/**
 * Shows Upgrade in place of a locked screen, so a purchase lands on what the user tapped. Access
 * lasts until the screen closes: work that is open when Pro lapses can still be saved.
 */
export function ProGuard({ isProRequired, children }) {
  const hasAccess = useIsPro() || !isProRequired;
  const [wasGranted, setWasGranted] = useState(hasAccess);
  if (hasAccess && !wasGranted) setWasGranted(true);
  if (wasGranted) return children;

  const { UpgradeScreen } = require('../screens/upgrade/UpgradeScreen');
  return (
    <AlwaysDark>
      <UpgradeScreen />
    </AlwaysDark>
  );
}
