import { pairs } from "d3-array";
import type { SpeedPoint } from "../numerics/speed-line";
import type { AccelerometerSample } from "../types";
import { alignToFixes } from "./alignment";
import { findForwardAxis, integrateAlongAxis } from "./forward-axis";

/** Fixes this long before the start take part in the fit. */
const LEAD_IN_MS = 8000;
/** GPS speed lags the accelerometer by 0.2 s on some phones and by 1.5 s on others. */
const LAG_LIMIT_MS = 1700;
const MIN_FIX_COUNT = 6;
/** A longer pause, as at the 5 Hz that Android can fall back to, loses too much of the signal. */
const MAX_ACCELEROMETER_INTERVAL_MS = 150;
/** A fix below this is noise at rest. */
const REST_NOISE_MPS = 0.35;
/** Vibration alone causes this much variation across the axis. A bend or a phone that moves adds more. */
const RIGID_ACROSS_MPS2 = 0.17;
const MIN_ALONG_TO_ACROSS_RATIO = 2;
/** The error of a smoothed random walk that is observed once a second, on a rigid mount. */
const RIGID_SIGMA_MPS = 0.06;
/**
 * Limits on the curve's variance, as a multiple of that of a rigid mount. Noise alone reaches the
 * first. Beyond the second, the curve is hardly better than a line between the fixes.
 */
const VARIANCE_RATIO = { maxRigid: 2, maxUsable: 9 };
/** The accelerometer only fills long intervals: a faster source needs no help. */
const MIN_FIX_INTERVAL_MS = 400;

export interface FusedCurve {
  points: SpeedPoint[];
  /** Standard deviation of the speed of a point. */
  sigmaMps: number;
  /** Variance beyond what noise explains, relative to it: 0 on a rigid mount and an even road. */
  disturbance: number;
}

function isContinuous(timesMs: readonly number[]): boolean {
  return pairs(timesMs).every(([first, second]) => second - first <= MAX_ACCELEROMETER_INTERVAL_MS);
}

/**
 * Fills in the speed between GPS fixes from the accelerometer. Returns null if the accelerometer
 * does not cover the run that began at `startMs`, or disagrees with the fixes.
 */
export function createFusedCurve(
  allFixes: readonly SpeedPoint[],
  accelerometerSamples: readonly AccelerometerSample[],
  startMs: number,
): FusedCurve | null {
  const fixBeforeStart = allFixes.filter(({ timeMs }) => timeMs <= startMs).at(-1);
  if (!fixBeforeStart || accelerometerSamples.length === 0) return null;
  // Soon after arming, only lags that the recorded acceleration covers can be tried.
  const recordingStartMs = accelerometerSamples[0].timeMs;
  const maxLagMs = Math.min(LAG_LIMIT_MS, fixBeforeStart.timeMs - recordingStartMs);
  const firstFixMs = Math.max(startMs - LEAD_IN_MS, recordingStartMs + maxLagMs);
  const fixes = allFixes
    .filter(({ timeMs }) => timeMs >= firstFixMs)
    .map(({ timeMs, speedMps }) => ({
      timeMs,
      speedMps: speedMps < REST_NOISE_MPS ? 0 : speedMps,
    }));
  if (maxLagMs <= 0 || fixes.length < MIN_FIX_COUNT) return null;

  const [fromMs, toMs] = [fixes[0].timeMs - maxLagMs, fixes[fixes.length - 1].timeMs];
  if (toMs - fixes[0].timeMs < MIN_FIX_INTERVAL_MS * (fixes.length - 1)) return null;
  const samples = accelerometerSamples.filter(({ timeMs }) => timeMs >= fromMs);
  if (!isContinuous([fromMs, ...samples.map(({ timeMs }) => timeMs), toMs])) return null;

  const axis = findForwardAxis(samples);
  if (axis.alongMps2 <= MIN_ALONG_TO_ACROSS_RATIO * axis.acrossMps2) return null;

  const integral = integrateAlongAxis(samples, axis);
  const rigid = alignToFixes(integral, fixes, maxLagMs, 1);
  const varianceRatio =
    Math.max(1, rigid.reducedChiSquared) * Math.max(1, axis.acrossMps2 / RIGID_ACROSS_MPS2) ** 2;
  if (varianceRatio > VARIANCE_RATIO.maxUsable) return null;

  // A change of gradient or a swing of the mount makes the integral drift faster than vibration does.
  // The curve's variance grows with the square root of the walk's rate.
  const excessRatio = Math.max(1, varianceRatio / VARIANCE_RATIO.maxRigid);
  const { curve } =
    excessRatio > 1 ? alignToFixes(integral, fixes, maxLagMs, excessRatio ** 2) : rigid;
  return {
    points: curve,
    sigmaMps: RIGID_SIGMA_MPS * Math.sqrt(varianceRatio),
    disturbance: excessRatio - 1,
  };
}
