import { clamp, interpolate } from "@/timing/numerics/scalar";
import type { SpeedRange } from "@/timing/speed-range";
import { convertToMps } from "@/timing/units";
import type { Drive } from "./drive";
import { createRandom, type Random } from "./random";

export interface VehiclePerformance {
  /** Acceleration at the limit of grip. */
  tractionMps2: number;
  /** Power at the wheels per vehicle mass. It is raised if the range would be out of reach. */
  powerWPerKg: number;
  brakingMps2: number;
  shiftDurationMs: number;
}

interface DriveOptions {
  seed: number;
  performance?: Partial<VehiclePerformance>;
}

const SPORTS_CAR: VehiclePerformance = {
  tractionMps2: 6.5,
  powerWPerKg: 140,
  brakingMps2: 9.8,
  shiftDurationMs: 250,
};

const STEP_MS = 2;
const STEP_S = STEP_MS / 1000;
const PARKED_MS = 3000;
const CRUISE_MS = 1500;
const OVERSHOOT_MPS = convertToMps(15, "kmh");
const SHIFT_SPEEDS_MPS = [16, 29, 43, 58, 74, 92];
/** Half of air density x drag area / mass, for 0.7 m² and 1500 kg. */
const DRAG_PER_METER = 0.00029;
const MIN_TOP_SPEED_ACCELERATION_MPS2 = 1.5;

function varyPerformance(base: VehiclePerformance, random: Random): VehiclePerformance {
  return {
    tractionMps2: base.tractionMps2 * random.getUniform(0.95, 1.05),
    powerWPerKg: base.powerWPerKg * random.getUniform(0.98, 1.02),
    brakingMps2: base.brakingMps2 * random.getUniform(0.96, 1.04),
    shiftDurationMs: base.shiftDurationMs * random.getUniform(0.8, 1.2),
  };
}

function holdSpeed(speedMps: number, durationMs: number): number[] {
  return new Array<number>(Math.round(durationMs / STEP_MS)).fill(speedMps);
}

/** Torque follows the throttle with a first-order lag, and the driveline rings after the launch. */
function simulateAcceleration(car: VehiclePerformance, topMps: number, random: Random): number[] {
  const requiredWPerKg = (DRAG_PER_METER * topMps ** 2 + MIN_TOP_SPEED_ACCELERATION_MPS2) * topMps;
  const powerWPerKg = Math.max(car.powerWPerKg, requiredWPerKg);
  const tractionMps2 = Math.max(car.tractionMps2, requiredWPerKg / topMps);
  const torqueLagMs = random.getUniform(10, 70);
  const ringing = { amplitude: random.getUniform(0, 0.3), periodMs: random.getUniform(280, 600) };
  const shiftScale = random.getUniform(0.88, 1.12);

  const speedsMps: number[] = [];
  let [speedMps, torqueFraction, gearIndex, shiftEndMs] = [0, 0, 0, 0];
  for (let timeMs = 0; speedMps < topMps; timeMs += STEP_MS) {
    if (speedMps > SHIFT_SPEEDS_MPS[gearIndex] * shiftScale) {
      gearIndex += 1;
      shiftEndMs = timeMs + car.shiftDurationMs;
    }
    const throttle = timeMs < shiftEndMs ? 0 : 1;
    torqueFraction += ((throttle - torqueFraction) * STEP_MS) / torqueLagMs;
    const ringingFactor =
      1 +
      (ringing.amplitude * Math.sin((2 * Math.PI * timeMs) / ringing.periodMs)) /
        (1 + (timeMs / 700) ** 2);
    const thrustMps2 = Math.min(tractionMps2, powerWPerKg / speedMps) * torqueFraction;
    speedMps += (thrustMps2 * ringingFactor - DRAG_PER_METER * speedMps ** 2) * STEP_S;
    speedsMps.push(Math.min(speedMps, topMps));
  }
  return speedsMps;
}

/** Brake pressure builds with a first-order lag, and the anti-lock system modulates it. */
function simulateBraking(car: VehiclePerformance, topMps: number, random: Random): number[] {
  const pressureLagMs = random.getUniform(60, 130);
  const antiLockPeriodMs = random.getUniform(90, 200);
  const speedsMps: number[] = [];
  for (let timeMs = 0, speedMps = topMps; speedMps > 0; timeMs += STEP_MS) {
    const pressureFraction = 1 - Math.exp(-timeMs / pressureLagMs);
    const modulation = 1 + 0.08 * Math.cos((2 * Math.PI * timeMs) / antiLockPeriodMs);
    speedMps = Math.max(0, speedMps - car.brakingMps2 * pressureFraction * modulation * STEP_S);
    speedsMps.push(speedMps);
  }
  return speedsMps;
}

/** Returns a drive that parks, accelerates past both speeds of `range`, cruises, stops and parks. */
export function createDriveForRange(range: SpeedRange, options: DriveOptions): Drive {
  const random = createRandom(options.seed);
  const car = varyPerformance({ ...SPORTS_CAR, ...options.performance }, random);
  const topMps = convertToMps(Math.max(range.fromSpeed, range.toSpeed), range.unit) + OVERSHOOT_MPS;
  const speedsMps = [
    holdSpeed(0, PARKED_MS),
    simulateAcceleration(car, topMps, random),
    holdSpeed(topMps, CRUISE_MS),
    simulateBraking(car, topMps, random),
    holdSpeed(0, PARKED_MS),
  ].flat();
  const lastIndex = speedsMps.length - 1;

  return {
    durationMs: lastIndex * STEP_MS,
    getSpeedMps(timeMs) {
      const position = clamp(timeMs / STEP_MS, 0, lastIndex);
      const index = Math.floor(position);
      return interpolate(speedsMps[index], speedsMps[Math.ceil(position)], position - index);
    },
  };
}
