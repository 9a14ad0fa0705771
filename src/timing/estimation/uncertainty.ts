import { mean, pairs } from "d3-array";
import {
  findSegmentEndIndex,
  getPolylineSpeedMps,
  getSlopeMps2,
  type SpeedPoint,
} from "../numerics/speed-line";
import type { SourceKind } from "../types";
import type { SmoothedPoint } from "./smoothing";

/** Receivers stamp a fix with GNSS time. Phone and OBD timestamps jitter. */
const TIMESTAMP_SIGMA_MS: Record<SourceKind, number> = { gnss: 2, rtk: 2, obd: 7, internal: 8 };
/** Spread of the time by which first motion precedes the straight line of a launch. */
export const LAUNCH_RISE_SIGMA_MS = 14;
const SLOPE_HALF_WINDOW_MS = 100;
/** Keeps the error finite when the speed barely changes at a crossing. */
const MIN_SLOPE_MPS2 = 0.2;
/** Acceleration changes at least this much between two samples, even if their neighbors hide it. */
const MIN_SLOPE_CHANGE_MPS2 = 0.6;
/** A parabola departs from its chord by 0.5 f (1 - f) x interval x slope change. Shifts are sharper. */
const CURVATURE_FACTOR = 0.6;
/** Calibrated on simulated drives: the smoother's own error estimate is conservative. */
const NOISE_FACTOR = 0.75;
/** Half-width of the 95 % interval of a normal distribution, in standard deviations. */
const COVERAGE_FACTOR = 1.96;

/** Converts an error in speed at `timeMs` to an error in time, using the slope of `points` there. */
export function convertToTimeSigmaMs(
  points: readonly SpeedPoint[],
  timeMs: number,
  speedSigmaMps: number,
): number {
  const changeMps =
    getPolylineSpeedMps(points, timeMs + SLOPE_HALF_WINDOW_MS) -
    getPolylineSpeedMps(points, timeMs - SLOPE_HALF_WINDOW_MS);
  const slopeMps2 = (Math.abs(changeMps) * 1000) / (2 * SLOPE_HALF_WINDOW_MS);
  return (1000 * speedSigmaMps) / Math.max(MIN_SLOPE_MPS2, slopeMps2);
}

/** Returns the RMS change of acceleration at the two ends of a segment. */
function getSlopeChangeMps2(points: readonly SpeedPoint[], endIndex: number): number {
  const slopesMps2 = pairs(points.slice(Math.max(0, endIndex - 2), endIndex + 2), getSlopeMps2);
  const meanSquare = mean(pairs(slopesMps2), ([first, second]) => (second - first) ** 2) ?? 0;
  return Math.sqrt(meanSquare + MIN_SLOPE_CHANGE_MPS2 ** 2);
}

/**
 * Returns the standard deviation of a crossing, launch or stop at `timeMs`. It has three parts: the
 * noise left after smoothing, the curvature that a line between two samples misses, and timestamps.
 */
export function getEventSigmaMs(
  points: readonly SmoothedPoint[],
  timeMs: number,
  source: SourceKind,
): number {
  const endIndex = findSegmentEndIndex(points, timeMs);
  const [first, second] = [points[endIndex - 1], points[endIndex]];
  const intervalMs = second.timeMs - first.timeMs;
  // The fraction is outside 0-1 for a launch or a stop, which are extrapolated.
  const fraction = (timeMs - first.timeMs) / intervalMs;

  const noiseMps = (NOISE_FACTOR * (first.sigmaMps + second.sigmaMps)) / 2;
  const curvatureMps =
    ((fraction * (1 - fraction) * intervalMs * getSlopeChangeMps2(points, endIndex)) / 1000) *
    CURVATURE_FACTOR;
  const speedSigmaMps = Math.hypot(noiseMps, curvatureMps);
  return Math.hypot(
    convertToTimeSigmaMs(points, timeMs, speedSigmaMps),
    TIMESTAMP_SIGMA_MS[source],
  );
}

/** Returns the half-width of the 95 % interval in whole milliseconds. */
export function getUncertaintyMs(sigmaMs: number): number {
  return Math.ceil(COVERAGE_FACTOR * sigmaMs);
}
