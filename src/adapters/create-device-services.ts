import { randomUUID } from "expo-crypto";
import type { DeviceServices } from "@/services/device-services";
import { createBundledVehicleLookup } from "@/services/vehicle-lookup/bundled-vehicle-lookup";
import { createAccelerometer } from "./accelerometer";
import { createBleSensorSource } from "./ble-sensor-source";
import { createClock } from "./clock";
import { createDatabaseOpener } from "./database";
import { createFileService } from "./files";
import { createHaptics } from "./haptics";
import { createKeepAwake } from "./keep-awake";
import { createLocationProvider } from "./location";
import { createNetworkMonitor } from "./network-monitor";
import { createSecureStore } from "./secure-store";
import { createAppLifecycle, createSystemServices } from "./system";
import { createTcpClient } from "./tcp-client";
import { createTonePlayer } from "./tone-player";
import { createViewCapture } from "./view-capture";

/** Returns the production services. */
export function createDeviceServices(): DeviceServices {
  const clock = createClock();
  return {
    openDatabase: createDatabaseOpener("splitline.db"),
    createId: randomUUID,
    clock,
    appLifecycle: createAppLifecycle(),
    system: createSystemServices(),
    location: createLocationProvider(),
    accelerometer: createAccelerometer(clock),
    sensorSource: createBleSensorSource(),
    tcp: createTcpClient(),
    network: createNetworkMonitor(),
    secureStore: createSecureStore(),
    files: createFileService(),
    viewCapture: createViewCapture(),
    haptics: createHaptics(),
    tonePlayer: createTonePlayer(),
    keepAwake: createKeepAwake(),
    vehicleSpecLookup: createBundledVehicleLookup(new Date().getFullYear()),
  };
}
