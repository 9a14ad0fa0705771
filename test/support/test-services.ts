import { randomUUID } from "node:crypto";
import { createClock } from "@/adapters/clock";
import type { Database } from "@/database/client";
import type { DeviceServices } from "@/services/device-services";
import { createFakeHardware } from "../../dev/fake-hardware";
import { createFakeViewCapture } from "../../dev/files/fake-view-capture";
import { createMemoryFileService } from "../../dev/files/memory-file-service";
import { createFakeVehicleLookup } from "../fake-vehicle-lookup";
import { createFakeAppLifecycle, createFakeKeepAwake } from "./fake-system";

/** Returns stand-ins for every device service, with location granted and exact sensors. */
export function createTestServices(
  database: Database,
  { isNoiseEnabled = false, languageTag = "en-IE" } = {},
) {
  const clock = createClock();
  const hardware = createFakeHardware(clock, isNoiseEnabled);
  hardware.location.setAccess("granted");
  const services = {
    ...hardware,
    openDatabase: async () => database,
    createId: (): string => randomUUID(),
    clock,
    appLifecycle: createFakeAppLifecycle(),
    system: {
      getLocale: () => ({ languageTags: [languageTag], regionCode: "IE" }),
      applyTheme: jest.fn(),
      openAppSettings: jest.fn(),
      openLocationSettings: jest.fn(),
    },
    files: createMemoryFileService(),
    viewCapture: createFakeViewCapture(),
    haptics: { playCue: jest.fn(), playTick: jest.fn() },
    tonePlayer: { playCue: jest.fn() },
    keepAwake: createFakeKeepAwake(),
    vehicleSpecLookup: createFakeVehicleLookup(),
  };
  return services satisfies DeviceServices;
}
