import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import type { NetworkMonitor } from '../../CloudPlatform';

/**
 * Uses `isConnected`: Android's `isInternetReachable` is false on networks that block its
 * validation probe, where the drives may still work. An unknown state counts as online.
 */
export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateStale = false;
    const reportState = ({ isConnected, type }: NetworkState): void =>
      listener(isConnected !== false, type === NetworkStateType.CELLULAR);
    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      reportState(state);
    });
    void getNetworkStateAsync()
      .catch(() => ({}))
      .then((state) => {
        if (!isInitialStateStale) reportState(state);
      });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
