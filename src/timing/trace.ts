import type { TracePoint } from "./types";

/** Interpolates linearly. Outside the trace it returns the speed of the nearest end. */
export function getSpeedAt(trace: readonly TracePoint[], tMs: number): number {
  const nextIndex = trace.findIndex((point) => point.tMs >= tMs);
  if (nextIndex === -1) return trace[trace.length - 1].speedMps;
  if (nextIndex === 0) return trace[0].speedMps;
  const [previous, next] = [trace[nextIndex - 1], trace[nextIndex]];
  const fraction = (tMs - previous.tMs) / (next.tMs - previous.tMs);
  return previous.speedMps + fraction * (next.speedMps - previous.speedMps);
}
