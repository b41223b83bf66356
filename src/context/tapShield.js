import { createContext } from 'react';

/** `shieldTap(pressEvent)`, which does nothing outside a TapShieldProvider. */
export const TapShieldContext = createContext(() => {});
