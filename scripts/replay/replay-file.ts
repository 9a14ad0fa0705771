import { replaySamples } from "@/timing/replay-samples";
import type { RunConfig } from "@/timing/types";
import { readRecording } from "./recording";

/** Returns one record per run in the file, or one per decoded sample if `config` is null. */
export function replayFile(file: string, config: RunConfig | null): object[] {
  const { samples, accelerometerSamples } = readRecording(file);
  if (!config) {
    return samples.map((sample) => ({
      file,
      timeMs: sample.timeMs,
      speedMps: sample.speedMps,
      lat: sample.lat ?? null,
      lon: sample.lon ?? null,
      accuracyCm: sample.accuracyCm ?? null,
      fixType: sample.fixType ?? null,
    }));
  }
  return replaySamples(samples, config, accelerometerSamples).map((run) => ({
    file,
    status: run.status,
    durationMs: run.durationMs,
    distanceM: run.distanceM,
    peakG: run.peakG,
    uncertaintyMs: run.uncertaintyMs,
    qualityFlags: run.qualityFlags,
    abortReason: run.abortReason,
  }));
}
