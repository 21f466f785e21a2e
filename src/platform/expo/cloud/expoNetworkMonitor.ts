import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkMonitor } from '../../CloudPlatform';

/**
 * Uses `isConnected`: Android's `isInternetReachable` is false on networks that block its
 * validation probe, where the drives may still work. An unknown state counts as online.
 */
export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateStale = false;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      isInitialStateStale = true;
      listener(isConnected !== false);
    });
    void getNetworkStateAsync()
      .catch(() => ({ isConnected: undefined }))
      .then(({ isConnected }) => {
        if (!isInitialStateStale) listener(isConnected !== false);
      });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
