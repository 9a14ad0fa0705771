import { fitAdaptively } from "../numerics/adaptive-fit";
import type { SpeedPoint } from "../numerics/speed-line";

/** The extrapolation to zero may pass the adjacent stationary sample by this much. */
export const MAX_EXTRAPOLATION_MS = 300;
/** Above this speed, neither noise at rest nor body oscillation distorts a sample. */
export const CLEAR_MOTION_MPS = 1;
const LINE_WINDOWS_MS = [300, 650, 1300];

/**
 * Fits a line to moving points, ordered from the slowest, and returns the time at which it reaches
 * zero. The slowest point weighs most. Returns null if the points do not lead to zero.
 */
export function extrapolateToZeroMs(
  points: readonly SpeedPoint[],
  noiseMps: number,
): number | null {
  if (points.length < 2) return null;
  const originMs = points[0].timeMs;
  const firstStepMs = points[1].timeMs - originMs;
  // At a low rate the windows widen to hold two points.
  const minWindowMs = 1.5 * Math.abs(firstStepMs);
  const halfWidthsMs = LINE_WINDOWS_MS.map((windowMs) => Math.max(windowMs, minWindowMs));
  const fit = fitAdaptively(points, { degree: 1, originMs, halfWidthsMs, noiseMps });
  if (!fit || fit.slopeMps2 * firstStepMs <= 0) return null;
  return originMs - (1000 * fit.speedMps) / fit.slopeMps2;
}
