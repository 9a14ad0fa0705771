import { getSampleGapLimitMs } from "@/timing/limits";
import type { SpeedSample } from "@/timing/types";
import type { DeviceServices } from "../device-services";
import type { SpeedSource } from "../speed-source";
import type { RunAttempt } from "./run-attempt";

/** Added to the gap limit, because samples arrive later and less evenly than they are taken. */
const DELIVERY_TOLERANCE_MS = 1000;

export interface RunInputs {
  /** Sends all further input to `attempt`. */
  setAttempt(attempt: RunAttempt): void;
  hasSourceDisconnected(): boolean;
  close(): void;
}

/**
 * Subscribes to the source, the accelerometer and the app lifecycle. The subscriptions last across
 * the attempts of auto re-arm, so that no event is missed while a run is being saved.
 */
export function openRunInputs(
  { appLifecycle, accelerometer }: Pick<DeviceServices, "appLifecycle" | "accelerometer">,
  source: SpeedSource,
): RunInputs {
  const signalTimeoutMs = getSampleGapLimitMs(source.kind) + DELIVERY_TOLERANCE_MS;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;
  let attempt: RunAttempt | undefined;
  let isInBackground = false;
  let hasDisconnected = false;

  function handleSample(sample: SpeedSample): void {
    // BLE notifications continue in the background, where the system suspends the app's timers.
    if (isInBackground) return;
    clearTimeout(signalTimer);
    signalTimer = setTimeout(() => attempt?.interrupt("sampleGap"), signalTimeoutMs);
    attempt?.addSample(sample);
  }

  function handleDisconnect(): void {
    hasDisconnected = true;
    attempt?.interrupt("disconnect");
  }

  const subscriptions = [
    source.subscribe({ onSample: handleSample, onDisconnect: handleDisconnect }),
    appLifecycle.subscribe((state) => {
      isInBackground = state === "background";
      if (isInBackground) attempt?.interrupt("background");
    }),
  ];
  if (source.kind === "internal") {
    subscriptions.push(
      accelerometer.watchSamples((sample) => attempt?.addAccelerometerSample(sample)),
    );
  }

  return {
    setAttempt(nextAttempt) {
      attempt = nextAttempt;
    },
    hasSourceDisconnected: () => hasDisconnected,
    close() {
      attempt = undefined;
      clearTimeout(signalTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
