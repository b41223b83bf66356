/** Implements `addListener` as an Expo native module does, with `emit` for the test to call. */
export function createEventEmitter() {
  const subscriptions = new Set();
  return {
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit(eventName, payload) {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
    getListenerCount: () => subscriptions.size,
  };
}
