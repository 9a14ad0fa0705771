import { useMemo, useRef, useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { createStore, useStore, type StoreApi } from "zustand";
import type { CursorIndex } from "@/components/charts/cursor-geometry";
import type { ChartPoint } from "@/components/charts/chart-paths";
import { convertToSpeedPoints } from "@/components/charts/trace-points";
import { getSpeedAt } from "@/timing/trace";
import type { TracePoint } from "@/timing/types";
import type { SpeedUnit } from "@/timing/units";
import { useDeviceServices } from "./use-device-services";

/** A fast drag passes a sample on every frame, and so many ticks would merge into a vibration. */
const MIN_TICK_INTERVAL_MS = 40;

export interface Cursors {
  /** The chart points of both cursors, which the UI thread reads and writes. */
  positions: SharedValue<ChartPoint[]>;
  /** The times of both cursors. Read it with `useCursorTimeMs`. */
  timeStore: StoreApi<Record<CursorIndex, number>>;
  /** Records that a drag has moved a cursor to `trace[pointIndex]`. */
  recordDrag(cursorIndex: CursorIndex, pointIndex: number): void;
  moveToTime(cursorIndex: CursorIndex, tMs: number): void;
}

/** Two cursors that start at the ends of `trace`. Moving them does not re-render the caller. */
export function useCursors(trace: readonly TracePoint[], unit: SpeedUnit): Cursors {
  const { clock, haptics } = useDeviceServices();
  const [first, last] = [trace[0], trace[trace.length - 1]];
  const positions = useSharedValue(convertToSpeedPoints([first, last], unit));
  const [timeStore] = useState(() => createStore(() => ({ 0: first.tMs, 1: last.tMs })));
  const lastTickMsRef = useRef(-Infinity);

  return useMemo(() => {
    function recordTime(cursorIndex: CursorIndex, tMs: number): void {
      timeStore.setState({ [cursorIndex]: tMs });
      const nowMs = clock.getMonotonicMs();
      if (nowMs - lastTickMsRef.current < MIN_TICK_INTERVAL_MS) return;
      lastTickMsRef.current = nowMs;
      haptics.playTick();
    }

    return {
      positions,
      timeStore,
      recordDrag: (cursorIndex, pointIndex) => recordTime(cursorIndex, trace[pointIndex].tMs),
      moveToTime(cursorIndex, tMs) {
        recordTime(cursorIndex, tMs);
        const points = Object.values(timeStore.getState()).map((timeMs) => ({
          tMs: timeMs,
          speedMps: getSpeedAt(trace, timeMs),
        }));
        positions.set(convertToSpeedPoints(points, unit));
      },
    };
  }, [trace, unit, positions, timeStore, clock, haptics]);
}

export function useCursorTimeMs(cursors: Cursors, cursorIndex: CursorIndex): number {
  return useStore(cursors.timeStore, (timesMs) => timesMs[cursorIndex]);
}
