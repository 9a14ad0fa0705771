import type { SpeedRange } from "./speed-range";

export const SOURCE_KINDS = ["internal", "gnss", "rtk", "obd"] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const FIX_TYPES = ["none", "3d", "float", "fixed"] as const;
export type FixType = (typeof FIX_TYPES)[number];

export const RUN_STATUSES = ["complete", "aborted"] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

export const ABORT_REASONS = [
  "reversal",
  "disconnect",
  "sampleGap",
  "background",
  "maxDuration",
] as const;
export type AbortReason = (typeof ABORT_REASONS)[number];

export const QUALITY_FLAGS = ["poorAccuracy", "fewSamples", "wheelSlip"] as const;
export type QualityFlag = (typeof QUALITY_FLAGS)[number];

export interface SpeedSample {
  /** Time on the source's own clock. Only differences between samples are meaningful. */
  timeMs: number;
  speedMps: number;
  lat?: number;
  lon?: number;
  accuracyCm?: number;
  /** True when `accuracyCm` is derived from HDOP instead of reported by the receiver. */
  isAccuracyEstimated?: boolean;
  fixType?: FixType;
  altitudeM?: number;
  verticalAccuracyCm?: number;
  headingDeg?: number;
  satelliteCount?: number;
}

/** Acceleration in the phone's frame, gravity included, on approximately the GPS fixes' clock. */
export interface AccelerometerSample {
  timeMs: number;
  xMps2: number;
  yMps2: number;
  zMps2: number;
}

export interface TracePoint {
  /** Time from the start of the run. */
  tMs: number;
  speedMps: number;
}

export interface TimingSettings {
  startThresholdKmh: number;
  rolloutFt: number;
  smoothing: number;
}

export interface RunConfig extends TimingSettings {
  range: SpeedRange;
  source: SourceKind;
}

export interface RunResult {
  status: RunStatus;
  abortReason: AbortReason | null;
  /** Start of the run on the source's clock, in whole milliseconds. */
  startTimeMs: number;
  /** Whole milliseconds. For an aborted run, the time until its last valid sample. */
  durationMs: number;
  distanceM: number;
  /** Magnitude: positive for braking too. */
  peakG: number;
  /** Half-width of the 95 % interval of `durationMs`. Null for an aborted run. */
  uncertaintyMs: number | null;
  qualityFlags: QualityFlag[];
  /** The rollout that was applied: 0 unless the run is a standing start. */
  rolloutFt: number;
  accuracyCm: number | null;
  fixType: FixType | null;
  sampleRateHz: number;
  isAccelerometerUsed: boolean;
  /**
   * The processed trace that the result came from. It has points at `tMs` 0 and `durationMs`, where
   * it ends. With rollout it begins at the launch, at a negative `tMs`.
   */
  trace: TracePoint[];
  /** Samples as received, from 2 s before the start to just after the finish. */
  samples: SpeedSample[];
}

export type RunEngineState =
  | { phase: "armed"; isStartConditionMet: boolean }
  | {
      phase: "running" | "finalizing";
      /** Provisional time since the start. It stops at the target crossing. */
      elapsedMs: number;
      /** Provisional trace from the start. The engine appends to this array in place. */
      liveTrace: readonly TracePoint[];
    }
  | { phase: "finished"; result: RunResult };

/** Times one run. It is armed when created and ignores all input once finished. */
export interface RunEngine {
  getState(): RunEngineState;
  addSample(sample: SpeedSample): void;
  addAccelerometerSample(sample: AccelerometerSample): void;
  /** Aborts a running run, completes a finalizing one, and clears an armed start condition. */
  interrupt(reason: Extract<AbortReason, "disconnect" | "sampleGap" | "background">): void;
}
