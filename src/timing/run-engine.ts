import { createLiveTrace, type LiveTrace } from "./engine/live-trace";
import { createRunTracker } from "./engine/run-tracker";
import { createRunResult } from "./run-result";
import { getRunThresholds } from "./run-thresholds";
import type { AccelerometerSample, RunConfig, RunEngine, RunEngineState } from "./types";

/** History kept while armed. The accelerometer fit uses all of it. */
const HISTORY_MS = 15_000;

/** Removes entries in batches, so that the amortized cost per entry is constant. */
function trimHistory(entries: { timeMs: number }[]): void {
  if (entries.length === 0) return;
  const oldestMs = entries[entries.length - 1].timeMs - HISTORY_MS;
  if (entries[0].timeMs > oldestMs - HISTORY_MS) return;
  const expiredCount = entries.findIndex((entry) => entry.timeMs >= oldestMs);
  entries.splice(0, expiredCount);
}

export function createRunEngine(config: RunConfig): RunEngine {
  const thresholds = getRunThresholds(config);
  const tracker = createRunTracker(config.source, thresholds);
  const { samples, receivedSamples } = tracker;
  const accelerometerSamples: AccelerometerSample[] = [];
  let liveTrace: LiveTrace | undefined;
  let state: RunEngineState = { phase: "armed", isStartConditionMet: false };

  function deriveState(): RunEngineState {
    const progress = tracker.getProgress();
    if (progress.phase === "armed") return progress;
    if (progress.phase === "complete" || progress.phase === "aborted") {
      const recording = { samples, receivedSamples, accelerometerSamples };
      return { phase: "finished", result: createRunResult(recording, progress, config) };
    }
    if (liveTrace?.startSample !== progress.startSample) {
      liveTrace = createLiveTrace(samples, progress.startSample, thresholds, config.rolloutFt);
    }
    liveTrace.update(samples, progress.phase === "finalizing" ? progress.finishSample : undefined);
    const { points } = liveTrace;
    const elapsedMs = Math.max(0, Math.round(points[points.length - 1].tMs));
    return { phase: progress.phase, elapsedMs, liveTrace: points };
  }

  return {
    getState: () => state,

    addSample(sample) {
      if (state.phase === "finished") return;
      const wasArmed = state.phase === "armed";
      // Whole milliseconds, so that the stored samples replay to the same result.
      tracker.addSample({ ...sample, timeMs: Math.round(sample.timeMs) });
      state = deriveState();
      // The sample that ends a false start can still be rolled back, and the run with it.
      if (wasArmed && state.phase === "armed") [samples, receivedSamples].forEach(trimHistory);
    },

    addAccelerometerSample(sample) {
      if (state.phase === "finished" || config.source !== "internal") return;
      const { timeMs, xMps2, yMps2, zMps2 } = sample;
      if (!Number.isFinite(timeMs + xMps2 + yMps2 + zMps2)) return;
      if (timeMs <= (accelerometerSamples.at(-1)?.timeMs ?? -Infinity)) return;
      accelerometerSamples.push(sample);
      if (state.phase === "armed") trimHistory(accelerometerSamples);
    },

    interrupt(reason) {
      if (state.phase === "finished") return;
      tracker.interrupt(reason);
      state = deriveState();
    },
  };
}
