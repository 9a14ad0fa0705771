import { quantile } from "d3-array";
import { getLineSpeedMps, type SpeedPoint } from "../numerics/speed-line";

/** Typical of Doppler speed from a phone under open sky. */
export const LOW_RATE_NOISE_MPS = 0.1;
/** Above this interval, a deviation from the neighbors shows the driving instead of the noise. */
const MAX_INTERVAL_MS = 400;
const MIN_POINT_COUNT = 5;
const MIN_NOISE_MPS = 0.01;
/** A normal value is within 1.15 standard deviations 75 % of the time. */
const NORMAL_QUANTILE = { probability: 0.75, sigmaCount: 1.15 };

/** Estimates the standard deviation of speed noise from how points deviate from their neighbors. */
export function estimateNoiseMps(points: readonly SpeedPoint[]): number {
  if (points.length < MIN_POINT_COUNT) return LOW_RATE_NOISE_MPS;
  const intervalMs = (points[points.length - 1].timeMs - points[0].timeMs) / (points.length - 1);
  if (intervalMs > MAX_INTERVAL_MS) return LOW_RATE_NOISE_MPS;

  const deviationsMps = points.slice(1, -1).map(({ timeMs, speedMps }, index) => {
    const [previous, next] = [points[index], points[index + 2]];
    const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
    // The neighbors' own noise adds to the deviation.
    const noiseGain = Math.hypot(1, fraction, 1 - fraction);
    return Math.abs(speedMps - getLineSpeedMps(previous, next, timeMs)) / noiseGain;
  });
  const deviationMps = quantile(deviationsMps, NORMAL_QUANTILE.probability) ?? 0;
  return Math.max(MIN_NOISE_MPS, deviationMps / NORMAL_QUANTILE.sigmaCount);
}
