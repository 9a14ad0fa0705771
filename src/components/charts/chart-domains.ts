import { extent, max } from "d3-array";
import type { ChartPoint } from "./chart-paths";
import type { Domain } from "./chart-scale";

/** Keeps the domain from collapsing for a run that was aborted at once. */
const MIN_DURATION_S = 0.5;

export function getTimeDomain(points: ChartPoint[]): Domain {
  return [0, Math.max(MIN_DURATION_S, max(points, ({ x }) => x) ?? 0)];
}

/** Returns the smallest domain that contains the y values of `points` and `requiredValues`. */
export function getValueDomain(points: ChartPoint[], requiredValues: number[]): Domain {
  const [lowest = 0, highest = 0] = extent([...points.map(({ y }) => y), ...requiredValues]);
  return [lowest, highest];
}
