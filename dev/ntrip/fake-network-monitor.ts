import type { NetworkMonitor } from "@/services/device/network";

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
  getListenerCount(): number;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    getListenerCount: () => listeners.size,
  };
}
