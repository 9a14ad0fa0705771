import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createClock } from "@/adapters/clock";
import { createDatabaseOpener } from "@/adapters/database";
import { createFileService } from "@/adapters/files";
import { createHaptics } from "@/adapters/haptics";
import { createKeepAwake } from "@/adapters/keep-awake";
import { createAppLifecycle, createSystemServices } from "@/adapters/system";
import { createTonePlayer } from "@/adapters/tone-player";
import { createViewCapture } from "@/adapters/view-capture";
import { resetDatabase } from "@/database/seed";
import type { DeviceServices } from "@/services/device-services";
import { createBundledVehicleLookup } from "@/services/vehicle-lookup/bundled-vehicle-lookup";
import { createFakeHardware, type FakeHardware } from "./fake-hardware";
import { createBrowserFileService } from "./files/browser-file-service";
import { insertSampleData } from "./sample-data";
import { createScenarioDriver } from "./scenario-driver";
import type { ScenarioName } from "./scenarios";

interface DevState {
  scenario: ScenarioName;
  /** Changing it remounts the app, as a relaunch would. */
  launchCount: number;
  isPanelVisible: boolean;
}

export interface DevEnvironment {
  services: DeviceServices;
  hardware: FakeHardware;
  store: StoreApi<DevState>;
  relaunchApp(): void;
  loadSampleData(): Promise<void>;
  resetToFreshInstall(): Promise<void>;
}

export function createDevEnvironment(): DevEnvironment {
  const isBrowser = Platform.OS === "web";
  const store = createStore<DevState>(() => ({
    scenario: "suitable",
    launchCount: 0,
    isPanelVisible: true,
  }));
  const clock = createClock();
  const hardware = createFakeHardware(clock, true);
  const openDatabase = createDatabaseOpener("splitline-dev.db");
  const nativeSystem = createSystemServices();
  const relaunchApp = (): void =>
    store.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));

  /** Stands in for a visit to the system settings, in which the user allows everything. */
  function grantAllPermissions(): void {
    hardware.location.setAccess("granted");
    hardware.sensorSource.setBluetoothState("on");
    relaunchApp();
  }

  const services: DeviceServices = {
    ...hardware,
    openDatabase,
    createId: randomUUID,
    clock,
    appLifecycle: createAppLifecycle(),
    system: {
      getLocale: nativeSystem.getLocale,
      applyTheme: isBrowser ? () => undefined : nativeSystem.applyTheme,
      openAppSettings: grantAllPermissions,
      openLocationSettings: grantAllPermissions,
    },
    files: isBrowser ? createBrowserFileService() : createFileService(),
    viewCapture: createViewCapture(),
    haptics: createHaptics(),
    tonePlayer: createTonePlayer(),
    keepAwake: createScenarioDriver({
      keepAwake: createKeepAwake(),
      vehicle: hardware.vehicle,
      openDatabase,
      getScenario: () => store.getState().scenario,
    }),
    vehicleSpecLookup: createBundledVehicleLookup(new Date().getFullYear()),
  };

  return {
    services,
    hardware,
    store,
    relaunchApp,
    async loadSampleData() {
      await insertSampleData(await openDatabase(), randomUUID, clock.getEpochMs());
      grantAllPermissions();
    },
    async resetToFreshInstall() {
      await resetDatabase(await openDatabase(), {
        regionCode: nativeSystem.getLocale().regionCode,
        createId: randomUUID,
      });
      hardware.location.setAccess("undetermined");
      relaunchApp();
    },
  };
}
