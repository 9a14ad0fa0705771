import { clamp } from "@/timing/numerics/scalar";
import { convertToMps } from "@/timing/units";

/** The true speed that a sensor model observes. */
export interface Motion {
  getSpeedMps(timeMs: number): number;
}

/** A motion from time 0 to `durationMs`. Outside that interval it holds its first or last speed. */
export interface Drive extends Motion {
  durationMs: number;
}

interface RampOptions {
  fromKmh: number;
  toKmh: number;
  /** Magnitude: the two speeds give the sign. */
  accelerationMps2: number;
  /** Time at constant speed before the ramp, and again after it. */
  holdMs?: number;
}

/** Returns a drive at exactly constant acceleration. */
export function createRampDrive(options: RampOptions): Drive {
  const { accelerationMps2, holdMs = 3000 } = options;
  const fromMps = convertToMps(options.fromKmh, "kmh");
  const changeMps = convertToMps(options.toKmh, "kmh") - fromMps;
  const rampMs = Math.abs(changeMps / accelerationMps2) * 1000;
  return {
    durationMs: rampMs + 2 * holdMs,
    getSpeedMps: (timeMs) =>
      timeMs <= holdMs ? fromMps : fromMps + changeMps * clamp((timeMs - holdMs) / rampMs, 0, 1),
  };
}
