import * as Network from 'expo-network';

function isOnline({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}

export const network = {
  getIsOnline: async () => isOnline(await Network.getNetworkStateAsync()),

  /** Calls `listener(isOnline)` on each change. Returns an unsubscribe function. */
  addListener(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
