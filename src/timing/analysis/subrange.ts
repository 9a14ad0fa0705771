import { getDistanceM, getSpeedAt } from "../trace";
import type { TracePoint } from "../types";
import { STANDARD_GRAVITY_MPS2 } from "../units";

export interface SubrangeMetrics {
  durationMs: number;
  distanceM: number;
  /** Magnitude: positive for braking too. */
  averageG: number;
}

/** Measures the trace between two times, given in either order. */
export function getSubrangeMetrics(
  trace: readonly TracePoint[],
  firstMs: number,
  secondMs: number,
): SubrangeMetrics {
  const [fromMs, toMs] = [Math.min(firstMs, secondMs), Math.max(firstMs, secondMs)];
  const durationMs = toMs - fromMs;
  const changeMps = Math.abs(getSpeedAt(trace, toMs) - getSpeedAt(trace, fromMs));
  return {
    durationMs,
    distanceM: getDistanceM(trace, fromMs, toMs),
    averageG: durationMs === 0 ? 0 : (changeMps * 1000) / durationMs / STANDARD_GRAVITY_MPS2,
  };
}
