import type { ChartPoint } from "@/components/charts/chart-paths";
import { convertToSpeedPoints } from "@/components/charts/trace-points";
import { getTimeDifferenceCurve } from "@/timing/analysis/comparison";
import { getGCurve } from "@/timing/g-curve";
import { getDirectionSign } from "@/timing/speed-range";
import { getSpeedAt } from "@/timing/trace";
import { convertFromMps, type SpeedUnit } from "@/timing/units";
import { getCrossingTimesMs, type ComparisonEntry } from "./build-comparison";

/** Returns the part of the run inside the entry's range, or null if the run never got there. */
function getTimeWindow({ run, range }: ComparisonEntry): { startMs: number; endMs: number } | null {
  const [startMs, endMs] = getCrossingTimesMs(run, range);
  return startMs === null ? null : { startMs, endMs: endMs ?? run.durationMs };
}

/** Speed by seconds since the start of the entry's range. */
export function getSpeedPoints(entry: ComparisonEntry, unit: SpeedUnit): ChartPoint[] {
  const window = getTimeWindow(entry);
  if (!window) return [];
  const { trace } = entry.run;
  const { startMs, endMs } = window;
  const innerTimesMs = trace.map(({ tMs }) => tMs).filter((tMs) => tMs > startMs && tMs < endMs);
  return convertToSpeedPoints(
    [startMs, ...innerTimesMs, endMs].map((tMs) => ({
      tMs: tMs - startMs,
      speedMps: getSpeedAt(trace, tMs),
    })),
    unit,
  );
}

/** g by seconds since the start of the entry's range, positive in the run's direction. */
export function getGPoints(entry: ComparisonEntry): ChartPoint[] {
  const window = getTimeWindow(entry);
  if (!window) return [];
  const sign = getDirectionSign(entry.run);
  return getGCurve(entry.run.trace)
    .filter(({ tMs }) => tMs >= window.startMs && tMs <= window.endMs)
    .map(({ tMs, g }) => ({ x: (tMs - window.startMs) / 1000, y: sign * g }));
}

/** Seconds lost to `baseline` by speed. Both entries must have the same range. */
export function getDeltaPoints(
  { run, range }: ComparisonEntry,
  baseline: ComparisonEntry,
): ChartPoint[] {
  return getTimeDifferenceCurve(
    { range: run, trace: run.trace },
    { range: baseline.run, trace: baseline.run.trace },
    range,
  ).map(({ speedMps, differenceMs }) => ({
    x: convertFromMps(speedMps, range.unit),
    y: differenceMs / 1000,
  }));
}
