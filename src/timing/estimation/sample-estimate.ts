import type { SpeedPoint } from "../numerics/speed-line";
import { getRunThresholds } from "../run-thresholds";
import type { RunConfig } from "../types";
import { refineCrossingMs } from "./crossing";
import { cropPoints, type RunEstimate } from "./run-estimate";
import { getSmoothingHalfWidthMs, smoothPoints } from "./smoothing";
import { estimateLaunchMs, estimateStopMs } from "./zero-speed";

export interface DetectedRun {
  samples: readonly SpeedPoint[];
  startIndex: number;
  /** Null for an aborted run, which ends at its last sample. */
  finishIndex: number | null;
}

/** Estimates a run from its speed samples alone. */
export function estimateFromSamples(run: DetectedRun, config: RunConfig): RunEstimate {
  const { samples, startIndex, finishIndex } = run;
  const { fromMps, toMps, isStandingStart, isFullStop } = getRunThresholds(config);
  const launchMs = isStandingStart ? estimateLaunchMs(samples, startIndex) : null;
  const stopMs = isFullStop && finishIndex !== null ? estimateStopMs(samples, finishIndex) : null;
  // Smoothing across the corner at zero speed would round it off.
  const moving = samples.filter(
    ({ timeMs }) => timeMs > (launchMs ?? -Infinity) && timeMs < (stopMs ?? Infinity),
  );
  const smoothed = smoothPoints(moving, getSmoothingHalfWidthMs(config));

  function getCrossingMs(index: number, speedMps: number): number {
    return refineCrossingMs(samples.slice(index - 1, index + 1), smoothed, speedMps);
  }

  const first = { timeMs: launchMs ?? getCrossingMs(startIndex, fromMps), speedMps: fromMps };
  const last =
    finishIndex === null
      ? smoothed[smoothed.length - 1]
      : { timeMs: stopMs ?? getCrossingMs(finishIndex, toMps), speedMps: toMps };
  return { points: cropPoints(smoothed, first, last) };
}
