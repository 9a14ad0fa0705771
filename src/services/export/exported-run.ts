import { createRangePreset } from "@/database/queries/range-presets";
import type { RunRecord } from "@/database/queries/run-records";
import type { Run, Sample, Vehicle } from "@/database/schema";

export interface ExportedRun extends RunRecord {
  vehicle: Vehicle;
}

/** Writes any number of runs to one file. */
export interface RunWriter {
  writeRun(exportedRun: ExportedRun): Promise<void>;
  finish(): Promise<void>;
}

export type Timed<T extends Sample> = T & { epochMs: number };

export type PositionedSample = Sample & { lat: number; lon: number };

export function hasPosition(sample: Sample): sample is PositionedSample {
  return sample.lat !== null && sample.lon !== null;
}

/** Samples are stored as received, but GPX and VBO readers expect strictly increasing times. */
export function listChronologicalSamples<T extends Sample>(
  run: Run,
  samples: T[],
  resolutionMs: number,
): Timed<T>[] {
  const startEpochMs = Date.parse(run.startedAt);
  return samples
    .map((sample) => ({
      ...sample,
      epochMs: Math.round((startEpochMs + sample.tMs) / resolutionMs) * resolutionMs,
    }))
    .sort((first, second) => first.epochMs - second.epochMs)
    .filter((sample, index, sorted) => sample.epochMs !== sorted[index - 1]?.epochMs);
}

/** For example "0–100 km/h: 5.556 s". File contents do not follow the app's language. */
export function formatResult(run: Run): string {
  const { label } = createRangePreset(run.id, run);
  const result = run.status === "complete" ? `${(run.durationMs / 1000).toFixed(3)} s` : "aborted";
  return `${label}: ${result}`;
}
