import { randomUUID } from "node:crypto";
import { createClock } from "@/adapters/clock";
import type { SqlConnection } from "@/database/connection";
import { createSensorManager } from "@/services/sensors/sensor-manager";
import type { SensorConnection } from "@/services/sensors/types";
import { createSensorStore } from "@/store/sensor-store";
import type { SpeedSample } from "@/timing/types";
import { createFakeSecureStore } from "../../dev/fake-secure-store";
import { createFakeSensorSource } from "../../dev/FakeSensorSource";
import { createSimulatedVehicle } from "../../dev/simulated-vehicle";
import { openMemoryDatabase } from "./memory-database";

/** Long enough for a fake OBD adapter to be identified, initialized and polled. */
export const CONNECT_DURATION_MS = 3000;

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Enables fake timers and starts a sensor manager on noiseless fake sensors at 10 m/s. */
export async function startSensorHarness(connection?: SqlConnection) {
  jest.useRealTimers();
  const database = await openMemoryDatabase(connection);
  jest.useFakeTimers({ now: new Date("2027-01-10T12:00:00Z") });

  const clock = createClock();
  const vehicle = createSimulatedVehicle(clock);
  vehicle.startDrive({ durationMs: 0, getSpeedMps: () => 10 });
  const sensorSource = createFakeSensorSource({
    clock,
    getSpeedMps: vehicle.getSpeedMps,
    isNoiseEnabled: false,
  });
  const store = createSensorStore();
  const secureStore = createFakeSecureStore();
  const manager = createSensorManager({
    sensorSource,
    database,
    clock,
    store,
    createId: randomUUID,
    secureStore,
  });
  await manager.start();

  /** Pairs a device and returns its sensor id. */
  async function pairDevice(device: { bleId: string; name: string }): Promise<string> {
    const pairing = manager.pair(device);
    await advanceTime(CONNECT_DURATION_MS);
    const result = await pairing;
    if (result.status !== "paired") throw new Error(`Pairing result: ${JSON.stringify(result)}`);
    return result.sensor.id;
  }

  function getConnection(sensorId: string): SensorConnection {
    const state = store.getState().connections[sensorId];
    if (state.status !== "connected") throw new Error(`Connection status: ${state.status}`);
    return state.connection;
  }

  function recordSamples(sensorId: string) {
    const samples: SpeedSample[] = [];
    const onDisconnect = jest.fn();
    getConnection(sensorId).speedSource.subscribe({
      onSample: (sample) => samples.push(sample),
      onDisconnect,
    });
    return { samples, onDisconnect };
  }

  return {
    database,
    vehicle,
    sensorSource,
    store,
    manager,
    secureStore,
    pairDevice,
    getConnection,
    recordSamples,
  };
}
