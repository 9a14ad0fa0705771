import { least, min, range, sum } from "d3-array";
import type { SpeedPoint } from "../numerics/speed-line";

const WINDOW = { beforeMs: 200, afterMs: 700 };
/** Launch times that are tried, relative to the zero of the straight line. */
const OFFSETS_MS = range(-200, 101, 2);
/** Rise times that are tried, as fractions of the longest. */
const RISE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
/** Real acceleration wanders from the model by this much, so later samples weigh less. */
const MODEL_ERROR_MPS2 = 0.6;

export interface RampConditions {
  /** The reading at rest: GNSS speed is a magnitude, so noise lifts it above zero. */
  restMps: number;
  noiseMps: number;
  maxRiseMs: number;
}

interface WeightedPoint extends SpeedPoint {
  weight: number;
}

interface RampFit {
  launchMs: number;
  chiSquared: number;
}

/** Speed per unit of final acceleration, when acceleration rises linearly over `riseMs`. */
function getRampShape(elapsedMs: number, riseMs: number): number {
  if (elapsedMs <= 0) return 0;
  return elapsedMs < riseMs ? elapsedMs ** 2 / (2 * riseMs) : elapsedMs - riseMs / 2;
}

function fitRamp(
  points: readonly WeightedPoint[],
  launchMs: number,
  riseMs: number,
  restMps: number,
): RampFit {
  let [product, norm] = [0, 0];
  for (const { timeMs, speedMps, weight } of points) {
    const shape = getRampShape(timeMs - launchMs, riseMs);
    product += weight * shape * speedMps;
    norm += weight * shape * shape;
  }
  let chiSquared = 0;
  for (const { timeMs, speedMps, weight } of points) {
    const modelMps = (product / norm) * getRampShape(timeMs - launchMs, riseMs);
    chiSquared += weight * (speedMps - Math.sqrt(modelMps ** 2 + restMps ** 2)) ** 2;
  }
  return { launchMs, chiSquared };
}

/**
 * Torque takes time to build, so first motion precedes `lineZeroMs`, where the straight line through
 * the moving samples reaches zero. This fits the launch time for several rise times and averages
 * the results by likelihood.
 */
export function fitLaunchRampMs(
  samples: readonly SpeedPoint[],
  lineZeroMs: number,
  { restMps, noiseMps, maxRiseMs }: RampConditions,
): number {
  const points = samples
    .filter(
      ({ timeMs }) => timeMs > lineZeroMs - WINDOW.beforeMs && timeMs < lineZeroMs + WINDOW.afterMs,
    )
    .map(({ timeMs, speedMps }) => {
      const modelErrorMps = (MODEL_ERROR_MPS2 * Math.max(0, timeMs - lineZeroMs)) / 1000;
      return { timeMs, speedMps, weight: 1 / (noiseMps ** 2 + modelErrorMps ** 2) };
    });
  const latestLaunchMs = lineZeroMs + OFFSETS_MS[OFFSETS_MS.length - 1];
  if (points.filter(({ timeMs }) => timeMs > latestLaunchMs).length < 2) return lineZeroMs;

  const fits = RISE_FRACTIONS.flatMap((fraction) => {
    const candidates = OFFSETS_MS.map((offsetMs) =>
      fitRamp(points, lineZeroMs + offsetMs, fraction * maxRiseMs, restMps),
    );
    return least(candidates, (fit) => fit.chiSquared) ?? [];
  });
  const minChiSquared = min(fits, (fit) => fit.chiSquared) ?? 0;
  const getLikelihood = (fit: RampFit): number => Math.exp((minChiSquared - fit.chiSquared) / 2);
  const meanOffsetMs =
    sum(fits, (fit) => getLikelihood(fit) * (fit.launchMs - lineZeroMs)) / sum(fits, getLikelihood);
  return lineZeroMs + meanOffsetMs;
}
