import { getSampleGapLimitMs } from "@/timing/limits";
import { createRunEngine } from "@/timing/run-engine";
import type { RunConfig, RunEngineState, RunResult, SpeedSample } from "@/timing/types";
import type { DeviceServices } from "../device-services";
import type { Unsubscribe } from "../device/system";
import type { SpeedSource } from "../speed-source";

/** Added to the gap limit, because samples arrive later and less evenly than they are taken. */
const DELIVERY_TOLERANCE_MS = 1000;

export type ActiveEngineState = Exclude<RunEngineState, { phase: "finished" }>;

export interface RunAttemptListener {
  /** `sample` is null when the signal is lost. */
  onUpdate(state: ActiveEngineState, sample: SpeedSample | null): void;
  onFinish(outcome: { result: RunResult; startedAt: string; isSourceLost: boolean }): void;
  onDisconnectWhileArmed(): void;
}

/**
 * Feeds one run engine from the source, the accelerometer and the app lifecycle. It stops by itself
 * before `onFinish` or `onDisconnectWhileArmed`; the returned function stops it earlier.
 */
export function startRunAttempt(
  {
    clock,
    appLifecycle,
    accelerometer,
  }: Pick<DeviceServices, "clock" | "appLifecycle" | "accelerometer">,
  { source, config }: { source: SpeedSource; config: RunConfig },
  listener: RunAttemptListener,
): Unsubscribe {
  const engine = createRunEngine(config);
  const signalTimeoutMs = getSampleGapLimitMs(config.source) + DELIVERY_TOLERANCE_MS;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;
  /** Epoch time minus source time, measured at the last sample. */
  let epochOffsetMs = 0;

  function reportState(sample: SpeedSample | null, isSourceLost = false): void {
    const state = engine.getState();
    if (state.phase === "finished") {
      stopAttempt();
      const startedAt = new Date(state.result.startTimeMs + epochOffsetMs).toISOString();
      listener.onFinish({ result: state.result, startedAt, isSourceLost });
    } else if (isSourceLost) {
      stopAttempt();
      listener.onDisconnectWhileArmed();
    } else {
      listener.onUpdate(state, sample);
    }
  }

  function interruptRun(reason: "disconnect" | "sampleGap" | "background"): void {
    engine.interrupt(reason);
    reportState(null, reason === "disconnect");
  }

  function handleSample(sample: SpeedSample): void {
    clearTimeout(signalTimer);
    signalTimer = setTimeout(() => interruptRun("sampleGap"), signalTimeoutMs);
    epochOffsetMs = clock.getEpochMs() - sample.timeMs;
    engine.addSample(sample);
    reportState(sample);
  }

  const subscriptions = [
    source.subscribe({ onSample: handleSample, onDisconnect: () => interruptRun("disconnect") }),
    appLifecycle.subscribe((state) => {
      if (state === "background") interruptRun("background");
    }),
  ];
  if (source.kind === "internal") {
    subscriptions.push(
      accelerometer.watchSamples((sample) => engine.addAccelerometerSample(sample)),
    );
  }

  function stopAttempt(): void {
    clearTimeout(signalTimer);
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }
  return stopAttempt;
}
