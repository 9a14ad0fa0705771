import { createLiveTrace, type LiveTrace } from "./engine/live-trace";
import { createRunTracker } from "./engine/run-tracker";
import { createRunResult } from "./run-result";
import { getRunThresholds } from "./run-thresholds";
import type {
  AccelerometerSample,
  RunConfig,
  RunEngine,
  RunEngineState,
  SpeedSample,
} from "./types";

/** History kept before a start. The accelerometer fit needs about 10 s of it. */
const HISTORY_MS = 15_000;

/** Removes entries from long before `referenceMs`, in batches, at a constant amortized cost. */
function trimHistory(entries: { timeMs: number }[], referenceMs: number): void {
  const oldestMs = referenceMs - HISTORY_MS;
  if (entries.length === 0 || entries[0].timeMs > oldestMs - HISTORY_MS) return;
  const expiredCount = entries.findIndex((entry) => entry.timeMs >= oldestMs);
  entries.splice(0, expiredCount);
}

/** Rounds to 1 ms and 1 mm/s, so that an export of the stored samples replays to the same result. */
function roundSample(sample: SpeedSample): SpeedSample {
  const speedMps = Math.round(sample.speedMps * 1000) / 1000;
  return { ...sample, timeMs: Math.round(sample.timeMs), speedMps };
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

  function trimSamples(): void {
    const progress = tracker.getProgress();
    const reference = progress.phase === "armed" ? samples.at(-1) : progress.startSample;
    if (!reference) return;
    trimHistory(samples, reference.timeMs);
    trimHistory(receivedSamples, reference.timeMs);
  }

  return {
    getState: () => state,

    addSample(sample) {
      if (state.phase === "finished") return;
      const wasArmed = state.phase === "armed";
      tracker.addSample(roundSample(sample));
      state = deriveState();
      // Trimming waits for a start or a second armed sample: the sample that ends a false start can
      // still be rolled back, which resumes the run.
      if (wasArmed) trimSamples();
    },

    addAccelerometerSample(sample) {
      if (state.phase === "finished" || config.source !== "internal") return;
      const { timeMs, xMps2, yMps2, zMps2 } = sample;
      if (!Number.isFinite(timeMs + xMps2 + yMps2 + zMps2)) return;
      if (timeMs <= (accelerometerSamples.at(-1)?.timeMs ?? -Infinity)) return;
      accelerometerSamples.push(sample);
      if (state.phase === "armed") trimHistory(accelerometerSamples, timeMs);
    },

    interrupt(reason) {
      if (state.phase === "finished") return;
      tracker.interrupt(reason);
      state = deriveState();
    },
  };
}
