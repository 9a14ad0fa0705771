import { pairs } from "d3-array";
import { LOW_RATE_NOISE_MPS } from "../estimation/noise";
import type { SpeedPoint } from "../numerics/speed-line";
import type { AccelerometerSample } from "../types";
import { alignToFixes, RANDOM_WALK_RATE } from "./alignment";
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
/** More variation across the axis means a bend, a rough road or a phone that moves. */
const MAX_ACROSS_MPS2 = 0.3;
/** Vibration alone causes this much. More makes the curve less trustworthy in proportion. */
const RIGID_ACROSS_MPS2 = 0.17;
const MIN_ALONG_TO_ACROSS_RATIO = 2;
const MAX_REDUCED_CHI_SQUARED = 4;
/** The accelerometer only fills long intervals: a faster source needs no help. */
const MIN_FIX_INTERVAL_MS = 400;

export interface FusedCurve {
  points: SpeedPoint[];
  /** Standard deviation of the speed of a point. */
  sigmaMps: number;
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
  const isAxisClear =
    axis.acrossMps2 <= MAX_ACROSS_MPS2 &&
    axis.alongMps2 > MIN_ALONG_TO_ACROSS_RATIO * axis.acrossMps2;
  if (!isAxisClear) return null;

  const integral = integrateAlongAxis(samples, axis);
  const { curve, reducedChiSquared } = alignToFixes(integral, fixes, maxLagMs);
  if (reducedChiSquared > MAX_REDUCED_CHI_SQUARED) return null;

  // The steady-state variance of a smoothed random walk that is observed once a second.
  const variance = (LOW_RATE_NOISE_MPS * Math.sqrt(RANDOM_WALK_RATE)) / 2;
  const misfitFactor = Math.sqrt(Math.max(1, reducedChiSquared));
  const mountFactor = Math.max(1, axis.acrossMps2 / RIGID_ACROSS_MPS2);
  return { points: curve, sigmaMps: Math.sqrt(variance) * misfitFactor * mountFactor };
}
