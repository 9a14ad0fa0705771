type AppState = "active" | "background";

export function createFakeAppLifecycle() {
  const listeners = new Set<(state: AppState) => void>();
  return {
    subscribe(listener: (state: AppState) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setState: (state: AppState) => [...listeners].forEach((listener) => listener(state)),
    getListenerCount: () => listeners.size,
  };
}

export function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      return () => void (lockCount -= 1);
    },
    getLockCount: () => lockCount,
  };
}
