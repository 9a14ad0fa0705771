import { max, mean, sum } from "d3-array";
import { getDistanceM } from "../trace";
import type { TracePoint } from "../types";

const DOWNHILL_LIMIT_PERCENT = -1;
/** The vertical accuracy, as a share of the distance, must resolve the downhill limit. */
const MAX_ERROR_PERCENT = 1;
const MIN_SAMPLE_COUNT = 3;
/** Altitude changes slowly, and each sample used costs one integration of the trace. */
const MAX_SAMPLE_COUNT = 100;

interface AltitudeSample {
  tMs: number;
  altitudeM: number | null;
  verticalAccuracyCm: number | null;
}

export interface RoadSlope {
  /** Negative downhill. */
  percent: number;
  /** True when the run is more than 1 % downhill. */
  isDownhill: boolean;
}

/** Regresses altitude on distance. Returns null unless the reported accuracy supports the result. */
export function getRoadSlope(
  trace: readonly TracePoint[],
  samples: readonly AltitudeSample[],
): RoadSlope | null {
  const durationMs = trace[trace.length - 1].tMs;
  const runSamples = samples.flatMap(({ tMs, altitudeM, verticalAccuracyCm }) =>
    tMs >= 0 && tMs <= durationMs && altitudeM !== null && verticalAccuracyCm !== null
      ? [{ tMs, altitudeM, verticalAccuracyCm }]
      : [],
  );
  if (runSamples.length < MIN_SAMPLE_COUNT) return null;

  const stride = Math.ceil(runSamples.length / MAX_SAMPLE_COUNT);
  const points = runSamples
    .filter((_, index) => index % stride === 0)
    .map(({ tMs, altitudeM }) => ({ altitudeM, distanceM: getDistanceM(trace, 0, tMs) }));
  const spanM = points[points.length - 1].distanceM - points[0].distanceM;
  const accuracyM = (max(runSamples, (sample) => sample.verticalAccuracyCm) ?? Infinity) / 100;
  if (spanM <= 0 || (100 * accuracyM) / spanM > MAX_ERROR_PERCENT) return null;

  const meanDistanceM = mean(points, (point) => point.distanceM) ?? 0;
  const percent =
    (100 * sum(points, ({ distanceM, altitudeM }) => (distanceM - meanDistanceM) * altitudeM)) /
    sum(points, ({ distanceM }) => (distanceM - meanDistanceM) ** 2);
  return { percent, isDownhill: percent < DOWNHILL_LIMIT_PERCENT };
}
