import type { Accelerometer, LocationAccess, LocationProvider } from "@/services/device/location";
import type { Clock } from "@/services/device/system";
import {
  ACCELEROMETER_INTERVAL_MS,
  createAccelerometerSensor,
} from "./simulator/accelerometer-sensor";
import type { Motion } from "./simulator/drive";
import { createGnssSensor, GNSS_PROFILES } from "./simulator/gnss-sensor";
import { startTicker } from "./ticker";

const NOISE_SEED = 1;

interface PhoneSensorOptions {
  clock: Clock;
  vehicle: Motion;
  isNoiseEnabled: boolean;
}

export interface FakeLocationProvider extends LocationProvider {
  /** Changes access as the system settings would. Losing it fails the active watchers. */
  setAccess(access: LocationAccess): void;
  setHasSignal(hasSignal: boolean): void;
  failWatchers(): void;
  getWatcherCount(): number;
}

/** A 1 Hz phone GPS. Access starts undetermined, and a request grants it. */
export function createFakeLocationProvider({
  clock,
  vehicle,
  isNoiseEnabled,
}: PhoneSensorOptions): FakeLocationProvider {
  const profile = isNoiseEnabled
    ? GNSS_PROFILES.phone
    : { ...GNSS_PROFILES.phone, noiseMps: 0, jitterMs: 0 };
  const readFix = createGnssSensor(vehicle, profile, NOISE_SEED);
  const errorListeners = new Set<() => void>();
  let access: LocationAccess = "undetermined";
  let hasSignal = true;

  const failWatchers = (): void => [...errorListeners].forEach((onError) => onError());

  return {
    getAccess: async () => access,
    async requestAccess() {
      if (access === "undetermined") access = "granted";
      return access;
    },
    watchFixes(onFix, onError) {
      errorListeners.add(onError);
      const stopTicker = startTicker(clock, 1000 / profile.rateHz, (epochMs) => {
        // A phone reports neither its fix type nor its satellites.
        if (hasSignal)
          onFix({ ...readFix(epochMs), fixType: undefined, satelliteCount: undefined });
      });
      return () => {
        errorListeners.delete(onError);
        stopTicker();
      };
    },
    setAccess(nextAccess) {
      access = nextAccess;
      if (access !== "granted") failWatchers();
    },
    setHasSignal(nextHasSignal) {
      hasSignal = nextHasSignal;
    },
    failWatchers,
    getWatcherCount: () => errorListeners.size,
  };
}

/** A rigidly mounted phone's accelerometer. Without noise it reports nothing, like an absent one. */
export function createFakeAccelerometer({
  clock,
  vehicle,
  isNoiseEnabled,
}: PhoneSensorOptions): Accelerometer {
  const readSample = createAccelerometerSensor(vehicle, NOISE_SEED);
  return {
    watchSamples: (onSample) =>
      startTicker(clock, ACCELEROMETER_INTERVAL_MS, (epochMs) => {
        if (isNoiseEnabled) onSample(readSample(epochMs));
      }),
  };
}
