import { findRolloutPoint } from "../rollout";
import type { SpeedRange } from "../speed-range";
import type { TracePoint } from "../types";

export interface RolloutTimes {
  withoutRolloutMs: number;
  withRolloutMs: number;
}

/**
 * Returns the time of a standing start both from first motion and after a 1 ft rollout, whichever
 * it was recorded with. Returns null for other runs and for a run shorter than 1 ft.
 */
export function getRolloutTimes(
  trace: readonly TracePoint[],
  range: SpeedRange,
): RolloutTimes | null {
  if (range.fromSpeed !== 0) return null;
  const [launchMs, endMs] = [trace[0].tMs, trace[trace.length - 1].tMs];
  if (launchMs < 0) return { withoutRolloutMs: endMs - launchMs, withRolloutMs: endMs };
  const points = trace.map(({ tMs, speedMps }) => ({ timeMs: tMs, speedMps }));
  const rolloutPoint = findRolloutPoint(points, 1);
  if (!rolloutPoint) return null;
  return { withoutRolloutMs: endMs, withRolloutMs: Math.round(endMs - rolloutPoint.timeMs) };
}
