import type { SpeedPoint } from "../numerics/speed-line";
import { getRunThresholds } from "../run-thresholds";
import type { RunConfig } from "../types";
import { refineCrossingMs } from "./crossing";
import { estimateLaunchMs } from "./launch";
import { estimateNoiseMps } from "./noise";
import { cropPoints, type RunEstimate } from "./run-estimate";
import { smoothPoints } from "./smoothing";
import { estimateStopMs } from "./stop";
import { getEventSigmaMs, LAUNCH_RISE_SIGMA_MS } from "./uncertainty";
import { CLEAR_MOTION_MPS } from "./zero-speed";

interface DetectedRun {
  samples: readonly SpeedPoint[];
  startIndex: number;
  /** Null for an aborted run, which ends at its last sample. */
  finishIndex: number | null;
}

/** Estimates a run from its speed samples alone. */
export function estimateFromSamples(run: DetectedRun, config: RunConfig): RunEstimate {
  const { samples, startIndex, finishIndex } = run;
  const { source, rolloutFt } = config;
  const { fromMps, toMps, isStandingStart, isFullStop } = getRunThresholds(config);
  const noiseMps = estimateNoiseMps(samples.filter(({ speedMps }) => speedMps > CLEAR_MOTION_MPS));

  const launchMs = isStandingStart ? estimateLaunchMs(samples, startIndex, source, noiseMps) : null;
  const stopMs =
    isFullStop && finishIndex !== null ? estimateStopMs(samples, finishIndex, noiseMps) : null;
  // Smoothing across the corner at zero speed would round it off.
  const moving = samples.filter(
    ({ timeMs }) => timeMs > (launchMs ?? -Infinity) && timeMs < (stopMs ?? Infinity),
  );
  const smoothed = smoothPoints(moving, config, noiseMps);

  function getCrossingMs(index: number, speedMps: number): number {
    return refineCrossingMs(samples, index, smoothed, speedMps);
  }

  const first = { timeMs: launchMs ?? getCrossingMs(startIndex, fromMps), speedMps: fromMps };
  const last =
    finishIndex === null
      ? smoothed[smoothed.length - 1]
      : { timeMs: stopMs ?? getCrossingMs(finishIndex, toMps), speedMps: toMps };
  const points = cropPoints(smoothed, first, last);

  // With one moving sample, nothing locates the launch or stop within its sample interval.
  if (smoothed.length < 2) {
    return { points, sigmaMs: samples[startIndex].timeMs - samples[startIndex - 1].timeMs };
  }
  const sigmaMs = Math.hypot(
    getEventSigmaMs(smoothed, first.timeMs, source),
    getEventSigmaMs(smoothed, last.timeMs, source),
    // The rise of torque hardly changes the time at which the rollout ends.
    isStandingStart && rolloutFt === 0 ? LAUNCH_RISE_SIGMA_MS : 0,
  );
  return { points, sigmaMs };
}
