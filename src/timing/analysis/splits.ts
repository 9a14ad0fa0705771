import { range as listSteps } from "d3-array";
import { getDirection, type SpeedRange } from "../speed-range";
import { getDistanceM } from "../trace";
import type { TracePoint } from "../types";
import { convertToMps, type SpeedUnit } from "../units";
import { getTimeAtSpeedMs } from "./time-at-speed";

const SPLIT_STEP: Record<SpeedUnit, number> = { kmh: 20, mph: 10 };

export interface Split {
  /** In the unit of the range. */
  speed: number;
  /** Time since the start of the run. */
  tMs: number;
  /** Time since the previous split. */
  intervalMs: number;
  /** Distance since the start of the run. */
  distanceM: number;
}

/** Returns the round speeds inside the range in the order of driving, then the target speed. */
export function listSplitSpeeds(range: SpeedRange): number[] {
  const { fromSpeed, toSpeed, unit } = range;
  const speeds = listSteps(0, Math.max(fromSpeed, toSpeed), SPLIT_STEP[unit]).filter(
    (speed) => speed > Math.min(fromSpeed, toSpeed),
  );
  return [...(getDirection(range) === "accel" ? speeds : speeds.reverse()), toSpeed];
}

/** Returns the splits that the trace has reached, so it also serves a live or aborted run. */
export function getSplits(trace: readonly TracePoint[], range: SpeedRange): Split[] {
  const splits: Split[] = [];
  for (const speed of listSplitSpeeds(range)) {
    const tMs = getTimeAtSpeedMs(trace, range, convertToMps(speed, range.unit));
    if (tMs === null) break;
    const intervalMs = tMs - (splits.at(-1)?.tMs ?? 0);
    splits.push({ speed, tMs, intervalMs, distanceM: getDistanceM(trace, 0, tMs) });
  }
  return splits;
}
