import { createContext, useContext } from 'react';

export const DialogsContext = createContext(null);

/** Returns `{ confirm, choose, promptForName, showToast }`. See DialogProvider. */
export function useDialogs() {
  return useContext(DialogsContext);
}
