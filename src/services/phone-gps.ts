import type { PhoneGpsStatus, PhoneGpsStore } from "@/store/phone-gps-store";
import type { SpeedSample } from "@/timing/types";
import type { DeviceServices } from "./device-services";
import type { LocationAccess } from "./device/location";
import type { Unsubscribe } from "./device/system";
import { createSpeedEmitter, type SpeedSource } from "./speed-source";

/** A watcher can begin with a cached fix. One that is older than this is not the current speed. */
const MAX_FIRST_FIX_AGE_MS = 2000;

export interface PhoneGps {
  /** The GPS runs only while this source has a listener and access is granted. */
  source: SpeedSource;
  /** Reads the permission again, and restarts a failed watcher. */
  refreshStatus(): Promise<void>;
  requestAccess(): Promise<PhoneGpsStatus>;
}

export function createPhoneGps(
  { location, clock }: Pick<DeviceServices, "location" | "clock">,
  store: PhoneGpsStore,
): PhoneGps {
  const emitter = createSpeedEmitter({ isConnected: isGranted, onListenersChange: updateWatcher });
  let stopWatcher: Unsubscribe | null = null;

  function isGranted(): boolean {
    return store.getState().status === "granted";
  }

  function startWatcher(): Unsubscribe {
    let isFirstFix = true;
    function handleFix(fix: SpeedSample): void {
      const isCached = isFirstFix && clock.getEpochMs() - fix.timeMs > MAX_FIRST_FIX_AGE_MS;
      isFirstFix = false;
      if (!isCached) emitter.emitSample(fix);
    }
    return location.watchFixes(handleFix, () => void handleWatcherError());
  }

  function updateWatcher(): void {
    if (emitter.hasListeners() && isGranted()) {
      stopWatcher ??= startWatcher();
    } else {
      stopWatcher?.();
      stopWatcher = null;
    }
  }

  function setStatus(status: PhoneGpsStatus): void {
    store.setState({ status });
    updateWatcher();
    if (!isGranted()) emitter.emitDisconnect();
  }

  function readStatus(access: Promise<LocationAccess>): Promise<PhoneGpsStatus> {
    return access.catch(() => "failed");
  }

  async function handleWatcherError(): Promise<void> {
    // A revoked permission or disabled service explains the error better than "failed" does.
    const status = await readStatus(location.getAccess());
    setStatus(status === "granted" ? "failed" : status);
  }

  return {
    source: { kind: "internal", subscribe: emitter.subscribe },
    refreshStatus: async () => setStatus(await readStatus(location.getAccess())),
    async requestAccess() {
      const status = await readStatus(location.requestAccess());
      setStatus(status);
      return status;
    },
  };
}
