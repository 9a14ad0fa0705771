import { createContext } from "react";
import type { Database } from "@/database/client";
import type { Haptics, KeepAwake, TonePlayer } from "./device/feedback";
import type { SensorSource } from "./device/bluetooth";
import type { FileService, ViewCapture } from "./device/files";
import type { Accelerometer, LocationProvider } from "./device/location";
import type { NetworkMonitor, TcpClient } from "./device/network";
import type { SecureStore } from "./device/secure-store";
import type { AppLifecycle, Clock, SystemServices } from "./device/system";
import type { VehicleSpecLookup } from "./vehicle-lookup/vehicle-spec-lookup";

/** Everything that the app needs from the device. Each entry point and test supplies its own. */
export interface DeviceServices {
  /** Opens and migrates the database. After a failure it can be called again. */
  openDatabase(): Promise<Database>;
  createId(): string;
  clock: Clock;
  appLifecycle: AppLifecycle;
  system: SystemServices;
  location: LocationProvider;
  accelerometer: Accelerometer;
  sensorSource: SensorSource;
  tcp: TcpClient;
  network: NetworkMonitor;
  secureStore: SecureStore;
  files: FileService;
  viewCapture: ViewCapture;
  haptics: Haptics;
  tonePlayer: TonePlayer;
  keepAwake: KeepAwake;
  vehicleSpecLookup: VehicleSpecLookup;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);
