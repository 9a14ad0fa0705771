import type { SpeedPoint } from "../numerics/speed-line";

/** The speed over one run, on the source's clock and before any rollout. */
export interface RunEstimate {
  /** From the start crossing or launch to the finish, with increasing times. */
  points: SpeedPoint[];
  /** Standard deviation of the run's duration. */
  sigmaMs: number;
}

/** Returns `first`, the points of `curve` that lie at least 1 ms inside the two, and `last`. */
export function cropPoints(
  curve: readonly SpeedPoint[],
  first: SpeedPoint,
  last: SpeedPoint,
): SpeedPoint[] {
  const inner = curve.filter(
    ({ timeMs }) => timeMs >= first.timeMs + 1 && timeMs <= last.timeMs - 1,
  );
  return [first, ...inner, { ...last, timeMs: Math.max(last.timeMs, first.timeMs + 1) }];
}
