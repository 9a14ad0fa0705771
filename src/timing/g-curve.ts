import { max } from "d3-array";
import { clamp } from "./numerics/scalar";
import { getSpeedAt } from "./trace";
import type { TracePoint } from "./types";
import { STANDARD_GRAVITY_MPS2 } from "./units";

/** Over this time, the 1 km/h steps of OBD speed add less than 0.04 g. */
const WINDOW_MS = 800;

export interface GPoint {
  tMs: number;
  /** Negative while the speed falls. */
  g: number;
}

/** Returns the mean acceleration over a window around each point of the trace. */
export function getGCurve(trace: readonly TracePoint[]): GPoint[] {
  if (trace.length < 2) return trace.map(({ tMs }) => ({ tMs, g: 0 }));
  const [firstMs, lastMs] = [trace[0].tMs, trace[trace.length - 1].tMs];
  const windowMs = Math.min(WINDOW_MS, lastMs - firstMs);
  return trace.map(({ tMs }) => {
    const fromMs = clamp(tMs - windowMs / 2, firstMs, lastMs - windowMs);
    const changeMps = getSpeedAt(trace, fromMs + windowMs) - getSpeedAt(trace, fromMs);
    return { tMs, g: (changeMps * 1000) / windowMs / STANDARD_GRAVITY_MPS2 };
  });
}

/** Returns the largest magnitude on the g curve. */
export function getPeakG(trace: readonly TracePoint[]): number {
  return max(getGCurve(trace), ({ g }) => Math.abs(g)) ?? 0;
}
