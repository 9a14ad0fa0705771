import { clamp } from "../numerics/scalar";
import { getLineTimeMs } from "../numerics/speed-line";
import type { RunThresholds } from "../run-thresholds";
import type { SpeedSample, TracePoint } from "../types";
import { METERS_PER_FOOT } from "../units";

/** Places the launch until the final fit replaces this estimate. */
const TYPICAL_LAUNCH_MPS2 = 5;

/** The provisional trace of a run in progress, from raw samples. */
export interface LiveTrace {
  readonly startSample: SpeedSample;
  readonly points: readonly TracePoint[];
  /** Brings the trace up to the last of `samples`, or to the crossing if that is `finishSample`. */
  update(samples: readonly SpeedSample[], finishSample: SpeedSample | undefined): void;
}

function getCrossingMs(before: SpeedSample, after: SpeedSample, speedMps: number): number {
  return clamp(getLineTimeMs(before, after, speedMps), before.timeMs, after.timeMs);
}

export function createLiveTrace(
  samples: readonly SpeedSample[],
  startSample: SpeedSample,
  thresholds: RunThresholds,
  rolloutFt: number,
): LiveTrace {
  const { fromMps, toMps, isStandingStart } = thresholds;
  const before = samples[samples.lastIndexOf(startSample) - 1];
  const launchMs = startSample.timeMs - (1000 * startSample.speedMps) / TYPICAL_LAUNCH_MPS2;
  const firstMs = isStandingStart
    ? Math.max(before.timeMs, launchMs)
    : getCrossingMs(before, startSample, fromMps);
  const rolloutM = isStandingStart ? rolloutFt * METERS_PER_FOOT : 0;
  const startMs = firstMs + 1000 * Math.sqrt((2 * rolloutM) / TYPICAL_LAUNCH_MPS2);
  const points: TracePoint[] = [{ tMs: firstMs - startMs, speedMps: fromMps }];

  function update(current: readonly SpeedSample[], finishSample: SpeedSample | undefined): void {
    const [previous, sample] = current.slice(-2);
    if (finishSample && finishSample !== sample) return;
    // A point after `previous` came from a sample that has since been dropped as an outlier.
    if (points.length > 1 && points[points.length - 1].tMs > previous.timeMs - startMs)
      points.pop();
    const point = finishSample
      ? { tMs: getCrossingMs(previous, sample, toMps) - startMs, speedMps: toMps }
      : { tMs: sample.timeMs - startMs, speedMps: sample.speedMps };
    if (point.tMs > points[points.length - 1].tMs) points.push(point);
  }

  return { startSample, points, update };
}
