import type { FixType, SpeedSample } from "@/timing/types";
import type { Motion } from "./drive";
import { createRandom } from "./random";

export interface GnssProfile {
  kind: "gnss";
  rateHz: number;
  /** Standard deviation of each horizontal velocity component. */
  noiseMps: number;
  /** Standard deviation of the timestamp error. */
  jitterMs: number;
  /** Age of the speed that a fix reports. */
  lagMs: number;
  accuracyCm: number;
  fixType: FixType;
}

const RECEIVER = { kind: "gnss", noiseMps: 0.05, jitterMs: 0, lagMs: 0, fixType: "3d" } as const;

export const GNSS_PROFILES = {
  phone: { ...RECEIVER, rateHz: 1, noiseMps: 0.1, jitterMs: 8, accuracyCm: 390 },
  gnss10Hz: { ...RECEIVER, rateHz: 10, accuracyCm: 140 },
  gnss25Hz: { ...RECEIVER, rateHz: 25, accuracyCm: 80 },
  rtk: { ...RECEIVER, rateHz: 20, noiseMps: 0.03, accuracyCm: 2, fixType: "fixed" },
  /** Reports the true speed. */
  exact: { ...RECEIVER, rateHz: 10, noiseMps: 0, accuracyCm: 100 },
} satisfies Record<string, GnssProfile>;

/** A straight road that runs due north with a slight climb. */
const ROAD = { lat: 40.7622, lon: -113.8958, altitudeM: 1286, gradient: 0.002 };
const METERS_PER_DEGREE_LATITUDE = 111_050;

/** Returns a function that reads one fix. Call it with increasing times: it integrates position. */
export function createGnssSensor(
  motion: Motion,
  profile: GnssProfile,
  seed: number,
): (timeMs: number) => SpeedSample {
  const random = createRandom(seed);
  let previous: { timeMs: number; speedMps: number } | undefined;
  let distanceM = 0;

  return (timeMs) => {
    const speedMps = motion.getSpeedMps(timeMs - profile.lagMs);
    if (previous) distanceM += ((previous.speedMps + speedMps) * (timeMs - previous.timeMs)) / 2000;
    previous = { timeMs, speedMps };
    const northMps = speedMps + random.getNormal(profile.noiseMps);
    const eastMps = random.getNormal(profile.noiseMps);
    return {
      timeMs: Math.round(timeMs + random.getNormal(profile.jitterMs)),
      speedMps: Math.hypot(northMps, eastMps),
      lat: ROAD.lat + distanceM / METERS_PER_DEGREE_LATITUDE,
      lon: ROAD.lon,
      accuracyCm: profile.accuracyCm,
      fixType: profile.fixType,
      altitudeM:
        ROAD.altitudeM + distanceM * ROAD.gradient + random.getNormal(profile.accuracyCm / 1000),
      verticalAccuracyCm: profile.accuracyCm * 1.5,
      headingDeg: 0,
      satelliteCount: 14,
    };
  };
}
