import { extent } from "d3-array";
import { getTimeAtSpeedMs } from "@/timing/analysis/time-at-speed";
import { clamp } from "@/timing/numerics/scalar";
import { getDirection, type SpeedRange } from "@/timing/speed-range";
import { getSpeedAt } from "@/timing/trace";
import type { TracePoint } from "@/timing/types";
import { convertFromMps, convertToMps } from "@/timing/units";

/** In the unit of the range, as are all speeds in this module. */
const SPEED_STEP = 5;

export interface SpeedLimits {
  min: number;
  max: number;
}

export type StepSign = 1 | -1;

/** Returns the speed at `tMs`, rounded to the two decimals that a range can have. */
export function getCursorSpeed(
  trace: readonly TracePoint[],
  range: SpeedRange,
  tMs: number,
): number {
  return Math.round(convertFromMps(getSpeedAt(trace, tMs), range.unit) * 100) / 100;
}

/** Returns the speeds that have a crossing: the range, or the part that an aborted run covered. */
export function getSpeedLimits(trace: readonly TracePoint[], range: SpeedRange): SpeedLimits {
  const { fromSpeed, toSpeed, unit } = range;
  const [min, max] = [Math.min(fromSpeed, toSpeed), Math.max(fromSpeed, toSpeed)];
  if (getTimeAtSpeedMs(trace, range, convertToMps(toSpeed, unit)) !== null) return { min, max };

  const [lowest = fromSpeed, highest = fromSpeed] = extent(trace, ({ speedMps }) =>
    convertFromMps(speedMps, unit),
  );
  return getDirection(range) === "accel"
    ? { min, max: clamp(Math.floor(highest), min, max) }
    : { min: clamp(Math.ceil(lowest), min, max), max };
}

/** Returns the next multiple of the step inside `limits`, or null if there is none. */
export function getSteppedSpeed(speed: number, sign: StepSign, limits: SpeedLimits): number | null {
  const nextMultiple = sign * (Math.floor((sign * speed) / SPEED_STEP) + 1) * SPEED_STEP;
  const steppedSpeed = clamp(nextMultiple, limits.min, limits.max);
  return sign * (steppedSpeed - speed) > 0 ? steppedSpeed : null;
}
