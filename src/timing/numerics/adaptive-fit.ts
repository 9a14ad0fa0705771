import { fitPolynomial, type PolynomialFit } from "./polynomial-fit";
import type { SpeedPoint } from "./speed-line";

/** Under parabolic weights, each coefficient adds this much variance and uses this much freedom. */
const PER_COEFFICIENT = { variance: 0.6, freedom: 0.8 };
const MIN_FREEDOM = 0.5;
/** The share of the residual variance beyond the noise that counts as bias at the origin. */
const BIAS_SHARE = 0.5;
/** The fits share their noise, so the blend favors the best more than inverse variance (1) would. */
const SELECTIVITY = 3;

interface AdaptiveOptions {
  degree: 1 | 2;
  originMs: number;
  halfWidthsMs: readonly number[];
  /** Standard deviation of one speed. It must be positive. */
  noiseMps: number;
}

interface AdaptiveFit {
  speedMps: number;
  slopeMps2: number;
  /** Standard deviation of `speedMps`. */
  sigmaMps: number;
}

function getMeanSquaredError(fit: PolynomialFit, degree: number, noiseMps: number): number {
  const coefficientCount = degree + 1;
  const varianceRatio = Math.min(1, (PER_COEFFICIENT.variance * coefficientCount) / fit.weightSum);
  const freedom = Math.max(MIN_FREEDOM, fit.weightSum - PER_COEFFICIENT.freedom * coefficientCount);
  const excessVariance = Math.max(0, fit.residualSum / freedom - noiseMps ** 2);
  return varianceRatio * noiseMps ** 2 + BIAS_SHARE * excessVariance;
}

/**
 * Fits a polynomial in windows of several widths and blends the fits by their estimated error. A
 * wide window wins on a steady pull, where it averages more noise. A narrow one wins at a gear
 * shift, where the wide fit leaves large residuals. Returns null if no window has enough points.
 */
export function fitAdaptively(
  points: readonly SpeedPoint[],
  { degree, originMs, halfWidthsMs, noiseMps }: AdaptiveOptions,
): AdaptiveFit | null {
  const sums = { weight: 0, speed: 0, slope: 0, error: 0 };
  for (const halfWidthMs of halfWidthsMs) {
    const fit = fitPolynomial(points, degree, originMs, halfWidthMs);
    if (!fit) continue;
    const meanSquaredError = getMeanSquaredError(fit, degree, noiseMps);
    const weight = 1 / meanSquaredError ** SELECTIVITY;
    sums.weight += weight;
    sums.speed += weight * fit.speedMps;
    sums.slope += weight * fit.slopeMps2;
    sums.error += weight * meanSquaredError;
  }
  if (sums.weight === 0) return null;
  return {
    speedMps: sums.speed / sums.weight,
    slopeMps2: sums.slope / sums.weight,
    sigmaMps: Math.sqrt(sums.error / sums.weight),
  };
}
