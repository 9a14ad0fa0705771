import { MAX_RUN_DURATION_MS } from "../limits";
import {
  hasReachedTarget,
  isOnStartSide,
  SPEED_EPSILON_MPS,
  type RunThresholds,
} from "../run-thresholds";
import type { AbortReason, SpeedSample } from "../types";
import { convertToMps } from "../units";

const MAX_REVERSAL_MPS = convertToMps(5, "kmh");
const FINALIZING_MS = 600;
/** A start is false if it gains less than `gainMps` in `windowMs` within `bandMps` of `from`. */
const STALL = { gainMps: convertToMps(1, "kmh"), windowMs: 2000, bandMps: convertToMps(10, "kmh") };

interface Running {
  phase: "running";
  /** The first sample past the start side. */
  startSample: SpeedSample;
  /** The speed closest to the target so far. */
  extremeMps: number;
  /** The last sample that gained `STALL.gainMps` on the one that was here before it. */
  lastGainSample: SpeedSample;
}

export type RunProgress =
  | { phase: "armed"; isStartConditionMet: boolean }
  | Running
  | { phase: "finalizing"; startSample: SpeedSample; finishSample: SpeedSample }
  | { phase: "complete"; startSample: SpeedSample; finishSample: SpeedSample }
  | { phase: "aborted"; startSample: SpeedSample; reason: AbortReason };

export const INITIAL_PROGRESS: RunProgress = { phase: "armed", isStartConditionMet: false };

function advanceRunning(run: Running, sample: SpeedSample, thresholds: RunThresholds): RunProgress {
  const { sign, fromMps } = thresholds;
  const { startSample } = run;
  const { speedMps, timeMs } = sample;

  if (hasReachedTarget(speedMps, thresholds)) {
    return { phase: "finalizing", startSample, finishSample: sample };
  }
  const reversalMps = sign * (run.extremeMps - speedMps);
  if (reversalMps > MAX_REVERSAL_MPS + SPEED_EPSILON_MPS) {
    return { phase: "aborted", startSample, reason: "reversal" };
  }
  if (isOnStartSide(speedMps, thresholds)) return { phase: "armed", isStartConditionMet: true };
  if (timeMs - startSample.timeMs >= MAX_RUN_DURATION_MS) {
    return { phase: "aborted", startSample, reason: "maxDuration" };
  }

  const gainMps = sign * (speedMps - run.lastGainSample.speedMps);
  const lastGainSample = gainMps >= STALL.gainMps - SPEED_EPSILON_MPS ? sample : run.lastGainSample;
  const isNearStart = Math.abs(speedMps - fromMps) <= STALL.bandMps + SPEED_EPSILON_MPS;
  if (isNearStart && timeMs - lastGainSample.timeMs >= STALL.windowMs) return INITIAL_PROGRESS;
  return { ...run, lastGainSample, extremeMps: reversalMps < 0 ? speedMps : run.extremeMps };
}

/** Returns the progress after one more valid sample. */
export function advanceProgress(
  progress: RunProgress,
  sample: SpeedSample,
  thresholds: RunThresholds,
): RunProgress {
  switch (progress.phase) {
    case "armed": {
      const isStartConditionMet = isOnStartSide(sample.speedMps, thresholds);
      if (isStartConditionMet || !progress.isStartConditionMet) {
        return { phase: "armed", isStartConditionMet };
      }
      const run: Running = {
        phase: "running",
        startSample: sample,
        extremeMps: sample.speedMps,
        lastGainSample: sample,
      };
      return advanceRunning(run, sample, thresholds);
    }
    case "running":
      return advanceRunning(progress, sample, thresholds);
    case "finalizing":
      return sample.timeMs - progress.finishSample.timeMs >= FINALIZING_MS
        ? { ...progress, phase: "complete" }
        : progress;
    default:
      return progress;
  }
}

/** Returns the progress after the stream of samples has broken off. */
export function interruptProgress(progress: RunProgress, reason: AbortReason): RunProgress {
  switch (progress.phase) {
    case "armed":
      return INITIAL_PROGRESS;
    case "running":
      return { phase: "aborted", startSample: progress.startSample, reason };
    case "finalizing":
      return { ...progress, phase: "complete" };
    default:
      return progress;
  }
}
