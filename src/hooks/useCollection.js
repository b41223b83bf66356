import { useStore } from 'zustand';

import { useServices } from '../context/services';

/** Returns the collection of `model`, for writing. It does not subscribe to changes. */
export function useCollection(model) {
  return useServices().storage.getCollection(model);
}

/** Subscribes to the data of `model`, which the route must list in `models` or `optionalModels`. */
export function useModelData(model) {
  return useStore(useCollection(model).store, (state) => state.data);
}
