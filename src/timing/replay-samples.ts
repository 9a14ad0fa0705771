import { createRunEngine } from "./run-engine";
import type { AccelerometerSample, RunConfig, RunResult, SpeedSample } from "./types";

/**
 * Times every run in a recording. It arms at the first sample and again after each run. A run that
 * is still in progress at the end is interrupted as a disconnect.
 */
export function replaySamples(
  samples: readonly SpeedSample[],
  config: RunConfig,
  accelerometerSamples: readonly AccelerometerSample[] = [],
): RunResult[] {
  const results: RunResult[] = [];
  let engine = createRunEngine(config);
  let accelerometerIndex = 0;

  function collectResult(): void {
    const state = engine.getState();
    if (state.phase !== "finished") return;
    results.push(state.result);
    engine = createRunEngine(config);
  }

  for (const sample of samples) {
    while (accelerometerSamples[accelerometerIndex]?.timeMs <= sample.timeMs) {
      engine.addAccelerometerSample(accelerometerSamples[accelerometerIndex]);
      accelerometerIndex += 1;
    }
    engine.addSample(sample);
    collectResult();
  }
  engine.interrupt("disconnect");
  collectResult();
  return results;
}
