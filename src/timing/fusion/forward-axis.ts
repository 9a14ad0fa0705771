import { greatest, groups, mean } from "d3-array";
import type { SpeedPoint } from "../numerics/speed-line";
import { getDotProduct, type Vector } from "../numerics/vector";
import type { AccelerometerSample } from "../types";

/** Long enough to average out vibration, short enough to show a gear shift or a swing. */
const BLOCK_MS = 400;
const POWER_ITERATION_COUNT = 12;

export interface ForwardAxis {
  /** A unit vector along the direction of travel, pointing either forward or backward. */
  direction: Vector;
  /** The mean reading: gravity, bias and the mean acceleration. */
  meanMps2: Vector;
  /** RMS variation of the block means along the axis and across it. */
  alongMps2: number;
  acrossMps2: number;
}

function getMeanVector(samples: readonly AccelerometerSample[]): Vector {
  const keys = ["xMps2", "yMps2", "zMps2"] as const;
  return keys.map((key) => mean(samples, (sample) => sample[key]) ?? 0);
}

/** Power iteration, started from the longest vector. */
function findPrincipalDirection(vectors: readonly Vector[]): Vector {
  let direction = greatest(vectors, (vector) => getDotProduct(vector, vector)) ?? vectors[0];
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration += 1) {
    const projections = vectors.map((vector) => getDotProduct(vector, direction));
    const next = [0, 1, 2].map(
      (axis) => mean(vectors, (vector, index) => vector[axis] * projections[index]) ?? 0,
    );
    const length = Math.hypot(...next);
    direction = next.map((value) => value / length);
  }
  return direction;
}

/**
 * Gravity is constant in a mounted phone, so on a straight road the reading varies only along the
 * direction of travel. That holds at any mount angle and under either sign convention.
 */
export function findForwardAxis(samples: readonly AccelerometerSample[]): ForwardAxis {
  const meanMps2 = getMeanVector(samples);
  // Blocks are counted from the last sample, so that the finish is in a full one.
  const lastMs = samples[samples.length - 1].timeMs;
  const deviations = groups(samples, ({ timeMs }) => Math.floor((lastMs - timeMs) / BLOCK_MS)).map(
    ([, block]) => getMeanVector(block).map((value, axis) => value - meanMps2[axis]),
  );
  const direction = findPrincipalDirection(deviations);
  const totalVariance = mean(deviations, (vector) => getDotProduct(vector, vector)) ?? 0;
  const alongVariance = mean(deviations, (vector) => getDotProduct(vector, direction) ** 2) ?? 0;
  const acrossVariance = Math.max(0, totalVariance - alongVariance);
  return {
    direction,
    meanMps2,
    alongMps2: Math.sqrt(alongVariance),
    acrossMps2: Math.sqrt(acrossVariance),
  };
}

/** Integrates acceleration along the axis. The result lacks an offset and a constant slope. */
export function integrateAlongAxis(
  samples: readonly AccelerometerSample[],
  { direction, meanMps2 }: ForwardAxis,
): SpeedPoint[] {
  const [x, y, z] = direction;
  const offsetMps2 = getDotProduct(meanMps2, direction);
  let [speedMps, previousMps2, previousMs] = [0, 0, samples[0].timeMs];
  return samples.map(({ timeMs, xMps2, yMps2, zMps2 }) => {
    const accelerationMps2 = x * xMps2 + y * yMps2 + z * zMps2 - offsetMps2;
    speedMps += ((previousMps2 + accelerationMps2) * (timeMs - previousMs)) / 2000;
    previousMps2 = accelerationMps2;
    previousMs = timeMs;
    return { timeMs, speedMps };
  });
}
