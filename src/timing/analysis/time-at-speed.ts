import { clamp, interpolate } from "../numerics/scalar";
import { SPEED_EPSILON_MPS } from "../run-thresholds";
import { getDirectionSign, type SpeedRange } from "../speed-range";
import type { TracePoint } from "../types";
import { convertToMps } from "../units";

/**
 * Returns the interpolated time at which the run first reached `speedMps`, or null if that speed is
 * outside the range or was not reached. The ends of the range map to 0 and to the run's duration.
 */
export function getTimeAtSpeedMs(
  trace: readonly TracePoint[],
  range: SpeedRange,
  speedMps: number,
): number | null {
  const sign = getDirectionSign(range);
  const gainMps = sign * (speedMps - convertToMps(range.fromSpeed, range.unit));
  const remainingMps = sign * (convertToMps(range.toSpeed, range.unit) - speedMps);
  if (Math.min(gainMps, remainingMps) < -SPEED_EPSILON_MPS) return null;
  if (gainMps <= SPEED_EPSILON_MPS) return 0;

  const hasReached = (point: TracePoint): boolean =>
    sign * (point.speedMps - speedMps) >= -SPEED_EPSILON_MPS;
  if (remainingMps <= SPEED_EPSILON_MPS) {
    const last = trace[trace.length - 1];
    return hasReached(last) ? Math.max(0, last.tMs) : null;
  }

  const index = trace.findIndex(hasReached);
  if (index === -1) return null;
  if (index === 0) return 0;
  const [before, after] = [trace[index - 1], trace[index]];
  const fraction = clamp((speedMps - before.speedMps) / (after.speedMps - before.speedMps), 0, 1);
  // A speed reached during the rollout precedes the start of the clock.
  return Math.max(0, interpolate(before.tMs, after.tMs, fraction));
}
