import { getLineSpeedMps } from "../numerics/speed-line";
import type { SourceKind, SpeedSample } from "../types";
import { STANDARD_GRAVITY_MPS2 } from "../units";

const MAX_ACCELERATION_MPS2 = 2 * STANDARD_GRAVITY_MPS2;
const STEP_TOLERANCE_MPS = 2;
/** Shorter than the interval of any phone's fixes. */
const REPEATED_FIX_WINDOW_MS = 90;
/** Sensor noise stays below the constant term, and a gear shift below the term per second. */
const OUTLIER_TOLERANCE = { constantMps: 0.5, perSecondMps: 3 };

export function hasKnownSpeed({ timeMs, speedMps }: SpeedSample): boolean {
  return Number.isFinite(timeMs) && Number.isFinite(speedMps) && speedMps >= 0;
}

/** Phones can deliver one fix several times, with timestamps a few milliseconds apart. */
export function isRepeatedFix(previous: SpeedSample, sample: SpeedSample): boolean {
  return (
    Math.abs(sample.timeMs - previous.timeMs) < REPEATED_FIX_WINDOW_MS &&
    sample.speedMps === previous.speedMps &&
    sample.lat === previous.lat &&
    sample.lon === previous.lon
  );
}

/** Returns how far `sample` lies above the line through `history`, in units of the tolerance. */
export function getTrendDeviation(history: readonly SpeedSample[], sample: SpeedSample): number {
  const last = history[history.length - 1];
  const expectedMps =
    history.length < 2
      ? last.speedMps
      : getLineSpeedMps(history[history.length - 2], last, sample.timeMs);
  return (sample.speedMps - expectedMps) / getOutlierToleranceMps(last, sample);
}

function getOutlierToleranceMps(previous: SpeedSample, sample: SpeedSample): number {
  const intervalS = (sample.timeMs - previous.timeMs) / 1000;
  return OUTLIER_TOLERANCE.constantMps + OUTLIER_TOLERANCE.perSecondMps * intervalS;
}

/** Tells whether a vehicle can get from the last sample of `history` to `sample`. */
export function isPlausibleStep(
  history: readonly SpeedSample[],
  sample: SpeedSample,
  source: SourceKind,
): boolean {
  const reference = history[history.length - 1];
  const intervalS = (sample.timeMs - reference.timeMs) / 1000;
  if (intervalS <= 0) return false;
  // Android reports an unknown speed as exactly 0.
  const isFalseZero =
    source === "internal" && sample.speedMps === 0 && getTrendDeviation(history, sample) < -1;
  const stepMps = Math.abs(sample.speedMps - reference.speedMps);
  return !isFalseZero && stepMps <= MAX_ACCELERATION_MPS2 * intervalS + STEP_TOLERANCE_MPS;
}

/**
 * Scores the last sample of `history` against its neighbors: above 1 it is an outlier. An outlier
 * departs in one direction from both the preceding trend and the line between its neighbors. A real
 * change of acceleration, such as braking after the finish, departs from only one of them.
 */
export function getOutlierScore(history: readonly SpeedSample[], next: SpeedSample): number {
  if (history.length < 2) return 0;
  const [previous, sample] = history.slice(-2);
  const trendDeviation = getTrendDeviation(history.slice(-3, -1), sample);
  const neighborDeviation =
    (sample.speedMps - getLineSpeedMps(previous, next, sample.timeMs)) /
    getOutlierToleranceMps(previous, sample);
  if (trendDeviation * neighborDeviation <= 0) return 0;
  return Math.min(Math.abs(trendDeviation), Math.abs(neighborDeviation));
}
