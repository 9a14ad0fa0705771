import type { SpeedRange } from "@/timing/speed-range";
import { convertToMps, METERS_PER_FOOT } from "@/timing/units";
import type { Drive } from "./drive";

/** Returns the first whole millisecond above `speedMps`, or the last one if `step` is -1. */
function findTimeAboveMs(drive: Drive, speedMps: number, step: 1 | -1): number {
  const lastMs = Math.floor(drive.durationMs);
  for (let timeMs = step > 0 ? 0 : lastMs; timeMs >= 0 && timeMs <= lastMs; timeMs += step) {
    if (drive.getSpeedMps(timeMs) > speedMps) return timeMs;
  }
  throw new Error(`The drive never exceeds ${speedMps} m/s.`);
}

/** Returns the time that the drive really takes for `range`, to the millisecond. */
export function getTrueDurationMs(drive: Drive, range: SpeedRange, rolloutFt = 0): number {
  const fromMps = convertToMps(range.fromSpeed, range.unit);
  const toMps = convertToMps(range.toSpeed, range.unit);
  const step = fromMps < toMps ? 1 : -1;
  let startMs = findTimeAboveMs(drive, fromMps, step);
  for (let distanceM = 0; distanceM < rolloutFt * METERS_PER_FOOT; startMs += 1) {
    distanceM += drive.getSpeedMps(startMs) / 1000;
  }
  return findTimeAboveMs(drive, toMps, step) - startMs;
}
