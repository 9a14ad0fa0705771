import { bisector } from "d3-array";
import { interpolate } from "./scalar";

/** A speed on the source's clock. */
export interface SpeedPoint {
  timeMs: number;
  speedMps: number;
}

const timeBisector = bisector((point: SpeedPoint) => point.timeMs);

export function getSlopeMps2(first: SpeedPoint, second: SpeedPoint): number {
  return ((second.speedMps - first.speedMps) * 1000) / (second.timeMs - first.timeMs);
}

/** Returns the speed at `timeMs` on the line through two points. */
export function getLineSpeedMps(first: SpeedPoint, second: SpeedPoint, timeMs: number): number {
  const fraction = (timeMs - first.timeMs) / (second.timeMs - first.timeMs);
  return interpolate(first.speedMps, second.speedMps, fraction);
}

/** Returns the time of `speedMps` on the line through two points of different speeds. */
export function getLineTimeMs(first: SpeedPoint, second: SpeedPoint, speedMps: number): number {
  const fraction = (speedMps - first.speedMps) / (second.speedMps - first.speedMps);
  return interpolate(first.timeMs, second.timeMs, fraction);
}

/**
 * Returns the index of the point that ends the segment around `timeMs`. Outside `points`, of which
 * there must be two, the nearest segment counts.
 */
export function findSegmentEndIndex(points: readonly SpeedPoint[], timeMs: number): number {
  return timeBisector.left(points, timeMs, 1, points.length - 1);
}

/** Interpolates between `points`, and extrapolates the nearest segment outside them. */
export function getPolylineSpeedMps(points: readonly SpeedPoint[], timeMs: number): number {
  const index = findSegmentEndIndex(points, timeMs);
  return getLineSpeedMps(points[index - 1], points[index], timeMs);
}
