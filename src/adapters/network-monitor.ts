import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkMonitor } from "@/services/device/network";

// `isInternetReachable` is ignored, because a caster can be on a local network.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    isOnline: () => getNetworkStateAsync().then(isConnected, () => true),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}
