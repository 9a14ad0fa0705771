import { fitPolynomial } from "../numerics/polynomial-fit";
import type { SpeedPoint } from "../numerics/speed-line";
import type { RunConfig } from "../types";

/** OBD gets a wider window because its whole km/h steps are coarser than GNSS noise. */
const HALF_WIDTH_MS_PER_LEVEL = { obd: 180, gnss: 115 };
/** A quadratic passes through three points, so it smooths only with more. */
const MIN_POINT_COUNT = 4;

export function getSmoothingHalfWidthMs({ source, smoothing }: RunConfig): number {
  return smoothing * HALF_WIDTH_MS_PER_LEVEL[source === "obd" ? "obd" : "gnss"];
}

/** Local quadratic regression. Its window is centered on each point, so it adds no delay. */
export function smoothPoints(points: readonly SpeedPoint[], halfWidthMs: number): SpeedPoint[] {
  const getWeight = (offsetMs: number): number => 1 - (offsetMs / halfWidthMs) ** 2;
  let [firstIndex, endIndex] = [0, 0];
  return points.map(({ timeMs, speedMps }, index) => {
    while (firstIndex < index && points[firstIndex].timeMs <= timeMs - halfWidthMs) firstIndex += 1;
    while (points[endIndex]?.timeMs < timeMs + halfWidthMs) endIndex += 1;
    if (endIndex - firstIndex < MIN_POINT_COUNT) return { timeMs, speedMps };
    const window = points.slice(firstIndex, endIndex);
    const [fittedMps] = fitPolynomial(window, { degree: 2, originMs: timeMs, getWeight });
    return { timeMs, speedMps: Math.max(0, fittedMps) };
  });
}
