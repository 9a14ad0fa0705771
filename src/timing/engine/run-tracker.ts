import { getSampleGapLimitMs } from "../limits";
import { hasReachedTarget, type RunThresholds } from "../run-thresholds";
import type { AbortReason, SourceKind, SpeedSample } from "../types";
import {
  advanceProgress,
  INITIAL_PROGRESS,
  interruptProgress,
  type RunProgress,
} from "./run-progress";
import {
  getOutlierScore,
  getTrendDeviation,
  hasKnownSpeed,
  isPlausibleStep,
  isRepeatedFix,
} from "./sample-validation";

/** This many consecutive rejections mean that the reference sample was the invalid one. */
const MAX_REJECTION_COUNT = 3;
/** A finish that the next sample undoes is dropped on weaker evidence than another outlier. */
const MAX_UNDONE_FINISH_SCORE = 0.5;

/** Validates samples and advances the state machine with the valid ones. */
export interface RunTracker {
  /** Valid samples since the last gap. The owner may remove old ones. */
  readonly samples: SpeedSample[];
  /** `samples` with the rejected ones among them, in order of arrival. */
  readonly receivedSamples: SpeedSample[];
  getProgress(): RunProgress;
  addSample(sample: SpeedSample): void;
  interrupt(reason: AbortReason): void;
}

export function createRunTracker(source: SourceKind, thresholds: RunThresholds): RunTracker {
  const samples: SpeedSample[] = [];
  const receivedSamples: SpeedSample[] = [];
  let progress = INITIAL_PROGRESS;
  // An outlier shows only when the next sample arrives, so the last step can be rolled back.
  let progressBeforeLastSample = INITIAL_PROGRESS;
  let lastDelivered: SpeedSample | undefined;
  let rejectionCount = 0;

  function rollBackLastSample(): void {
    samples.pop();
    progress = progressBeforeLastSample;
  }

  function isLastSampleFinish(): boolean {
    return progress.phase === "finalizing" && progressBeforeLastSample.phase !== "finalizing";
  }

  function isLastSampleOutlier(next: SpeedSample): boolean {
    const isFinishUndone = isLastSampleFinish() && !hasReachedTarget(next.speedMps, thresholds);
    return getOutlierScore(samples, next) > (isFinishUndone ? MAX_UNDONE_FINISH_SCORE : 1);
  }

  /** With no later sample to confirm it, only the preceding trend can vouch for a finish. */
  function isFinishUnsupported(): boolean {
    if (!isLastSampleFinish()) return false;
    const deviation = getTrendDeviation(samples.slice(-3, -1), samples[samples.length - 1]);
    return thresholds.sign * deviation > 1;
  }

  function interrupt(reason: AbortReason): void {
    if (isFinishUnsupported()) rollBackLastSample();
    progress = interruptProgress(progress, reason);
    if (progress.phase !== "armed") return;
    samples.length = 0;
    receivedSamples.length = 0;
  }

  function isAfterGap(sample: SpeedSample): boolean {
    return sample.timeMs - samples[samples.length - 1].timeMs > getSampleGapLimitMs(source);
  }

  function appendSample(sample: SpeedSample): void {
    if (progress.phase === "complete" || progress.phase === "aborted") return;
    rejectionCount = 0;
    samples.push(sample);
    receivedSamples.push(sample);
    progressBeforeLastSample = progress;
    progress = advanceProgress(progress, sample, thresholds);
  }

  function addSample(sample: SpeedSample): void {
    if (!hasKnownSpeed(sample)) return;
    if (source === "internal" && lastDelivered && isRepeatedFix(lastDelivered, sample)) return;
    lastDelivered = sample;

    if (samples.length === 0) return appendSample(sample);
    if (isAfterGap(sample)) {
      interrupt("sampleGap");
    } else if (!isPlausibleStep(samples, sample, source)) {
      rejectionCount += 1;
      if (rejectionCount < MAX_REJECTION_COUNT) {
        receivedSamples.push(sample);
        return;
      }
      interrupt("sampleGap");
    } else if (isLastSampleOutlier(sample)) {
      rollBackLastSample();
      if (isAfterGap(sample)) interrupt("sampleGap");
    }
    appendSample(sample);
  }

  return { samples, receivedSamples, getProgress: () => progress, addSample, interrupt };
}
