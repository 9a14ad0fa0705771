import { clamp } from "../numerics/scalar";
import type { SpeedPoint } from "../numerics/speed-line";
import { CLEAR_MOTION_MPS, extrapolateToZeroMs, MAX_EXTRAPOLATION_MS } from "./zero-speed";

/** Estimates when motion ended, given the index of the sample that detected the stop. */
export function estimateStopMs(
  samples: readonly SpeedPoint[],
  detectionIndex: number,
  noiseMps: number,
): number {
  // Under gentle braking the vehicle is still rolling when the stop is detected.
  let stationaryIndex = detectionIndex;
  while (samples[stationaryIndex + 1]?.speedMps < samples[stationaryIndex].speedMps) {
    stationaryIndex += 1;
  }
  // At a low rate, the sample before the detection can already be the body's oscillation.
  const isLastSampleClear = samples[detectionIndex - 1].speedMps > CLEAR_MOTION_MPS;
  const movingCount = isLastSampleClear ? detectionIndex : Math.max(1, detectionIndex - 1);
  const moving = samples.slice(0, movingCount).reverse();
  const stopMs = extrapolateToZeroMs(moving, noiseMps) ?? samples[detectionIndex].timeMs;
  const latestMs = samples[stationaryIndex].timeMs + MAX_EXTRAPOLATION_MS;
  return clamp(stopMs, moving[0].timeMs + 1, latestMs);
}
