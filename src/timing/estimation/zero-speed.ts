import { median } from "d3-array";
import { fitPolynomial } from "../numerics/polynomial-fit";
import { clamp } from "../numerics/scalar";
import { getLineTimeMs, type SpeedPoint } from "../numerics/speed-line";
import { STOP_DETECTION_MPS } from "../run-thresholds";

/** The extrapolation to zero may pass the adjacent stationary sample by this much. */
const MAX_EXTRAPOLATION_MS = 300;
const LAUNCH_FIT_MS = 400;
const STOP_FIT_MS = 400;
/** Speed at rest is Rayleigh distributed: 0.2 % of samples exceed three times the median. */
const NOISE_FLOOR_FACTOR = 3;

/** Fits a line to the points within `windowMs` of the first, which weighs most, and finds its zero. */
function extrapolateToZeroMs(points: readonly SpeedPoint[], windowMs: number): number | null {
  if (points.length < 2) return null;
  const originMs = points[0].timeMs;
  const window = points.filter(({ timeMs }) => Math.abs(timeMs - originMs) < windowMs);
  const [speedMps, slopeMps2] =
    window.length > 2
      ? fitPolynomial(window, {
          degree: 1,
          originMs,
          getWeight: (offsetMs) => (1 - Math.abs(offsetMs) / windowMs) ** 2,
        })
      : fitPolynomial(points.slice(0, 2), { degree: 1, originMs, getWeight: () => 1 });
  const isMovingAwayFromZero = slopeMps2 * (points[1].timeMs - originMs) > 0;
  return isMovingAwayFromZero ? originMs - (1000 * speedMps) / slopeMps2 : null;
}

function findFirstMovingIndex(samples: readonly SpeedPoint[], detectionIndex: number): number {
  const [first, second, third] = samples.slice(detectionIndex, detectionIndex + 3);
  const isJitter =
    third !== undefined &&
    first.speedMps <= STOP_DETECTION_MPS &&
    second.timeMs - first.timeMs > LAUNCH_FIT_MS &&
    third.speedMps > second.speedMps &&
    getLineTimeMs(second, third, 0) > first.timeMs;
  if (isJitter) return detectionIndex + 1;

  const restMps = median(samples.slice(0, detectionIndex), (sample) => sample.speedMps) ?? 0;
  let index = detectionIndex;
  while (index > 1 && samples[index - 1].speedMps > NOISE_FLOOR_FACTOR * restMps) index -= 1;
  return index;
}

/** Estimates when motion began, given the index of the first sample above the start threshold. */
export function estimateLaunchMs(samples: readonly SpeedPoint[], detectionIndex: number): number {
  const movingIndex = findFirstMovingIndex(samples, detectionIndex);
  const stationaryMs = samples[movingIndex - 1].timeMs;
  const launchMs = extrapolateToZeroMs(samples.slice(movingIndex), LAUNCH_FIT_MS) ?? stationaryMs;
  return clamp(launchMs, stationaryMs - MAX_EXTRAPOLATION_MS, samples[movingIndex].timeMs - 1);
}

/** Estimates when motion ended, given the index of the first sample that detected the stop. */
export function estimateStopMs(samples: readonly SpeedPoint[], detectionIndex: number): number {
  let stationaryIndex = detectionIndex;
  while (samples[stationaryIndex + 1]?.speedMps < samples[stationaryIndex].speedMps) {
    stationaryIndex += 1;
  }
  const moving = samples.slice(0, detectionIndex).reverse();
  const stopMs = extrapolateToZeroMs(moving, STOP_FIT_MS) ?? samples[detectionIndex].timeMs;
  return clamp(
    stopMs,
    moving[0].timeMs + 1,
    samples[stationaryIndex].timeMs + MAX_EXTRAPOLATION_MS,
  );
}
