import { createRunEngine } from "@/timing/run-engine";
import type { RunConfig, RunEngine, RunEngineState, RunResult, SpeedSample } from "@/timing/types";
import type { Clock } from "../device/system";

export type ActiveEngineState = Exclude<RunEngineState, { phase: "finished" }>;

export type RunAttempt = Omit<RunEngine, "getState">;

interface RunAttemptListener {
  /** `sample` is null when the signal is lost. */
  onUpdate(state: ActiveEngineState, sample: SpeedSample | null): void;
  /** Called at most once. The attempt ignores all later input. */
  onFinish(result: RunResult, startedAt: string): void;
  onDisconnectWhileArmed(): void;
}

/** Wraps one run engine, and reports its state after each input. */
export function createRunAttempt(
  clock: Clock,
  config: RunConfig,
  listener: RunAttemptListener,
): RunAttempt {
  const engine = createRunEngine(config);
  /** Epoch time minus source time. It is fixed at the start, since the source's clock can jump. */
  let epochOffsetMs = 0;

  function reportState(sample: SpeedSample | null): void {
    const state = engine.getState();
    if (state.phase !== "finished") return listener.onUpdate(state, sample);
    const { result } = state;
    listener.onFinish(result, new Date(result.startTimeMs + epochOffsetMs).toISOString());
  }

  return {
    addSample(sample) {
      const { phase } = engine.getState();
      if (phase === "finished") return;
      if (phase === "armed") epochOffsetMs = clock.getEpochMs() - sample.timeMs;
      engine.addSample(sample);
      reportState(sample);
    },
    addAccelerometerSample: engine.addAccelerometerSample,
    interrupt(reason) {
      const { phase } = engine.getState();
      if (phase === "finished") return;
      if (phase === "armed" && reason === "disconnect") return listener.onDisconnectWhileArmed();
      engine.interrupt(reason);
      reportState(null);
    },
  };
}
