import type { AccelerometerSample, SpeedSample } from "@/timing/types";
import { convertToMps } from "@/timing/units";
import {
  ACCELEROMETER_INTERVAL_MS,
  createAccelerometerSensor,
  type MountOptions,
} from "./accelerometer-sensor";
import type { Drive } from "./drive";
import { createGnssSensor, type GnssProfile } from "./gnss-sensor";
import { createObdSensor, type ObdProfile } from "./obd-sensor";
import { createRandom } from "./random";

export type SensorProfile = GnssProfile | ObdProfile;

function listTimesMs(drive: Drive, firstMs: number, getIntervalMs: () => number): number[] {
  const timesMs: number[] = [];
  for (let timeMs = firstMs; timeMs <= drive.durationMs; timeMs += getIntervalMs()) {
    timesMs.push(Math.round(timeMs));
  }
  return timesMs;
}

/** Returns what a sensor reports over the whole drive, starting at a seeded phase. */
export function sampleDrive(drive: Drive, profile: SensorProfile, seed: number): SpeedSample[] {
  // The complement keeps this sequence independent of the sensor's.
  const random = createRandom(~seed);
  const intervalMs = 1000 / profile.rateHz;
  const firstMs = Math.floor(random.getUniform(0, intervalMs));
  if (profile.kind === "gnss") {
    const readFix = createGnssSensor(drive, profile, seed);
    return listTimesMs(drive, firstMs, () => intervalMs).map(readFix);
  }
  const readSpeedKmh = createObdSensor(drive, seed);
  return listTimesMs(drive, firstMs, () => intervalMs * random.getUniform(0.7, 1.3)).map(
    (timeMs) => ({ timeMs, speedMps: convertToMps(readSpeedKmh(timeMs), "kmh") }),
  );
}

export function sampleAccelerometer(
  drive: Drive,
  seed: number,
  mount?: MountOptions,
): AccelerometerSample[] {
  const readAccelerometer = createAccelerometerSensor(drive, seed, mount);
  return listTimesMs(drive, 0, () => ACCELEROMETER_INTERVAL_MS).map(readAccelerometer);
}
