import type { SpeedPoint } from "./speed-line";

export interface PolynomialFit {
  /** The fitted speed and its slope at the origin. */
  speedMps: number;
  slopeMps2: number;
  weightSum: number;
  /** Weighted sum of the squared residuals, in (m/s)². */
  residualSum: number;
}

/**
 * Fits a line or a parabola to speed by weighted least squares. Weights fall parabolically from 1 at
 * `originMs` to 0 at `halfWidthMs` from it. Returns null with too few points in that window.
 */
export function fitPolynomial(
  points: readonly SpeedPoint[],
  degree: 1 | 2,
  originMs: number,
  halfWidthMs: number,
): PolynomialFit | null {
  // With x the time scaled to the window and y the speed, xN sums weight * x^N, yN sums
  // weight * y * x^N, and yy sums weight * y².
  let [count, x0, x1, x2, x3, x4, y0, y1, y2, yy] = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < points.length; index += 1) {
    const x = (points[index].timeMs - originMs) / halfWidthMs;
    const weight = 1 - x * x;
    if (weight <= 0) continue;
    const y = points[index].speedMps;
    const weightedSquare = weight * x * x;
    count += 1;
    x0 += weight;
    x1 += weight * x;
    x2 += weightedSquare;
    x3 += weightedSquare * x;
    x4 += weightedSquare * x * x;
    y0 += weight * y;
    y1 += weight * y * x;
    y2 += weightedSquare * y;
    yy += weight * y * y;
  }
  if (count <= degree) return null;

  // Centering removes the constant term and leaves two normal equations, for x and x².
  const linearNorm = x2 - (x1 * x1) / x0;
  const quadraticNorm = x4 - (x2 * x2) / x0;
  const crossProduct = x3 - (x1 * x2) / x0;
  const linearProduct = y1 - (y0 * x1) / x0;
  const quadraticProduct = y2 - (y0 * x2) / x0;
  const determinant = linearNorm * quadraticNorm - crossProduct ** 2;
  const quadratic =
    degree === 1 ? 0 : (linearNorm * quadraticProduct - crossProduct * linearProduct) / determinant;
  const linear = (linearProduct - quadratic * crossProduct) / linearNorm;
  const constant = (y0 - linear * x1 - quadratic * x2) / x0;
  return {
    speedMps: constant,
    slopeMps2: (linear * 1000) / halfWidthMs,
    weightSum: x0,
    residualSum: Math.max(0, yy - constant * y0 - linear * y1 - quadratic * y2),
  };
}
