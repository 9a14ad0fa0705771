import { createStore, type StoreApi } from "zustand/vanilla";
import type { Sensor } from "@/database/schema";
import type { BluetoothState } from "@/services/device/bluetooth";
import type {
  ConnectionState,
  PairingState,
  ScanResult,
  ScanState,
  SensorTelemetry,
} from "@/services/sensors/types";

/** Written only by the sensor manager. */
export interface SensorState {
  /** "unknown" until a sensor is paired or the user starts a scan. */
  bluetoothState: BluetoothState;
  scan: ScanState;
  /** Named devices, paired ones included: likely sensors first, then in order of discovery. */
  scanResults: ScanResult[];
  pairing: PairingState;
  /** False until the paired sensors have been read from the database. */
  isLoaded: boolean;
  /** Why the paired sensors could not be read, or null. */
  loadError: unknown;
  sensors: Sensor[];
  /** By sensor id. Every paired sensor has an entry. */
  connections: Record<string, ConnectionState>;
  /** By sensor id, for connected sensors. An entry changes about twice a second at most. */
  telemetry: Partial<Record<string, SensorTelemetry>>;
}

export type SensorStore = StoreApi<SensorState>;

export function createSensorStore(): SensorStore {
  return createStore<SensorState>(() => ({
    bluetoothState: "unknown",
    scan: { status: "idle" },
    scanResults: [],
    pairing: { status: "idle" },
    isLoaded: false,
    loadError: null,
    sensors: [],
    connections: {},
    telemetry: {},
  }));
}
