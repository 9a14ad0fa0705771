import { median } from "d3-array";
import { clamp } from "../numerics/scalar";
import { getLineTimeMs, type SpeedPoint } from "../numerics/speed-line";
import { STOP_DETECTION_MPS } from "../run-thresholds";
import type { SourceKind } from "../types";
import { fitLaunchRampMs, type RampConditions } from "./launch-ramp";
import { extrapolateToZeroMs, MAX_EXTRAPOLATION_MS } from "./zero-speed";

/** Speed at rest is Rayleigh distributed: 0.2 % of samples exceed three times the median. */
const NOISE_FLOOR_FACTOR = 3;
const MIN_NOISE_MPS = 0.03;
/** The rise time that is allowed for grows with the noise that can hide it, up to a limit. */
const RISE = { maxMs: 130, maxAtRestMps: 0.05 };
/** OBD reads exactly 0 at rest. Its noise comes from whole km/h steps and timing jitter. */
const OBD_CONDITIONS: RampConditions = { restMps: 0, noiseMps: 0.1, maxRiseMs: 70 };

function getRampConditions(source: SourceKind, restMps: number): RampConditions {
  if (source === "obd") return OBD_CONDITIONS;
  return {
    restMps,
    noiseMps: Math.max(MIN_NOISE_MPS, restMps),
    maxRiseMs: RISE.maxMs * Math.min(1, restMps / RISE.maxAtRestMps),
  };
}

/** At a low rate, one noisy sample above the threshold would move the launch by a whole interval. */
function isJitterBeforeLaunch([first, second, third]: readonly SpeedPoint[]): boolean {
  return (
    third !== undefined &&
    first.speedMps <= STOP_DETECTION_MPS &&
    second.timeMs - first.timeMs > MAX_EXTRAPOLATION_MS &&
    third.speedMps > second.speedMps &&
    getLineTimeMs(second, third, 0) > first.timeMs
  );
}

function findFirstMovingIndex(
  samples: readonly SpeedPoint[],
  detectionIndex: number,
  restMps: number,
): number {
  if (isJitterBeforeLaunch(samples.slice(detectionIndex, detectionIndex + 3))) {
    return detectionIndex + 1;
  }
  const noiseFloorMps = NOISE_FLOOR_FACTOR * restMps;
  const isMoving = (index: number): boolean =>
    samples[index].speedMps > noiseFloorMps &&
    samples[index + 1].timeMs - samples[index].timeMs <= MAX_EXTRAPOLATION_MS;
  let index = detectionIndex;
  while (index > 1 && isMoving(index - 1)) index -= 1;
  return index;
}

/** Estimates when motion began, given the index of the first sample above the start threshold. */
export function estimateLaunchMs(
  samples: readonly SpeedPoint[],
  detectionIndex: number,
  source: SourceKind,
  noiseMps: number,
): number {
  const restMps = median(samples.slice(0, detectionIndex), (sample) => sample.speedMps) ?? 0;
  const movingIndex = findFirstMovingIndex(samples, detectionIndex, restMps);
  const stationaryMs = samples[movingIndex - 1].timeMs;
  const limitLaunchMs = (timeMs: number): number =>
    clamp(timeMs, stationaryMs - MAX_EXTRAPOLATION_MS, samples[movingIndex].timeMs - 1);

  const lineZeroMs = limitLaunchMs(
    extrapolateToZeroMs(samples.slice(movingIndex), noiseMps) ?? stationaryMs,
  );
  return limitLaunchMs(fitLaunchRampMs(samples, lineZeroMs, getRampConditions(source, restMps)));
}
