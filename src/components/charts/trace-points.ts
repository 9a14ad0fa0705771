import type { TracePoint } from "@/timing/types";
import { convertFromMps, type SpeedUnit } from "@/timing/units";
import type { ChartPoint } from "./chart-paths";

/** Converts a trace to seconds on x and speed in `unit` on y. */
export function convertToSpeedPoints(trace: readonly TracePoint[], unit: SpeedUnit): ChartPoint[] {
  return trace.map(({ tMs, speedMps }) => ({ x: tMs / 1000, y: convertFromMps(speedMps, unit) }));
}
