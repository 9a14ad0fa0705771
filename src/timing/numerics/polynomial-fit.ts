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
  // Weighted sums of x^n and of y x^n, where x is time scaled to the window and y is speed.
  const sums = { count: 0, x0: 0, x1: 0, x2: 0, x3: 0, x4: 0, y: 0, yx: 0, yx2: 0, yy: 0 };
  for (let index = 0; index < points.length; index += 1) {
    const x = (points[index].timeMs - originMs) / halfWidthMs;
    const weight = 1 - x * x;
    if (weight <= 0) continue;
    const y = points[index].speedMps;
    const weightedSquare = weight * x * x;
    sums.count += 1;
    sums.x0 += weight;
    sums.x1 += weight * x;
    sums.x2 += weightedSquare;
    sums.x3 += weightedSquare * x;
    sums.x4 += weightedSquare * x * x;
    sums.y += weight * y;
    sums.yx += weight * y * x;
    sums.yx2 += weightedSquare * y;
    sums.yy += weight * y * y;
  }
  if (sums.count <= degree) return null;

  // Centering removes the constant term and leaves two normal equations, for x and x².
  const { x0, x1, x2, x3, x4, y, yx, yx2, yy } = sums;
  const linearNorm = x2 - (x1 * x1) / x0;
  const quadraticNorm = x4 - (x2 * x2) / x0;
  const crossProduct = x3 - (x1 * x2) / x0;
  const linearProduct = yx - (y * x1) / x0;
  const quadraticProduct = yx2 - (y * x2) / x0;
  const determinant = linearNorm * quadraticNorm - crossProduct ** 2;
  const quadratic =
    degree === 1 ? 0 : (linearNorm * quadraticProduct - crossProduct * linearProduct) / determinant;
  const linear = (linearProduct - quadratic * crossProduct) / linearNorm;
  const constant = (y - linear * x1 - quadratic * x2) / x0;
  return {
    speedMps: constant,
    slopeMps2: (linear * 1000) / halfWidthMs,
    weightSum: x0,
    residualSum: Math.max(0, yy - constant * y - linear * yx - quadratic * yx2),
  };
}
