import { cropPoints, type RunEstimate } from "../estimation/run-estimate";
import { interpolate } from "../numerics/scalar";
import type { SpeedPoint } from "../numerics/speed-line";
import { getRunThresholds } from "../run-thresholds";
import type { AccelerometerSample, RunConfig } from "../types";
import { createFusedCurve } from "./fused-curve";
import { findCrossing, findLaunch, findZeroSpeed } from "./fused-events";

/** The fitted lag shifts the accelerometer's detail against the fixes by about this much. */
const LAG_SIGMA_MS = 10;

/** Refines the estimate of a complete phone GPS run. Returns null if the accelerometer cannot. */
export function refineWithAccelerometer(
  gpsEstimate: RunEstimate,
  fixes: readonly SpeedPoint[],
  accelerometerSamples: readonly AccelerometerSample[],
  config: RunConfig,
): RunEstimate | null {
  const { fromMps, toMps, sign, isStandingStart, isFullStop } = getRunThresholds(config);
  const gpsStartMs = gpsEstimate.points[0].timeMs;
  const gpsEndMs = gpsEstimate.points[gpsEstimate.points.length - 1].timeMs;
  const curve = createFusedCurve(fixes, accelerometerSamples, gpsStartMs);
  if (!curve) return null;

  const start = isStandingStart
    ? findLaunch(curve, gpsStartMs)
    : findCrossing(curve, fromMps, sign, gpsStartMs);
  const end = isFullStop
    ? findZeroSpeed(curve, sign, gpsEndMs)
    : findCrossing(curve, toMps, sign, gpsEndMs);
  if (!start || !end || end.timeMs <= start.timeMs) return null;

  const sigmaMs = Math.hypot(start.sigmaMs, end.sigmaMs, LAG_SIGMA_MS);
  // A slight swing of the mount passes every check. Weighting by inverse variance keeps it from raising
  // the error above that of GPS alone. The noise of the fixes is in both estimates, so it is left out.
  const disturbanceVariance = curve.disturbance * sigmaMs ** 2;
  const gpsShare = disturbanceVariance / (disturbanceVariance + gpsEstimate.sigmaMs ** 2);
  return {
    points: cropPoints(
      curve.points.map(({ timeMs, speedMps }) => ({ timeMs, speedMps: Math.max(0, speedMps) })),
      { timeMs: interpolate(start.timeMs, gpsStartMs, gpsShare), speedMps: fromMps },
      { timeMs: interpolate(end.timeMs, gpsEndMs, gpsShare), speedMps: toMps },
    ),
    sigmaMs,
  };
}
