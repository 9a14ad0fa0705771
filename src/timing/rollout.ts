import { getSlopeMps2, type SpeedPoint } from "./numerics/speed-line";
import { METERS_PER_FOOT } from "./units";

/** Returns the point at which a launch has covered `rolloutFt`, or null if it ends before that. */
export function findRolloutPoint(
  points: readonly SpeedPoint[],
  rolloutFt: number,
): SpeedPoint | null {
  let remainingM = rolloutFt * METERS_PER_FOOT;
  for (let index = 1; index < points.length; index += 1) {
    const [first, second] = [points[index - 1], points[index]];
    const segmentM = ((first.speedMps + second.speedMps) * (second.timeMs - first.timeMs)) / 2000;
    if (segmentM > remainingM) {
      // Acceleration is constant within a segment: v² = u² + 2as.
      const speedMps = Math.sqrt(
        first.speedMps ** 2 + 2 * getSlopeMps2(first, second) * remainingM,
      );
      return { timeMs: first.timeMs + (2000 * remainingM) / (first.speedMps + speedMps), speedMps };
    }
    remainingM -= segmentM;
  }
  return null;
}
