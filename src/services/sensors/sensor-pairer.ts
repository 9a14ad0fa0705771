import type { Database } from "@/database/client";
import { insertSensor } from "@/database/queries/sensors";
import type { Sensor } from "@/database/schema";
import type { SensorStore } from "@/store/sensor-store";
import type { Clock } from "../device/system";
import { guessSensorKind } from "./guess-sensor-kind";
import type { SensorRegistry } from "./sensor-registry";
import type { ConnectionState, PairingFailure, ScanResult } from "./types";

export type PairingResult =
  | { status: "paired"; sensor: Sensor }
  | { status: "failed"; cause: PairingFailure }
  | { status: "cancelled" };

interface SensorPairerOptions {
  database: Database;
  clock: Clock;
  store: SensorStore;
  registry: SensorRegistry;
  createId(): string;
}

export interface SensorPairer {
  pair(device: Pick<ScanResult, "bleId" | "name">): Promise<PairingResult>;
  cancel(): void;
}

function waitForFirstAttempt(store: SensorStore, sensorId: string): Promise<ConnectionState> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ connections }) => {
      const state = connections[sensorId];
      if (!state || state.status === "connecting") return;
      unsubscribe();
      resolve(state);
    });
  });
}

/** Pairs one device at a time, and saves it only once its traffic has confirmed its kind. */
export function createSensorPairer(options: SensorPairerOptions): SensorPairer {
  const { database, clock, store, registry } = options;
  let pendingSensorId: string | undefined;

  function cancelPairing(): void {
    if (pendingSensorId) registry.removeSensor(pendingSensorId);
    pendingSensorId = undefined;
    store.setState({ pairing: { status: "idle" } });
  }

  function failPairing(id: string, bleId: string, cause: PairingFailure): PairingResult {
    registry.removeSensor(id);
    store.setState({ pairing: { status: "failed", bleId, cause } });
    return { status: "failed", cause };
  }

  async function saveSensor(sensor: Sensor): Promise<PairingResult> {
    // Listed before the write, so that a promotion to "rtk" during the write finds the sensor.
    store.setState(({ sensors }) => ({
      sensors: [...sensors, sensor],
      pairing: { status: "idle" },
    }));
    try {
      await insertSensor(database, sensor);
      return { status: "paired", sensor };
    } catch {
      return failPairing(sensor.id, sensor.bleId, "saveFailed");
    }
  }

  const pairDevice: SensorPairer["pair"] = async ({ bleId, name }) => {
    const { sensors, pairing } = store.getState();
    const pairedSensor = sensors.find((sensor) => sensor.bleId === bleId);
    if (pairedSensor) {
      registry.supervisors.get(pairedSensor.id)?.connect();
      return { status: "paired", sensor: pairedSensor };
    }
    // A repeated tap leaves the attempt in progress alone.
    if (pairing.status === "pairing" && pairing.bleId === bleId) return { status: "cancelled" };

    cancelPairing();
    const id = options.createId();
    pendingSensorId = id;
    store.setState({ pairing: { status: "pairing", bleId } });
    const firstAttempt = waitForFirstAttempt(store, id);
    // A name never makes a receiver "rtk": only a float or fixed solution does.
    registry.addSensor(id, bleId, guessSensorKind(name) === "obd" ? "obd" : null);
    const state = await firstAttempt;
    if (pendingSensorId !== id) return { status: "cancelled" };

    pendingSensorId = undefined;
    if (state.status !== "connected") {
      return failPairing(id, bleId, state.status === "waiting" ? state.cause : "unreachable");
    }
    const { kind } = state.connection.speedSource;
    const lastConnectedAt = new Date(clock.getEpochMs()).toISOString();
    return saveSensor({ id, bleId, name, kind, preferred: false, lastConnectedAt });
  };

  return { pair: pairDevice, cancel: cancelPairing };
}
