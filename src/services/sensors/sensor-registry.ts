import { shallow } from "zustand/vanilla/shallow";
import type { SensorStore } from "@/store/sensor-store";
import type { SensorSource } from "../device/bluetooth";
import type { Clock } from "../device/system";
import { createSensorSupervisor, type SensorSupervisor } from "./sensor-supervisor";
import type { ConnectionState, SensorKind, SensorTelemetry } from "./types";

interface SensorRegistryOptions {
  sensorSource: SensorSource;
  clock: Clock;
  store: SensorStore;
  onKindConfirmed(sensorId: string, kind: SensorKind): void;
}

/** Holds a supervisor for each sensor id, and publishes their states and telemetry. */
export interface SensorRegistry {
  supervisors: ReadonlyMap<string, SensorSupervisor>;
  /** Starts connecting. */
  addSensor(sensorId: string, bleId: string, knownKind: SensorKind | null): void;
  /** Disconnects the sensor and removes it from the store. */
  removeSensor(sensorId: string): void;
}

function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([entryKey]) => entryKey !== key));
}

export function createSensorRegistry(options: SensorRegistryOptions): SensorRegistry {
  const { sensorSource, clock, store } = options;
  const supervisors = new Map<string, SensorSupervisor>();

  function publishState(sensorId: string, state: ConnectionState): void {
    store.setState(({ connections, telemetry }) => ({
      connections: { ...connections, [sensorId]: state },
      telemetry: state.status === "connected" ? telemetry : omitKey(telemetry, sensorId),
    }));
  }

  function publishTelemetry(sensorId: string, entry: SensorTelemetry): void {
    const { telemetry } = store.getState();
    if (shallow(telemetry[sensorId], entry)) return;
    store.setState({ telemetry: { ...telemetry, [sensorId]: entry } });
  }

  return {
    supervisors,
    addSensor(sensorId, bleId, knownKind) {
      const supervisor = createSensorSupervisor({
        sensorSource,
        clock,
        bleId,
        knownKind,
        getBluetoothState: () => store.getState().bluetoothState,
        onState: (state) => publishState(sensorId, state),
        onTelemetry: (entry) => publishTelemetry(sensorId, entry),
        onKindConfirmed: (kind) => options.onKindConfirmed(sensorId, kind),
      });
      supervisors.set(sensorId, supervisor);
      supervisor.connect();
    },
    removeSensor(sensorId) {
      supervisors.get(sensorId)?.disconnect();
      supervisors.delete(sensorId);
      store.setState(({ sensors, connections }) => ({
        sensors: sensors.filter(({ id }) => id !== sensorId),
        connections: omitKey(connections, sensorId),
      }));
    },
  };
}
