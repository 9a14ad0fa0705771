import { replaySamples } from "@/timing/replay-samples";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import type { RunConfig, RunResult, SpeedSample } from "@/timing/types";
import { convertToMps } from "@/timing/units";
import { createRampDrive } from "../../dev/simulator/drive";

export function createConfig(
  fromSpeed: number,
  toSpeed: number,
  overrides: Partial<RunConfig> = {},
): RunConfig {
  const range = { fromSpeed, toSpeed, unit: "kmh" } as const;
  return { ...DEFAULT_TIMING_SETTINGS, range, source: "gnss", ...overrides };
}

export function createSamples(speedsKmh: readonly number[], intervalMs: number): SpeedSample[] {
  return speedsKmh.map((speedKmh, index) => ({
    timeMs: index * intervalMs,
    speedMps: convertToMps(speedKmh, "kmh"),
  }));
}

/** The ramp begins between two samples at every rate that the tests use. */
export const RAMP_START_MS = 3030;

/** Returns exact samples of a ramp at constant acceleration: 0-130 km/h at 5 m/s² by default. */
export function createRampSamples({
  fromKmh = 0,
  toKmh = 130,
  accelerationMps2 = 5,
  rateHz = 10,
} = {}): SpeedSample[] {
  const drive = createRampDrive({ fromKmh, toKmh, accelerationMps2, holdMs: RAMP_START_MS });
  return Array.from({ length: Math.floor((drive.durationMs * rateHz) / 1000) }, (_, index) => {
    const timeMs = (index * 1000) / rateHz;
    return { timeMs, speedMps: drive.getSpeedMps(timeMs) };
  });
}

/** Returns exact samples of braking from 130 km/h to a stop at 8 m/s². */
export function createBrakingSamples(rateHz = 10): SpeedSample[] {
  return createRampSamples({ fromKmh: 130, toKmh: 0, accelerationMps2: 8, rateHz });
}

/** Removes the samples strictly between two times. */
export function removeSamples(
  samples: readonly SpeedSample[],
  { fromMs, toMs = Infinity }: { fromMs: number; toMs?: number },
): SpeedSample[] {
  return samples.filter(({ timeMs }) => timeMs <= fromMs || timeMs >= toMs);
}

export function replaceSpeed(
  samples: readonly SpeedSample[],
  timeMs: number,
  speedKmh: number,
): SpeedSample[] {
  const speedMps = convertToMps(speedKmh, "kmh");
  return samples.map((sample) => (sample.timeMs === timeMs ? { ...sample, speedMps } : sample));
}

export function listCompleteRuns(...args: Parameters<typeof replaySamples>): RunResult[] {
  return replaySamples(...args).filter((run) => run.status === "complete");
}
