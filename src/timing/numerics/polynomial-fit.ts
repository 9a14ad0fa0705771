import { solveLinearSystem } from "./linear-system";
import type { SpeedPoint } from "./speed-line";

interface FitOptions {
  degree: number;
  originMs: number;
  getWeight(offsetMs: number): number;
}

/**
 * Fits speed by weighted least squares as a polynomial of the seconds since `originMs`. Returns the
 * coefficients from the constant term up. It needs more than `degree` points of positive weight.
 */
export function fitPolynomial(
  points: readonly SpeedPoint[],
  { degree, originMs, getWeight }: FitOptions,
): number[] {
  const timeMoments = new Array<number>(2 * degree + 1).fill(0);
  const speedMoments = new Array<number>(degree + 1).fill(0);
  for (const { timeMs, speedMps } of points) {
    const offsetS = (timeMs - originMs) / 1000;
    let term = getWeight(timeMs - originMs);
    for (let power = 0; power <= 2 * degree; power += 1) {
      timeMoments[power] += term;
      if (power <= degree) speedMoments[power] += term * speedMps;
      term *= offsetS;
    }
  }
  const normalMatrix = speedMoments.map((_, row) => timeMoments.slice(row, row + degree + 1));
  return solveLinearSystem(normalMatrix, speedMoments);
}
