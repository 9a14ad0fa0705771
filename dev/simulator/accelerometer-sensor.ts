import type { AccelerometerSample } from "@/timing/types";
import { STANDARD_GRAVITY_MPS2 } from "@/timing/units";
import type { Motion } from "./drive";
import { createRandom } from "./random";

export const ACCELEROMETER_INTERVAL_MS = 10;

export interface MountOptions {
  /** Peak angle by which the phone swings in a hand or a loose mount. 0 is a rigid mount. */
  swingRad?: number;
}

const SUSPENSION_LAG_MS = 150;

function rotate(first: number, second: number, angleRad: number): [number, number] {
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return [first * cosine + second * sine, second * cosine - first * sine];
}

/**
 * Returns a function that reads the accelerometer of a phone at a seeded mount angle, with bias,
 * gain error, road vibration and the body's pitch under load.
 */
export function createAccelerometerSensor(
  motion: Motion,
  seed: number,
  { swingRad = 0 }: MountOptions = {},
): (timeMs: number) => AccelerometerSample {
  const random = createRandom(seed);
  const mountYawRad = random.getUniform(-0.6, 0.6);
  const mountPitchRad = random.getUniform(0, Math.PI / 2);
  const mountRollRad = random.getUniform(-Math.PI, Math.PI);
  const bodyPitchRadPerMps2 = random.getUniform(0.001, 0.005);
  const swingPeriodMs = random.getUniform(1500, 6000);
  const axisErrors = [0, 1, 2].map(() => ({
    biasMps2: random.getNormal(0.1),
    gain: 1 + random.getNormal(0.008),
  }));

  function getMeanAccelerationMps2(endMs: number, windowMs: number): number {
    return ((motion.getSpeedMps(endMs) - motion.getSpeedMps(endMs - windowMs)) * 1000) / windowMs;
  }

  return (timeMs) => {
    const accelerationMps2 = getMeanAccelerationMps2(
      timeMs + ACCELEROMETER_INTERVAL_MS / 2,
      ACCELEROMETER_INTERVAL_MS,
    );
    const bodyPitchRad =
      bodyPitchRadPerMps2 * getMeanAccelerationMps2(timeMs, 2 * SUSPENSION_LAG_MS);
    const swingAngleRad = swingRad * Math.sin((2 * Math.PI * timeMs) / swingPeriodMs);
    const [bodyForward, bodyUp] = rotate(
      accelerationMps2,
      STANDARD_GRAVITY_MPS2,
      bodyPitchRad + swingAngleRad,
    );
    const [forward, right] = rotate(bodyForward, 0, mountYawRad);
    const [top, z] = rotate(forward, bodyUp, mountPitchRad);
    const [x, y] = rotate(right, top, mountRollRad);
    const vibrationMps2 = 0.1 + 0.1 * Math.sqrt(motion.getSpeedMps(timeMs));
    const [xMps2, yMps2, zMps2] = [x, y, z].map(
      (value, index) =>
        value * axisErrors[index].gain +
        axisErrors[index].biasMps2 +
        random.getNormal(vibrationMps2),
    );
    return { timeMs, xMps2, yMps2, zMps2 };
  };
}
