import { median, sum } from "d3-array";
import { findNearestMs, listCrossingTimesMs } from "../estimation/crossing";
import { fitLaunchRampMs } from "../estimation/launch-ramp";
import { convertToTimeSigmaMs } from "../estimation/uncertainty";
import { extrapolateToZeroMs } from "../estimation/zero-speed";
import type { SpeedPoint } from "../numerics/speed-line";
import type { FusedCurve } from "./fused-curve";

/** Interpolating fixes 1 s apart is rarely off by more, so a larger shift means a wrong fit. */
const MAX_EVENT_SHIFT_MS = 650;
/** The means of five equally likely bands of a normal distribution, in standard deviations. */
const NORMAL_BAND_MEANS = [-1.4, -0.53, 0, 0.53, 1.4];
/** The curve is surely moving at this speed, despite the error of its level. */
const MOTION_MPS = 0.5;
/** Over a second, integrated acceleration is far less noisy than any GPS speed. */
const CURVE_NOISE_MPS = 0.02;
const LAUNCH_CONDITIONS = { restMps: 0, noiseMps: CURVE_NOISE_MPS, maxRiseMs: 200 };
/** The level of the curve at rest is read in this interval before the launch. */
const REST_WINDOW = { fromMs: 500, toMs: 150 };
/** A curve that wanders while the vehicle stands comes from a phone that moves. */
const STANDSTILL = { durationMs: 2000, maxSpanMps: 0.2 };

export interface FusedEvent {
  timeMs: number;
  sigmaMs: number;
}

function findNearestCrossingMs(
  points: readonly SpeedPoint[],
  speedMps: number,
  sign: number,
  expectedMs: number,
): number | undefined {
  const timesMs = listCrossingTimesMs(points, speedMps, sign).filter(
    (timeMs) => Math.abs(timeMs - expectedMs) <= MAX_EVENT_SHIFT_MS,
  );
  return findNearestMs(timesMs, expectedMs);
}

/**
 * Averages the crossing over the likely errors of the curve's level. On a steady pull that changes
 * nothing. In a gear shift at the target speed, it lands between the two possible crossings.
 */
export function findCrossing(
  { points, sigmaMps }: FusedCurve,
  speedMps: number,
  sign: number,
  expectedMs: number,
): FusedEvent | null {
  const timesMs = NORMAL_BAND_MEANS.flatMap(
    (band) => findNearestCrossingMs(points, speedMps + band * sigmaMps, sign, expectedMs) ?? [],
  );
  if (timesMs.length < NORMAL_BAND_MEANS.length) return null;
  const bandSpan = NORMAL_BAND_MEANS[NORMAL_BAND_MEANS.length - 1] - NORMAL_BAND_MEANS[0];
  return {
    timeMs: sum(timesMs) / timesMs.length,
    sigmaMs: (Math.max(...timesMs) - Math.min(...timesMs)) / bandSpan,
  };
}

/** Extrapolates to a launch (`sign` 1) or a stop (`sign` -1) along a straight line. */
export function findZeroSpeed(
  { points, sigmaMps }: FusedCurve,
  sign: number,
  expectedMs: number,
): FusedEvent | null {
  const motionMs = findNearestCrossingMs(points, MOTION_MPS, sign, expectedMs);
  if (motionMs === undefined) return null;
  const moving = points.filter(({ timeMs }) => sign * (timeMs - motionMs) >= 0);
  const timeMs = extrapolateToZeroMs(sign > 0 ? moving : moving.reverse(), CURVE_NOISE_MPS);
  if (timeMs === null) return null;
  return { timeMs, sigmaMs: convertToTimeSigmaMs(points, motionMs, sigmaMps) };
}

export function findLaunch(curve: FusedCurve, expectedMs: number): FusedEvent | null {
  const line = findZeroSpeed(curve, 1, expectedMs);
  if (!line) return null;
  const standstillMps = curve.points
    .filter(
      ({ timeMs }) =>
        timeMs >= line.timeMs - STANDSTILL.durationMs && timeMs <= line.timeMs - REST_WINDOW.toMs,
    )
    .map((point) => point.speedMps);
  if (Math.max(...standstillMps) - Math.min(...standstillMps) > STANDSTILL.maxSpanMps) return null;

  // The curve is slightly off zero at rest. Its shape, not its level, marks the launch.
  const restPoints = curve.points.filter(
    ({ timeMs }) =>
      timeMs >= line.timeMs - REST_WINDOW.fromMs && timeMs <= line.timeMs - REST_WINDOW.toMs,
  );
  const restMps = median(restPoints, (point) => point.speedMps) ?? 0;
  const leveled = curve.points.map(({ timeMs, speedMps }) => ({
    timeMs,
    speedMps: speedMps - restMps,
  }));
  return { ...line, timeMs: fitLaunchRampMs(leveled, line.timeMs, LAUNCH_CONDITIONS) };
}
