import { interpolate } from "../numerics/scalar";
import { getDirection, getDirectionSign, type SpeedRange } from "../speed-range";
import type { RunResult, TracePoint } from "../types";
import { convertFromMps, convertToMps } from "../units";
import { getTimeAtSpeedMs } from "./time-at-speed";

const DIFFERENCE_STEP_COUNT = 50;

export interface ComparedRun {
  range: SpeedRange;
  trace: readonly TracePoint[];
}

export interface TimeDifferencePoint {
  speedMps: number;
  /** Positive when the run took longer than the baseline to get there. */
  differenceMs: number;
}

/**
 * Returns the speeds that all `ranges` cover, in the unit of the first. Returns null if they do not
 * overlap or their directions differ.
 */
export function getSharedRange(ranges: readonly SpeedRange[]): SpeedRange | null {
  const [first] = ranges;
  if (ranges.some((range) => getDirection(range) !== getDirection(first))) return null;
  const convertSpeed = (speed: number, { unit }: SpeedRange): number =>
    unit === first.unit ? speed : convertFromMps(convertToMps(speed, unit), first.unit);
  const fromSpeeds = ranges.map((range) => convertSpeed(range.fromSpeed, range));
  const toSpeeds = ranges.map((range) => convertSpeed(range.toSpeed, range));
  const [fromSpeed, toSpeed] =
    getDirection(first) === "accel"
      ? [Math.max(...fromSpeeds), Math.min(...toSpeeds)]
      : [Math.min(...fromSpeeds), Math.max(...toSpeeds)];
  const hasOverlap = getDirectionSign(first) * (toSpeed - fromSpeed) > 0;
  return hasOverlap ? { fromSpeed, toSpeed, unit: first.unit } : null;
}

/** Returns the time that `run` took between two speeds, or null if it did not cover both. */
function getTimeBetweenSpeedsMs(
  { trace, range }: ComparedRun,
  fromMps: number,
  toMps: number,
): number | null {
  const fromMs = getTimeAtSpeedMs(trace, range, fromMps);
  const toMs = getTimeAtSpeedMs(trace, range, toMps);
  return fromMs === null || toMs === null ? null : toMs - fromMs;
}

/** Returns the time lost to `baseline` since the start of `sharedRange`, as far as both got. */
export function getTimeDifferenceCurve(
  run: ComparedRun,
  baseline: ComparedRun,
  sharedRange: SpeedRange,
): TimeDifferencePoint[] {
  const fromMps = convertToMps(sharedRange.fromSpeed, sharedRange.unit);
  const toMps = convertToMps(sharedRange.toSpeed, sharedRange.unit);
  const points: TimeDifferencePoint[] = [];
  for (let step = 0; step <= DIFFERENCE_STEP_COUNT; step += 1) {
    const speedMps = interpolate(fromMps, toMps, step / DIFFERENCE_STEP_COUNT);
    const runMs = getTimeBetweenSpeedsMs(run, fromMps, speedMps);
    const baselineMs = getTimeBetweenSpeedsMs(baseline, fromMps, speedMps);
    if (runMs === null || baselineMs === null) break;
    points.push({ speedMps, differenceMs: runMs - baselineMs });
  }
  return points;
}

type TimedRun = Pick<RunResult, "durationMs" | "uncertaintyMs">;

/**
 * Tells whether measurement error can explain the difference between two times. The errors of two
 * runs are independent, so their intervals add in quadrature.
 */
export function isDifferenceWithinUncertainty(first: TimedRun, second: TimedRun): boolean {
  if (first.uncertaintyMs === null || second.uncertaintyMs === null) return false;
  const differenceMs = Math.abs(first.durationMs - second.durationMs);
  return differenceMs <= Math.hypot(first.uncertaintyMs, second.uncertaintyMs);
}
