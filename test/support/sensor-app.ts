import { randomUUID } from "node:crypto";
import { act } from "expo-router/testing-library";
import { insertSensor } from "@/database/queries/sensors";
import { runs } from "@/database/schema";
import { saveNtripSettings, type NtripSettings } from "@/services/ntrip/ntrip-settings";
import { FAKE_DEVICES } from "../../dev/sensors/fake-devices";
import type { Drive } from "../../dev/simulator/drive";
import { driveRun } from "./driving";
import { createTestNtripSettings } from "./ntrip-settings";
import { advanceTime, createTestApp, flushUpdates } from "./render-app";
import { CONNECT_DURATION_MS } from "./sensor-harness";

type DeviceName = keyof typeof FAKE_DEVICES;

/** Applies a change to a stand-in and lets the app react to it. */
export async function applyDeviceChange(changeDevice: () => void) {
  act(changeDevice);
  await flushUpdates();
}

/** Extends `createTestApp` with a vehicle and helpers for paired sensors. */
export async function createSensorTestApp() {
  const app = await createTestApp();
  await app.addVehicle();
  const { database, services } = app;

  return {
    ...app,
    /** Stores the device as paired in an earlier session, and returns its sensor id. */
    async addSensor(deviceName: DeviceName) {
      const { bleId, name } = FAKE_DEVICES[deviceName];
      const kind = deviceName === "obd" ? "obd" : "gnss";
      const id = randomUUID();
      await insertSensor(database, {
        id,
        bleId,
        name,
        kind,
        preferred: false,
        lastConnectedAt: null,
      });
      return id;
    },
    async addCaster(sensorId: string, overrides: Partial<NtripSettings["config"]> = {}) {
      const storage = { database, secureStore: services.secureStore };
      await saveNtripSettings(storage, sensorId, createTestNtripSettings(overrides));
    },
    async launchAndConnect(initialUrl = "/") {
      await app.launch(initialUrl);
      await advanceTime(CONNECT_DURATION_MS);
    },
    driveRun: (drive: Drive, durationMs?: number) => driveRun(app, drive, durationMs),
    listRuns: () => database.select().from(runs),
  };
}
