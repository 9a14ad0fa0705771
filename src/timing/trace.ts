import { bisector, pairs, sum } from "d3-array";
import { interpolate } from "./numerics/scalar";
import type { TracePoint } from "./types";

const timeBisector = bisector((point: TracePoint) => point.tMs);

/** Interpolates linearly. Outside the trace it returns the speed of the nearest end. */
export function getSpeedAt(trace: readonly TracePoint[], tMs: number): number {
  const nextIndex = timeBisector.right(trace, tMs);
  if (nextIndex === trace.length) return trace[trace.length - 1].speedMps;
  if (nextIndex === 0) return trace[0].speedMps;
  const [previous, next] = [trace[nextIndex - 1], trace[nextIndex]];
  const fraction = (tMs - previous.tMs) / (next.tMs - previous.tMs);
  return interpolate(previous.speedMps, next.speedMps, fraction);
}

/** Integrates speed from `fromMs` to the later `toMs` with the trapezoidal rule. */
export function getDistanceM(trace: readonly TracePoint[], fromMs: number, toMs: number): number {
  const points = [
    { tMs: fromMs, speedMps: getSpeedAt(trace, fromMs) },
    ...trace.slice(timeBisector.right(trace, fromMs), timeBisector.left(trace, toMs)),
    { tMs: toMs, speedMps: getSpeedAt(trace, toMs) },
  ];
  return sum(
    pairs(points),
    ([first, second]) => ((first.speedMps + second.speedMps) * (second.tMs - first.tMs)) / 2000,
  );
}
