import type { Database } from "@/database/client";
import {
  deleteSensor,
  listSensors,
  setPreferredSensor,
  updateSensor,
} from "@/database/queries/sensors";
import type { Sensor } from "@/database/schema";
import type { SensorStore } from "@/store/sensor-store";
import type { BluetoothState, SensorSource } from "../device/bluetooth";
import type { SecureStore } from "../device/secure-store";
import type { Clock, Unsubscribe } from "../device/system";
import { deleteNtripSettings } from "../ntrip/ntrip-settings";
import { createSensorPairer, type SensorPairer } from "./sensor-pairer";
import { createSensorRegistry } from "./sensor-registry";
import { createSensorScanner } from "./sensor-scanner";
import type { SensorKind } from "./types";

interface SensorManagerOptions {
  sensorSource: SensorSource;
  database: Database;
  secureStore: SecureStore;
  clock: Clock;
  store: SensorStore;
  createId(): string;
}

/** Methods that write to the database reject if the write fails. */
export interface SensorManager {
  /**
   * Loads the paired sensors and connects them. Without any, Bluetooth is not touched.
   * Never rejects: a failed read sets `loadError`, and another call retries it.
   */
  start(): Promise<void>;
  /** Call this after the sensors table was changed elsewhere, as by "Delete all data". */
  reloadSensors(): Promise<void>;
  /** Requests the Bluetooth permission, then scans for 15 s as soon as Bluetooth is on. */
  startScan(): Promise<void>;
  /** Ends the scan early and keeps its results. */
  finishScan(): void;
  /** Ends the scan and discards its results, which would be outdated when shown again. */
  stopScan(): void;
  /** Never rejects. Cancels the pairing of any other device. */
  pair: SensorPairer["pair"];
  /** Also clears a failed pairing. */
  cancelPairing(): void;
  connect(sensorId: string): void;
  disconnect(sensorId: string): void;
  /** Also deletes the sensor's NTRIP settings and password. */
  forget(sensorId: string): Promise<void>;
  /** Null leaves no sensor preferred. */
  setPreferred(sensorId: string | null): Promise<void>;
  /** Releases every link, timer and subscription. `start` can be called again afterwards. */
  dispose(): void;
}

export function createSensorManager(options: SensorManagerOptions): SensorManager {
  const { sensorSource, database, secureStore, clock, store, createId } = options;
  const registry = createSensorRegistry({
    sensorSource,
    clock,
    store,
    onKindConfirmed: saveConfirmedKind,
  });
  const scanner = createSensorScanner(sensorSource, store);
  const pairer = createSensorPairer({ database, clock, store, registry, createId });
  let stopWatchingBluetooth: Unsubscribe | undefined;
  let isStarted = false;

  function updateListedSensors(getChanges: (sensor: Sensor) => Partial<Sensor>): void {
    const sensors = store
      .getState()
      .sensors.map((sensor) => ({ ...sensor, ...getChanges(sensor) }));
    store.setState({ sensors });
  }

  function saveConfirmedKind(sensorId: string, kind: SensorKind): void {
    // A device that is being paired has no row yet.
    if (!store.getState().sensors.some(({ id }) => id === sensorId)) return;
    const changes = { kind, lastConnectedAt: new Date(clock.getEpochMs()).toISOString() };
    updateListedSensors(({ id }) => (id === sensorId ? changes : {}));
    // A failed write must not break the connection, and the next connection repeats it.
    updateSensor(database, sensorId, changes).catch(() => undefined);
  }

  function handleBluetoothState(bluetoothState: BluetoothState): void {
    if (bluetoothState === store.getState().bluetoothState) return;
    store.setState({ bluetoothState });
    scanner.handleBluetoothChange();
    registry.supervisors.forEach((supervisor) => supervisor.handleBluetoothChange());
  }

  function watchBluetooth(): void {
    if (isStarted) stopWatchingBluetooth ??= sensorSource.watchState(handleBluetoothState);
  }

  async function reloadSensors(): Promise<void> {
    const sensors = await listSensors(database);
    if (!isStarted) return;
    for (const { id } of store.getState().sensors) {
      if (!sensors.some((sensor) => sensor.id === id)) registry.removeSensor(id);
    }
    for (const { id, bleId, kind } of sensors) {
      if (!registry.supervisors.has(id)) registry.addSensor(id, bleId, kind);
    }
    store.setState({ sensors, isLoaded: true, loadError: null });
    if (sensors.length > 0) watchBluetooth();
  }

  return {
    start() {
      isStarted = true;
      return reloadSensors().catch((loadError: unknown) => store.setState({ loadError }));
    },
    reloadSensors,
    async startScan() {
      await scanner.start();
      watchBluetooth();
    },
    finishScan: scanner.finish,
    stopScan: scanner.stop,
    pair(device) {
      // Android connects unreliably during a scan.
      scanner.finish();
      watchBluetooth();
      return pairer.pair(device);
    },
    cancelPairing: pairer.cancel,
    connect: (sensorId) => registry.supervisors.get(sensorId)?.connect(),
    disconnect: (sensorId) => registry.supervisors.get(sensorId)?.disconnect(),
    async forget(sensorId) {
      await deleteNtripSettings({ database, secureStore }, sensorId);
      await deleteSensor(database, sensorId);
      registry.removeSensor(sensorId);
    },
    async setPreferred(sensorId) {
      await setPreferredSensor(database, sensorId);
      updateListedSensors(({ id }) => ({ preferred: id === sensorId }));
    },
    dispose() {
      isStarted = false;
      stopWatchingBluetooth?.();
      stopWatchingBluetooth = undefined;
      scanner.stop();
      pairer.cancel();
      [...registry.supervisors.keys()].forEach(registry.removeSensor);
      store.setState(store.getInitialState());
    },
  };
}
