import type { RunRecord } from "@/database/queries/run-records";
import type { Sample } from "@/database/schema";
import { getDirection } from "@/timing/speed-range";
import { createSparkline } from "@/timing/sparkline";
import type { RunConfig, RunResult } from "@/timing/types";

interface RunIdentity {
  id: string;
  vehicleId: string;
  startedAt: string;
}

/** Converts an engine result to the rows that are stored for it. */
export function createRunRecord(
  identity: RunIdentity,
  { range, source, smoothing }: RunConfig,
  { startTimeMs, trace, samples, ...metrics }: RunResult,
): RunRecord {
  return {
    run: {
      ...identity,
      ...metrics,
      name: null,
      note: null,
      fromSpeed: range.fromSpeed,
      toSpeed: range.toSpeed,
      unit: range.unit,
      direction: getDirection(range),
      source,
      smoothing,
      sampleCount: samples.length,
      sparkline: createSparkline(trace),
    },
    trace,
    samples: samples.map((sample): Sample => ({
      tMs: Math.round(sample.timeMs - startTimeMs),
      speedMps: sample.speedMps,
      lat: sample.lat ?? null,
      lon: sample.lon ?? null,
      accuracyCm: sample.accuracyCm ?? null,
      source,
      altitudeM: sample.altitudeM ?? null,
      verticalAccuracyCm: sample.verticalAccuracyCm ?? null,
      headingDeg: sample.headingDeg ?? null,
      satelliteCount: sample.satelliteCount ?? null,
    })),
  };
}
