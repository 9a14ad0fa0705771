import { fitAdaptively } from "../numerics/adaptive-fit";
import type { SpeedPoint } from "../numerics/speed-line";
import type { RunConfig } from "../types";

/** OBD gets wider windows because its whole km/h steps are coarser than GNSS noise. */
const HALF_WIDTHS_MS_PER_LEVEL = { gnss: [90, 170, 350], obd: [130, 240, 480] };

export interface SmoothedPoint extends SpeedPoint {
  /** Standard deviation of `speedMps`. */
  sigmaMps: number;
}

/**
 * Local quadratic regression. Its windows are centered on each point, so it adds no delay. A point
 * with too few neighbors, as at level 0 or at 1 Hz, keeps its speed.
 */
export function smoothPoints(
  points: readonly SpeedPoint[],
  { source, smoothing }: Pick<RunConfig, "source" | "smoothing">,
  noiseMps: number,
): SmoothedPoint[] {
  const halfWidthsMs = HALF_WIDTHS_MS_PER_LEVEL[source === "obd" ? "obd" : "gnss"].map(
    (halfWidthMs) => halfWidthMs * smoothing,
  );
  const widestMs = Math.max(...halfWidthsMs);
  let [firstIndex, endIndex] = [0, 0];
  return points.map(({ timeMs, speedMps }) => {
    while (points[firstIndex].timeMs < timeMs - widestMs) firstIndex += 1;
    while (points[endIndex]?.timeMs < timeMs + widestMs) endIndex += 1;
    const window = points.slice(firstIndex, endIndex);
    const fit = fitAdaptively(window, { degree: 2, originMs: timeMs, halfWidthsMs, noiseMps });
    if (!fit) return { timeMs, speedMps, sigmaMps: noiseMps };
    return { timeMs, speedMps: Math.max(0, fit.speedMps), sigmaMps: fit.sigmaMps };
  });
}
