import { least } from "d3-array";
import { clamp } from "../numerics/scalar";
import { getLineTimeMs, type SpeedPoint } from "../numerics/speed-line";

const MAX_SHIFT_INTERVAL_COUNT = 2;

/** Returns the times at which `points` pass `speedMps`, rising for `sign` 1 and falling for -1. */
export function listCrossingTimesMs(
  points: readonly SpeedPoint[],
  speedMps: number,
  sign: number,
): number[] {
  const timesMs: number[] = [];
  for (let index = 1; index < points.length; index += 1) {
    const [before, after] = [points[index - 1], points[index]];
    if (sign * (before.speedMps - speedMps) < 0 && sign * (after.speedMps - speedMps) >= 0) {
      timesMs.push(getLineTimeMs(before, after, speedMps));
    }
  }
  return timesMs;
}

/** Moves the crossing between two raw samples to the nearest crossing of the smoothed points. */
export function refineCrossingMs(
  [before, after]: readonly SpeedPoint[],
  smoothed: readonly SpeedPoint[],
  speedMps: number,
): number {
  const rawMs = clamp(getLineTimeMs(before, after, speedMps), before.timeMs, after.timeMs);
  const timesMs = listCrossingTimesMs(
    smoothed,
    speedMps,
    Math.sign(after.speedMps - before.speedMps),
  );
  const nearestMs = least(timesMs, (timeMs) => Math.abs(timeMs - rawMs)) ?? rawMs;
  const maxShiftMs = MAX_SHIFT_INTERVAL_COUNT * (after.timeMs - before.timeMs);
  return clamp(nearestMs, rawMs - maxShiftMs, rawMs + maxShiftMs);
}
