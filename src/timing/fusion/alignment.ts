import { least, range } from "d3-array";
import { LOW_RATE_NOISE_MPS } from "../estimation/noise";
import { getPolylineSpeedMps, getSlopeMps2, type SpeedPoint } from "../numerics/speed-line";
import { getDotProduct } from "../numerics/vector";
import { createRandomWalkModel, type Observation } from "./random-walk";

const LAG_STEP_MS = 10;
const MIN_LAG_MS = -100;
/** The body pitches under load, which tilts some gravity into the reading: about 3 % too much. */
const SCALE = { expected: 0.97, sigma: 0.02 };
/** Variance that integrated vibration adds to the speed, in (m/s)² per second. It grows with speed. */
const RANDOM_WALK_RATE = { atRest: 0.0003, perMps: 0.0002 };
/** A zero between two zeros is a standstill. Beside a moving fix, it can be slow motion. */
const REST_SIGMA_MPS = 0.01;
/** Jitter of a fix's timestamp, which acceleration turns into an error of speed. */
const FIX_JITTER_MS = 8;
const CURVE_INTERVAL_MS = 20;
/** Fitted besides the offset: drift and lag. The prior on the scale makes up for fitting it. */
const PARAMETER_COUNT = 2;

interface Candidate {
  lagMs: number;
  scale: number;
  driftMps2: number;
  chiSquared: number;
}

export interface Alignment {
  /** The fused speed on the clock of the fixes. */
  curve: SpeedPoint[];
  /** Near 1 when the accelerometer explains the fixes to within their noise. */
  reducedChiSquared: number;
}

function listObservations(fixes: readonly SpeedPoint[], rateFactor: number): Observation[] {
  return fixes.map((fix, index) => {
    const [previous, next] = [fixes[index - 1] ?? fix, fixes[index + 1] ?? fix];
    const isAtRest = [previous, fix, next].every(({ speedMps }) => speedMps === 0);
    const jitterMps = (getSlopeMps2(previous, next) * FIX_JITTER_MS) / 1000;
    const meanSpeedMps = (previous.speedMps + fix.speedMps) / 2;
    return {
      timeMs: fix.timeMs,
      sigma: isAtRest ? REST_SIGMA_MPS : Math.hypot(LOW_RATE_NOISE_MPS, jitterMps),
      rate: rateFactor * (RANDOM_WALK_RATE.atRest + RANDOM_WALK_RATE.perMps * meanSpeedMps),
    };
  });
}

/** Solves speeds = scale x integrals + drift x times, with the scale held near `expectedScale`. */
function fitScaleAndDrift(
  speeds: readonly number[],
  integrals: readonly number[],
  times: readonly number[],
  expectedScale: number,
): Omit<Candidate, "lagMs"> {
  const priorWeight = 1 / SCALE.sigma ** 2;
  const integralNorm = getDotProduct(integrals, integrals) + priorWeight;
  const timeNorm = getDotProduct(times, times);
  const crossProduct = getDotProduct(integrals, times);
  const integralProduct = getDotProduct(integrals, speeds) + priorWeight * expectedScale;
  const timeProduct = getDotProduct(times, speeds);
  const scale =
    (integralProduct * timeNorm - timeProduct * crossProduct) /
    (integralNorm * timeNorm - crossProduct ** 2);
  const driftMps2 = (timeProduct - scale * crossProduct) / timeNorm;
  const totalSum = getDotProduct(speeds, speeds) + priorWeight * expectedScale ** 2;
  const chiSquared = totalSum - scale * integralProduct - driftMps2 * timeProduct;
  return { scale, driftMps2, chiSquared: Math.max(0, chiSquared) };
}

/**
 * Fits scale, drift and lag of the integrated acceleration to the fixes. What is left over is taken
 * as a random walk, and is added back. A `rateFactor` above 1 speeds up that walk, so that the curve
 * follows the fixes more closely.
 */
export function alignToFixes(
  integral: readonly SpeedPoint[],
  fixes: readonly SpeedPoint[],
  maxLagMs: number,
  rateFactor: number,
): Alignment {
  const [firstMs, lastMs] = [fixes[0].timeMs, fixes[fixes.length - 1].timeMs];
  const model = createRandomWalkModel(listObservations(fixes, rateFactor));
  const speeds = model.whiten(fixes.map(({ speedMps }) => speedMps));
  const times = model.whiten(fixes.map(({ timeMs }) => (timeMs - firstMs) / 1000));

  const candidates = range(MIN_LAG_MS, maxLagMs, LAG_STEP_MS).flatMap((lagMs) => {
    const integrals = model.whiten(
      fixes.map(({ timeMs }) => getPolylineSpeedMps(integral, timeMs - lagMs)),
    );
    // The axis can point forward or backward.
    return [1, -1].map((sign) => ({
      lagMs,
      ...fitScaleAndDrift(speeds, integrals, times, sign * SCALE.expected),
    }));
  });
  const best = least(candidates, (candidate) => candidate.chiSquared) ?? candidates[0];

  const getModelMps = (timeMs: number): number =>
    best.scale * getPolylineSpeedMps(integral, timeMs - best.lagMs) +
    (best.driftMps2 * (timeMs - firstMs)) / 1000;
  const offsets = model
    .smooth(fixes.map(({ timeMs, speedMps }) => speedMps - getModelMps(timeMs)))
    .map((speedMps, index) => ({ timeMs: fixes[index].timeMs, speedMps }));
  return {
    curve: range(firstMs, lastMs, CURVE_INTERVAL_MS).map((timeMs) => ({
      timeMs,
      speedMps: getModelMps(timeMs) + getPolylineSpeedMps(offsets, timeMs),
    })),
    reducedChiSquared: best.chiSquared / (speeds.length - PARAMETER_COUNT),
  };
}
