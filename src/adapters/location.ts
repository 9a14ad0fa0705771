import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
} from "expo-location";
import type { LocationAccess, LocationProvider } from "@/services/device/location";
import type { SpeedSample } from "@/timing/types";

const WATCH_OPTIONS: LocationOptions = {
  // Accuracy.Highest applies a 25 m distance filter on Android.
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  // Android treats this as the minimum spacing, so 1000 would drop a fix that arrives early.
  timeInterval: 0,
  // The dialog asks for network location, which reports no speed.
  mayShowUserSettingsDialog: false,
};

async function convertToAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) return "servicesOff";
  if (permission.status === PermissionStatus.UNDETERMINED) return "undetermined";
  if (!permission.granted) return "denied";
  const isApproximate =
    permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "granted";
}

/** iOS reports an unknown accuracy as negative and Android as 0. */
function convertAccuracyToCm(accuracyM: number | null): number | undefined {
  return accuracyM !== null && accuracyM > 0 ? Math.round(accuracyM * 100) : undefined;
}

/** Returns null for a fix that iOS marks as invalid or as having no speed. */
function convertToSample({ timestamp, coords }: LocationObject): SpeedSample | null {
  const { speed, accuracy, heading, altitude } = coords;
  if (speed === null || speed < 0 || (accuracy !== null && accuracy < 0)) return null;
  const verticalAccuracyCm = convertAccuracyToCm(coords.altitudeAccuracy);
  return {
    timeMs: timestamp,
    speedMps: speed,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyCm: convertAccuracyToCm(accuracy),
    altitudeM: verticalAccuracyCm === undefined ? undefined : (altitude ?? undefined),
    verticalAccuracyCm,
    headingDeg: heading !== null && heading >= 0 ? heading : undefined,
  };
}

export function createLocationProvider(): LocationProvider {
  return {
    getAccess: async () => convertToAccess(await getForegroundPermissionsAsync()),
    requestAccess: async () => convertToAccess(await requestForegroundPermissionsAsync()),
    watchFixes(onFix, onError) {
      let isWatching = true;
      function handleLocation(location: LocationObject): void {
        const sample = convertToSample(location);
        if (isWatching && sample) onFix(sample);
      }
      function handleError(): void {
        if (isWatching) onError();
      }

      const subscription = watchPositionAsync(WATCH_OPTIONS, handleLocation, handleError).catch(
        handleError,
      );
      return () => {
        isWatching = false;
        void subscription.then((watcher) => watcher?.remove());
      };
    },
  };
}
