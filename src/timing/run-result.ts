import type { RunProgress } from "./engine/run-progress";
import { cropPoints } from "./estimation/run-estimate";
import { estimateFromSamples } from "./estimation/sample-estimate";
import { getUncertaintyMs } from "./estimation/uncertainty";
import { refineWithAccelerometer } from "./fusion/fused-estimate";
import { getPeakG } from "./g-curve";
import type { SpeedPoint } from "./numerics/speed-line";
import { findRolloutPoint } from "./rollout";
import { assessQuality } from "./run-quality";
import { getDistanceM } from "./trace";
import type { AccelerometerSample, RunConfig, RunResult, SpeedSample, TracePoint } from "./types";

const LEAD_IN_MS = 2000;

interface Recording {
  samples: readonly SpeedSample[];
  receivedSamples: readonly SpeedSample[];
  accelerometerSamples: readonly AccelerometerSample[];
}

type Outcome = Extract<RunProgress, { phase: "complete" | "aborted" }>;

/** Converts to whole milliseconds since `start`, which is one of `points` or lies between two. */
function createTrace(points: readonly SpeedPoint[], start: SpeedPoint): TracePoint[] {
  const [first, last] = [points[0], points[points.length - 1]];
  const rolloutPoints = start === first ? [] : cropPoints(points, first, start).slice(0, -1);
  return [...rolloutPoints, ...cropPoints(points, start, last)].map(({ timeMs, speedMps }) => ({
    // Adding 0 turns -0 into 0.
    tMs: Math.round(timeMs - start.timeMs) + 0,
    speedMps,
  }));
}

function listSamplesSince(samples: readonly SpeedSample[], timeMs: number): SpeedSample[] {
  return samples.filter((sample) => sample.timeMs >= timeMs);
}

export function createRunResult(
  recording: Recording,
  outcome: Outcome,
  config: RunConfig,
): RunResult {
  const { startSample } = outcome;
  // The estimate reads only samples that are stored with the run, so an export replays to it.
  const samples = listSamplesSince(recording.samples, startSample.timeMs - LEAD_IN_MS);
  const startIndex = samples.indexOf(startSample);
  const finishIndex = outcome.phase === "complete" ? samples.indexOf(outcome.finishSample) : null;
  const sampleEstimate = estimateFromSamples({ samples, startIndex, finishIndex }, config);
  const fusedEstimate =
    outcome.phase === "complete"
      ? refineWithAccelerometer(
          sampleEstimate,
          recording.samples,
          recording.accelerometerSamples,
          config,
        )
      : null;
  const { points, sigmaMs } = fusedEstimate ?? sampleEstimate;

  const hasRollout = config.range.fromSpeed === 0 && config.rolloutFt > 0;
  const rolloutPoint = hasRollout ? findRolloutPoint(points, config.rolloutFt) : null;
  const start = rolloutPoint ?? points[0];
  const trace = createTrace(points, start);
  const durationMs = trace[trace.length - 1].tMs;

  const leadInMs = Math.min(Math.round(points[0].timeMs), startSample.timeMs) - LEAD_IN_MS;
  const validSamples = new Set(listSamplesSince(recording.samples, leadInMs));
  const { receivedSamples } = recording;
  const storedSamples = receivedSamples.slice(
    receivedSamples.findIndex((sample) => validSamples.has(sample)),
  );

  return {
    status: outcome.phase,
    abortReason: outcome.phase === "aborted" ? outcome.reason : null,
    startTimeMs: Math.round(start.timeMs),
    durationMs,
    distanceM: getDistanceM(trace, 0, durationMs),
    peakG: getPeakG(trace),
    uncertaintyMs: outcome.phase === "complete" ? getUncertaintyMs(sigmaMs) : null,
    rolloutFt: rolloutPoint ? config.rolloutFt : 0,
    isAccelerometerUsed: fusedEstimate !== null,
    ...assessQuality({
      source: config.source,
      samples,
      rejectedSamples: storedSamples.filter((sample) => !validSamples.has(sample)),
      runSamples: samples.slice(startIndex, (finishIndex ?? samples.length) + 1),
      rangeSampleCount: (finishIndex ?? samples.length) - startIndex,
    }),
    trace,
    samples: storedSamples,
  };
}
