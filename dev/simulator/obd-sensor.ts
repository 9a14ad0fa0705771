import { convertFromMps } from "@/timing/units";
import type { Motion } from "./drive";
import { createRandom } from "./random";

export interface ObdProfile {
  kind: "obd";
  /** Mean number of replies per second. */
  rateHz: number;
}

export const OBD_PROFILE: ObdProfile = { kind: "obd", rateHz: 12 };

/** The vehicle speed parameter is one byte. */
const MAX_SPEED_KMH = 255;
/** The control unit answers with its last measurement, which is up to one bus cycle old. */
const MAX_VALUE_AGE_MS = 25;

/** Returns a function that reads the vehicle speed in whole km/h. */
export function createObdSensor(motion: Motion, seed: number): (timeMs: number) => number {
  const random = createRandom(seed);
  return (timeMs) => {
    const speedMps = motion.getSpeedMps(timeMs - random.getUniform(0, MAX_VALUE_AGE_MS));
    return Math.min(MAX_SPEED_KMH, Math.round(convertFromMps(speedMps, "kmh")));
  };
}
