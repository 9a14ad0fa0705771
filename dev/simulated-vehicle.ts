import type { Clock } from "@/services/device/system";
import type { Drive, Motion } from "./simulator/drive";

/** The vehicle that every fake sensor observes. Its motion is a function of epoch time. */
export interface SimulatedVehicle extends Motion {
  /** Starts `drive` now. The vehicle keeps its final speed afterwards. */
  startDrive(drive: Drive): void;
  getCurrentSpeedMps(): number;
}

export function createSimulatedVehicle(clock: Clock): SimulatedVehicle {
  let getSpeedMps: Motion["getSpeedMps"] = () => 0;
  return {
    getSpeedMps: (epochMs) => getSpeedMps(epochMs),
    getCurrentSpeedMps: () => getSpeedMps(clock.getEpochMs()),
    startDrive(drive) {
      const startEpochMs = clock.getEpochMs();
      getSpeedMps = (epochMs) => drive.getSpeedMps(epochMs - startEpochMs);
    },
  };
}
