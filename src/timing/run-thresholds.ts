import { getDirectionSign } from "./speed-range";
import type { RunConfig } from "./types";
import { convertToMps } from "./units";

/** GNSS speed never reads exactly 0, and the body oscillates by up to 2 km/h after a stop. */
export const STOP_DETECTION_MPS = convertToMps(2.5, "kmh");
/** Absorbs the rounding of a speed to 1 mm/s. */
export const SPEED_EPSILON_MPS = 0.001;

/** A run's range in m/s, with the speeds at which its start and its finish are detected. */
export interface RunThresholds {
  fromMps: number;
  toMps: number;
  /** 1 for acceleration and -1 for braking. */
  sign: number;
  isStandingStart: boolean;
  isFullStop: boolean;
  startDetectionMps: number;
  finishDetectionMps: number;
}

export function getRunThresholds({ range, startThresholdKmh }: RunConfig): RunThresholds {
  const fromMps = convertToMps(range.fromSpeed, range.unit);
  const toMps = convertToMps(range.toSpeed, range.unit);
  // In a range of a few km/h, the detection of zero speed must stay inside the range.
  const launchDetectionMps = Math.min(convertToMps(startThresholdKmh, "kmh"), toMps / 2);
  const stopDetectionMps = Math.min(STOP_DETECTION_MPS, fromMps / 2);
  return {
    fromMps,
    toMps,
    sign: getDirectionSign(range),
    isStandingStart: fromMps === 0,
    isFullStop: toMps === 0,
    startDetectionMps: fromMps === 0 ? launchDetectionMps : fromMps,
    finishDetectionMps: toMps === 0 ? stopDetectionMps : toMps,
  };
}

/** At rest for a standing start, below `from` for a rolling start, above `from` for braking. */
export function isOnStartSide(speedMps: number, thresholds: RunThresholds): boolean {
  const excessMps = thresholds.sign * (speedMps - thresholds.startDetectionMps);
  return excessMps < (thresholds.isStandingStart ? SPEED_EPSILON_MPS : -SPEED_EPSILON_MPS);
}

export function hasReachedTarget(speedMps: number, thresholds: RunThresholds): boolean {
  return thresholds.sign * (speedMps - thresholds.finishDetectionMps) >= -SPEED_EPSILON_MPS;
}
