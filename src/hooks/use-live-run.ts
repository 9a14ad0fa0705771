import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { RunRecorder } from "@/services/recorder/run-recorder";
import type { RunState } from "@/store/run-store";
import type { TracePoint } from "@/timing/types";
import { useAppRuntime } from "./use-app-runtime";
import { useDeviceServices } from "./use-device-services";

/** Not a multiple of 10, so the hundredths digit visibly runs. */
const CLOCK_TICK_MS = 47;
const MIN_TRACE_REDRAW_MS = 100;
/** A longer run redraws less often, since each sample then moves the curve by less. */
const TRACE_REDRAW_SLOWDOWN_MS = 10_000;

export function useRecorder(): RunRecorder {
  return useAppRuntime().recorder;
}

export function useRunState<Value>(selectValue: (state: RunState) => Value): Value {
  return useStore(useAppRuntime().runStore, selectValue);
}

/** Returns the run's elapsed time, which keeps counting between samples. */
export function useElapsedMs(): number {
  const { runStore } = useAppRuntime();
  const { clock } = useDeviceServices();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => {
      const { progress } = runStore.getState();
      if (!progress) return;
      const sinceUpdateMs =
        progress.updatedAtMs === null ? 0 : clock.getMonotonicMs() - progress.updatedAtMs;
      setElapsedMs(progress.elapsedMs + sinceUpdateMs);
    }, CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [runStore, clock]);

  return elapsedMs;
}

function getRedrawTimeMs({ progress }: RunState): number | null {
  if (!progress) return null;
  const intervalMs =
    MIN_TRACE_REDRAW_MS * Math.max(1, Math.ceil(progress.elapsedMs / TRACE_REDRAW_SLOWDOWN_MS));
  return Math.floor(progress.elapsedMs / intervalMs) * intervalMs;
}

/** Returns the trace so far, at most ten times a second. The engine appends to it in place. */
export function useLiveTrace(): readonly TracePoint[] {
  const { runStore } = useAppRuntime();
  useStore(runStore, getRedrawTimeMs);
  return runStore.getState().progress?.trace ?? [];
}
