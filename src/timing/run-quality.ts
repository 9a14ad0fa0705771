import { max } from "d3-array";
import { getSlopeMps2 } from "./numerics/speed-line";
import {
  FIX_TYPES,
  type QualityFlag,
  type RunResult,
  type SourceKind,
  type SpeedSample,
} from "./types";
import { STANDARD_GRAVITY_MPS2 } from "./units";

const MAX_ACCURACY_CM = 500;
const MIN_SAMPLE_COUNT = 3;
/** Wheel slip is suspected within this time of a crossing. */
const SLIP_MARGIN_MS = 500;
/** Beyond the grip of road tires, over an interval in which 1 km/h steps add little. */
const SLIP_SLOPE = { maxMps2: 1.5 * STANDARD_GRAVITY_MPS2, intervalMs: 250 };

interface QualityInput {
  source: SourceKind;
  samples: readonly SpeedSample[];
  rejectedSamples: readonly SpeedSample[];
  /** The raw samples that detected the start and the finish, and all between them. */
  runSamples: readonly SpeedSample[];
  /** How many samples lie inside the speed range. */
  rangeSampleCount: number;
}

type RunQuality = Pick<RunResult, "qualityFlags" | "accuracyCm" | "fixType" | "sampleRateHz">;

function isWheelSlipSuspected(
  { samples, rejectedSamples }: QualityInput,
  crossingMs: number,
): boolean {
  const isNearby = ({ timeMs }: SpeedSample): boolean =>
    Math.abs(timeMs - crossingMs) <= SLIP_MARGIN_MS;
  const nearby = samples.filter(isNearby);
  const isTooSteep = nearby.some((sample) => {
    const later = nearby.find(({ timeMs }) => timeMs >= sample.timeMs + SLIP_SLOPE.intervalMs);
    return later !== undefined && Math.abs(getSlopeMps2(sample, later)) > SLIP_SLOPE.maxMps2;
  });
  return isTooSteep || rejectedSamples.some(isNearby);
}

export function isAccuracyPoor(accuracyCm: number): boolean {
  return accuracyCm > MAX_ACCURACY_CM;
}

/** Reports the worst accuracy and the worst fix type of the run. */
export function assessQuality(input: QualityInput): RunQuality {
  const { source, samples, runSamples, rangeSampleCount } = input;
  const accuracyCm = max(runSamples, (sample) => sample.accuracyCm) ?? null;
  const crossings = [runSamples[0], runSamples[runSamples.length - 1]];

  const qualityFlags: QualityFlag[] = [];
  if (accuracyCm !== null && isAccuracyPoor(accuracyCm)) qualityFlags.push("poorAccuracy");
  if (rangeSampleCount < MIN_SAMPLE_COUNT) qualityFlags.push("fewSamples");
  if (source === "obd" && crossings.some(({ timeMs }) => isWheelSlipSuspected(input, timeMs))) {
    qualityFlags.push("wheelSlip");
  }

  const spanMs = samples[samples.length - 1].timeMs - samples[0].timeMs;
  return {
    qualityFlags,
    accuracyCm,
    fixType: FIX_TYPES.find((type) => runSamples.some(({ fixType }) => fixType === type)) ?? null,
    sampleRateHz: Math.round(((samples.length - 1) * 10_000) / spanMs) / 10,
  };
}
