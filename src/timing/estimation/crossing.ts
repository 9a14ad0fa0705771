import { least } from "d3-array";
import { clamp } from "../numerics/scalar";
import { getLineTimeMs, type SpeedPoint } from "../numerics/speed-line";

const MAX_SHIFT_INTERVAL_COUNT = 2;
/** A gear shift holds the speed for up to this long. */
const MAX_GEAR_SHIFT_MS = 500;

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

/** Returns the one of `timesMs` that is nearest to `targetMs`, or undefined if there is none. */
export function findNearestMs(timesMs: readonly number[], targetMs: number): number | undefined {
  return least(timesMs, (timeMs) => Math.abs(timeMs - targetMs));
}

/**
 * Moves the crossing between the raw samples at `index - 1` and `index` to the nearest crossing of
 * the smoothed points. The result stays within two sample intervals of a raw crossing.
 */
export function refineCrossingMs(
  samples: readonly SpeedPoint[],
  index: number,
  smoothed: readonly SpeedPoint[],
  speedMps: number,
): number {
  const [before, after] = [samples[index - 1], samples[index]];
  const sign = Math.sign(after.speedMps - before.speedMps);
  const detectedMs = clamp(getLineTimeMs(before, after, speedMps), before.timeMs, after.timeMs);
  const smoothedMs =
    findNearestMs(listCrossingTimesMs(smoothed, speedMps, sign), detectedMs) ?? detectedMs;

  // In a gear shift at this speed, noise makes several raw crossings, and the first comes too early.
  const repeatsMs = listCrossingTimesMs(samples, speedMps, sign).filter(
    (timeMs) => Math.abs(timeMs - detectedMs) <= MAX_GEAR_SHIFT_MS,
  );
  const rawMs = findNearestMs([detectedMs, ...repeatsMs], smoothedMs) ?? detectedMs;
  const maxShiftMs = MAX_SHIFT_INTERVAL_COUNT * (after.timeMs - before.timeMs);
  return clamp(smoothedMs, rawMs - maxShiftMs, rawMs + maxShiftMs);
}
