import { getSpeedAt } from "./trace";
import type { TracePoint } from "./types";

const POINT_COUNT = 24;

/** Returns speeds in m/s, to one decimal, at equal time steps from the start to the end. */
export function createSparkline(trace: readonly TracePoint[]): number[] {
  const stepMs = trace[trace.length - 1].tMs / (POINT_COUNT - 1);
  return Array.from(
    { length: POINT_COUNT },
    (_, index) => Math.round(getSpeedAt(trace, index * stepMs) * 10) / 10,
  );
}
