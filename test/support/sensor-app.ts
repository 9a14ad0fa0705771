import { randomUUID } from "node:crypto";
import { act } from "expo-router/testing-library";
import { listRangePresets } from "@/database/queries/range-presets";
import { insertSensor } from "@/database/queries/sensors";
import { updateSettings } from "@/database/queries/settings";
import { runs } from "@/database/schema";
import { saveNtripSettings, type NtripSettings } from "@/services/ntrip/ntrip-settings";
import { TEST_CASTER } from "../../dev/ntrip/caster-simulator";
import { FAKE_DEVICES } from "../../dev/sensors/fake-devices";
import type { Drive } from "../../dev/simulator/drive";
import { advanceTime, createTestApp, flushUpdates, pressButton } from "./render-app";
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
      const { host, port, mountpoint, username, password } = TEST_CASTER;
      const config = {
        host,
        port,
        mountpoint,
        username,
        enabled: true,
        isPositionUploadEnabled: false,
      };
      await saveNtripSettings({ database, secureStore: services.secureStore }, sensorId, {
        config: { ...config, ...overrides },
        password,
      });
    },
    async selectRange(fromSpeed: number, toSpeed: number) {
      const presets = await listRangePresets(database);
      const preset = presets.find(
        (range) => range.fromSpeed === fromSpeed && range.toSpeed === toSpeed,
      );
      await updateSettings(database, { activeRangeId: preset.id });
    },
    async launchAndConnect(initialUrl = "/") {
      await app.launch(initialUrl);
      await advanceTime(CONNECT_DURATION_MS);
    },
    /** Starts `drive`, arms a run from Home, and advances time by `durationMs`. */
    async driveRun(drive: Drive, durationMs = drive.durationMs) {
      services.vehicle.startDrive(drive);
      await pressButton("Start");
      await advanceTime(durationMs);
    },
    listRuns: () => database.select().from(runs),
  };
}
