import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../context/services';

/** Loads `models`, which must be a stable array, and returns the status of each. */
export function useModelStatuses(models) {
  const { storage } = useServices();

  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = models.map((model) =>
        storage.getCollection(model).store.subscribe(listener)
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [storage, models]
  );
  // A string snapshot compares by value, so a data change causes no render.
  const snapshot = useSyncExternalStore(subscribe, () =>
    models.map((model) => storage.getCollection(model).store.getState().status).join()
  );

  useEffect(() => {
    storage.loadModels(models);
  }, [storage, models]);

  return snapshot.split(',');
}
