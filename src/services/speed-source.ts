import type { SourceKind, SpeedSample } from "@/timing/types";
import type { Unsubscribe } from "./device/system";

interface SpeedSourceListener {
  onSample(sample: SpeedSample): void;
  onDisconnect(): void;
}

/** Phone GPS or one connected sensor. Any number of listeners can subscribe. */
export interface SpeedSource {
  kind: SourceKind;
  /** Never calls `listener` synchronously. A source that is already disconnected reports that. */
  subscribe(listener: SpeedSourceListener): Unsubscribe;
}

interface SpeedEmitterOptions {
  isConnected(): boolean;
  onListenersChange?(): void;
}

/** The listeners of one `SpeedSource`. */
interface SpeedEmitter {
  subscribe: SpeedSource["subscribe"];
  hasListeners(): boolean;
  emitSample(sample: SpeedSample): void;
  emitDisconnect(): void;
}

export function createSpeedEmitter(options: SpeedEmitterOptions): SpeedEmitter {
  const { isConnected, onListenersChange } = options;
  const listeners = new Set<SpeedSourceListener>();

  /** Skips the listeners that are added or removed during the delivery. */
  function notifyListeners(notify: (listener: SpeedSourceListener) => void): void {
    for (const listener of [...listeners]) if (listeners.has(listener)) notify(listener);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      onListenersChange?.();
      // A run can be armed with a source that was selected just before it disconnected.
      if (!isConnected()) {
        void Promise.resolve().then(() => listeners.has(listener) && listener.onDisconnect());
      }
      return () => {
        listeners.delete(listener);
        onListenersChange?.();
      };
    },
    hasListeners: () => listeners.size > 0,
    emitSample: (sample) =>
      notifyListeners((listener) => isConnected() && listener.onSample(sample)),
    emitDisconnect: () => notifyListeners((listener) => listener.onDisconnect()),
  };
}
