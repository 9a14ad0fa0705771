import type { SpeedRange } from "../speed-range";
import { getDistanceM } from "../trace";
import type { TracePoint } from "../types";
import { convertToMps } from "../units";
import { getTimeAtSpeedMs } from "./time-at-speed";

/** Fractions of the start speed, as defined in UN Regulation 13-H. */
const [UPPER_FRACTION, LOWER_FRACTION] = [0.8, 0.1];

/**
 * Returns the mean fully developed deceleration, or null unless the run braked to 10 % of its start
 * speed.
 */
export function getMfddMps2(trace: readonly TracePoint[], range: SpeedRange): number | null {
  const startMps = convertToMps(range.fromSpeed, range.unit);
  const [upperMps, lowerMps] = [UPPER_FRACTION * startMps, LOWER_FRACTION * startMps];
  const upperMs = getTimeAtSpeedMs(trace, range, upperMps);
  const lowerMs = getTimeAtSpeedMs(trace, range, lowerMps);
  if (upperMs === null || lowerMs === null || lowerMs <= upperMs) return null;
  return (upperMps ** 2 - lowerMps ** 2) / (2 * getDistanceM(trace, upperMs, lowerMs));
}
