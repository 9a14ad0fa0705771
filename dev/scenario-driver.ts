import type { Database } from "@/database/client";
import { listRangePresets } from "@/database/queries/range-presets";
import { getSettings } from "@/database/queries/settings";
import type { KeepAwake } from "@/services/device/feedback";
import { addTransition, SCENARIOS, type ScenarioName } from "./scenarios";
import type { SimulatedVehicle } from "./simulated-vehicle";

interface ScenarioDriverOptions {
  keepAwake: KeepAwake;
  vehicle: SimulatedVehicle;
  openDatabase(): Promise<Database>;
  getScenario(): ScenarioName;
}

/**
 * Returns a `KeepAwake` that also drives the selected scenario, repeatedly, while a lock is held.
 * The app holds one exactly while a run is armed or running, so it needs no development hook.
 */
export function createScenarioDriver({
  keepAwake,
  vehicle,
  openDatabase,
  getScenario,
}: ScenarioDriverOptions): KeepAwake {
  let seed = 0;
  return {
    acquireLock() {
      const releaseLock = keepAwake.acquireLock();
      let isLocked = true;
      let timer: ReturnType<typeof setTimeout> | undefined;

      async function startNextDrive(): Promise<void> {
        const database = await openDatabase();
        const { activeRangeId } = await getSettings(database);
        const presets = await listRangePresets(database);
        const range = presets.find(({ id }) => id === activeRangeId) ?? presets.at(0);
        if (!isLocked || !range) return;
        const drive = addTransition(
          vehicle.getCurrentSpeedMps(),
          SCENARIOS[getScenario()].createDrive(range, ++seed),
        );
        vehicle.startDrive(drive);
        timer = setTimeout(startNextDrive, drive.durationMs);
      }

      void startNextDrive();
      return () => {
        isLocked = false;
        clearTimeout(timer);
        vehicle.startDrive(
          addTransition(vehicle.getCurrentSpeedMps(), SCENARIOS.parked.createDrive()),
        );
        releaseLock();
      };
    },
  };
}
