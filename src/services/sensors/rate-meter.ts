import type { Clock } from "../device/system";

/** Holds at least two samples of a 1 Hz receiver. */
const WINDOW_MS = 2500;

export interface RateMeter {
  addSampleTime(timeMs: number): void;
  /** Returns the rate to one decimal, or 0 if no samples are arriving. */
  getRateHz(): number;
}

/** Measures on the samples' own clock, because BLE delivers in bursts. */
export function createRateMeter(clock: Clock): RateMeter {
  const timesMs: number[] = [];
  let lastArrivalMs = -Infinity;

  return {
    addSampleTime(timeMs) {
      lastArrivalMs = clock.getMonotonicMs();
      timesMs.push(timeMs);
      while (timeMs - timesMs[0] > WINDOW_MS) timesMs.shift();
    },
    getRateHz() {
      if (clock.getMonotonicMs() - lastArrivalMs > WINDOW_MS) return 0;
      const intervalCount = timesMs.length - 1;
      const spanS = (timesMs[intervalCount] - timesMs[0]) / 1000;
      return spanS > 0 ? Math.round((intervalCount / spanS) * 10) / 10 : 0;
    },
  };
}
