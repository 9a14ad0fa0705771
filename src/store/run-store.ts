import { createStore, type StoreApi } from "zustand/vanilla";
import type { RunRecord } from "@/database/queries/run-records";
import type { Run, Vehicle } from "@/database/schema";
import type { SpeedSource } from "@/services/speed-source";
import type { RunConfig, TracePoint } from "@/timing/types";

/** Fixed when the run is armed. */
export interface RunSetup {
  vehicle: Vehicle;
  source: SpeedSource;
  config: RunConfig;
  isSoundEnabled: boolean;
  isAutoRearmEnabled: boolean;
}

/** "ready": the start condition is met. */
export type Readiness = "noSignal" | "notReady" | "ready";

export type RunSession =
  | { phase: "idle" }
  | { phase: "armed"; setup: RunSetup; readiness: Readiness }
  | { phase: "running"; setup: RunSetup }
  | { phase: "saving"; setup: RunSetup; record: RunRecord }
  | { phase: "saveFailed"; setup: RunSetup; record: RunRecord; error: unknown }
  | { phase: "saved"; setup: RunSetup; record: RunRecord }
  /** The source disconnected while armed, so there was nothing to save. */
  | { phase: "disconnected"; setup: RunSetup };

export interface RunProgress {
  elapsedMs: number;
  /** The monotonic time at which `elapsedMs` was current. Null once the clock has stopped. */
  updatedAtMs: number | null;
  trace: readonly TracePoint[];
}

/** Only `speedMps`, `accuracyCm` and `progress` change with each sample. */
export interface RunState {
  session: RunSession;
  /** Runs saved since Start was pressed, newest first. Auto re-arm saves more than one. */
  savedRuns: Run[];
  speedMps: number | null;
  accuracyCm: number | null;
  progress: RunProgress | null;
}

export type RunStore = StoreApi<RunState>;

export const IDLE_RUN_STATE: RunState = {
  session: { phase: "idle" },
  savedRuns: [],
  speedMps: null,
  accuracyCm: null,
  progress: null,
};

export function createRunStore(): RunStore {
  return createStore(() => IDLE_RUN_STATE);
}
