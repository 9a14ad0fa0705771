import type { SpeedRange } from "@/timing/speed-range";
import { convertFromMps } from "@/timing/units";
import { createRampDrive, type Drive } from "./simulator/drive";
import { createDriveForRange } from "./simulator/range-drive";

/** Gentle enough to pass the engine's plausibility check. */
const TRANSITION_MPS2 = 9;

function joinDrives(first: Drive, second: Drive): Drive {
  return {
    durationMs: first.durationMs + second.durationMs,
    getSpeedMps: (timeMs) =>
      timeMs < first.durationMs
        ? first.getSpeedMps(timeMs)
        : second.getSpeedMps(timeMs - first.durationMs),
  };
}

/** Precedes `drive` with a ramp from `speedMps` to its first speed. */
export function addTransition(speedMps: number, drive: Drive): Drive {
  const [fromKmh, toKmh] = [speedMps, drive.getSpeedMps(0)].map((speed) =>
    convertFromMps(speed, "kmh"),
  );
  return joinDrives(
    createRampDrive({ fromKmh, toKmh, accelerationMps2: TRANSITION_MPS2, holdMs: 0 }),
    drive,
  );
}

export const ACCELERATION_FEED = createRampDrive({ fromKmh: 0, toKmh: 110, accelerationMps2: 5 });
export const BRAKING_FEED = createRampDrive({ fromKmh: 110, toKmh: 0, accelerationMps2: 8 });
export const LIFT_OFF_FEED = joinDrives(
  createRampDrive({ fromKmh: 0, toKmh: 60, accelerationMps2: 5 }),
  createRampDrive({ fromKmh: 60, toKmh: 0, accelerationMps2: 3, holdMs: 0 }),
);

interface Scenario {
  label: string;
  createDrive(range: SpeedRange, seed: number): Drive;
}

/** What the simulated vehicle does once a run is armed. */
export const SCENARIOS = {
  suitable: {
    label: "Suit the range",
    createDrive: (range, seed) => createDriveForRange(range, { seed }),
  },
  acceleration: { label: "0–110 at 5 m/s²", createDrive: () => ACCELERATION_FEED },
  braking: { label: "110–0 at 8 m/s²", createDrive: () => BRAKING_FEED },
  liftOff: { label: "Lift off at 60", createDrive: () => LIFT_OFF_FEED },
  parked: { label: "Stay parked", createDrive: () => ({ durationMs: 5000, getSpeedMps: () => 0 }) },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
