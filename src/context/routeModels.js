import { createContext } from 'react';

/** The storage models that the current route reads. */
export const RouteModelsContext = createContext([]);
