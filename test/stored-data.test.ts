// Never regenerate test/fixtures/*-v1.*: they stand for data that is already on users' phones.
import { readFileSync } from "node:fs";
import path from "node:path";
import { createDatabase, type Database } from "@/database/client";
import { listRangePresets } from "@/database/queries/range-presets";
import { getRunRecord } from "@/database/queries/run-records";
import { getSettings } from "@/database/queries/settings";
import { ntripConfigs, runGroups, sensors, vehicles } from "@/database/schema";
import { getSuccessValue, restoreContent } from "./support/file-fixtures";
import { openMemoryConnection, openMemoryDatabase } from "./support/memory-database";

const FIRST_VEHICLE_ID = "00000000-0000-4000-8000-000000000001";
const SECOND_VEHICLE_ID = "00000000-0000-4000-8000-000000000002";
const MPH_PRESET_ID = "00000000-0000-4000-8000-000000000105";
const SENSOR_ID = "00000000-0000-4000-8000-000000000201";
const COMPLETE_RUN_ID = "00000000-0000-4000-8000-000000000301";
const ABORTED_RUN_ID = "00000000-0000-4000-8000-000000000302";

function readFixture(name: string): Uint8Array {
  return readFileSync(path.join(__dirname, "fixtures", name));
}

async function openDatabaseFixture(): Promise<Database> {
  return createDatabase(await openMemoryConnection(readFixture("database-v1.sqlite")));
}

async function restoreBackupFixture(): Promise<Database> {
  const database = await openMemoryDatabase();
  getSuccessValue(await restoreContent(database, readFixture("backup-v1.jsonl")));
  return database;
}

describe.each([
  ["version 1 database", openDatabaseFixture],
  ["version 1 backup", restoreBackupFixture],
])("%s", (_, openFixture) => {
  let database: Database;

  beforeAll(async () => {
    database = await openFixture();
  });

  test("has its vehicles", async () => {
    expect(await database.select().from(vehicles).orderBy(vehicles.id)).toMatchObject([
      {
        id: FIRST_VEHICLE_ID,
        name: "スカイライン",
        year: 1999,
        make: "Nissan",
        model: "Skyline",
        externalSpecId: "nissan/skyline",
        massKg: 1540.5,
        notes: "Stage 1",
        createdAt: "2027-01-01T09:00:00.000Z",
      },
      { id: SECOND_VEHICLE_ID, name: "Track car", year: null, massKg: null },
    ]);
  });

  test("has its presets in order", async () => {
    expect(await listRangePresets(database)).toMatchObject([
      { fromSpeed: 0, toSpeed: 100, unit: "kmh", direction: "accel" },
      { fromSpeed: 80, toSpeed: 120, unit: "kmh", direction: "accel" },
      { fromSpeed: 100, toSpeed: 200, unit: "kmh", direction: "accel" },
      { fromSpeed: 100, toSpeed: 0, unit: "kmh", direction: "decel" },
      { id: MPH_PRESET_ID, fromSpeed: 0, toSpeed: 60, unit: "mph", label: "0–60 mph" },
    ]);
  });

  test("has its settings", async () => {
    expect(await getSettings(database)).toMatchObject({
      unit: "mph",
      language: "ja",
      theme: "dark",
      startThresholdKmh: 1.5,
      rolloutFt: 1,
      smoothing: 2,
      activeVehicleId: FIRST_VEHICLE_ID,
      activeRangeId: MPH_PRESET_ID,
      isPhoneGpsPreferred: true,
      isSoundEnabled: false,
      isAutoRearmEnabled: true,
      isSafetyNoticeAccepted: true,
    });
  });

  test("has the result of its complete run", async () => {
    expect((await getRunRecord(database, COMPLETE_RUN_ID))?.run).toMatchObject({
      vehicleId: FIRST_VEHICLE_ID,
      name: "筑波 🏁",
      note: "Dry\n12 °C",
      fromSpeed: 0,
      toSpeed: 36,
      unit: "kmh",
      source: "rtk",
      startedAt: "2027-01-10T14:32:00.000Z",
      status: "complete",
      durationMs: 2000,
      uncertaintyMs: 12,
      distanceM: 10,
      peakG: 0.51,
      accuracyCm: 2,
      fixType: "fixed",
      qualityFlags: [],
      sampleCount: 21,
      sampleRateHz: 10,
    });
  });

  test("has the trace and samples of its complete run", async () => {
    const { trace, samples } = (await getRunRecord(database, COMPLETE_RUN_ID))!;

    expect([trace.length, samples.length]).toEqual([21, 21]);
    expect(trace[20]).toMatchObject({ tMs: 2000, speedMps: 10 });
    expect(samples[10]).toMatchObject({
      tMs: 1000,
      speedMps: 5,
      lat: 36.1501,
      lon: 139.92,
      accuracyCm: 2,
      source: "rtk",
      altitudeM: 25.5,
      verticalAccuracyCm: 3,
      headingDeg: 0.5,
      satelliteCount: 18,
    });
  });

  test("has its aborted run", async () => {
    expect((await getRunRecord(database, ABORTED_RUN_ID))?.run).toMatchObject({
      vehicleId: SECOND_VEHICLE_ID,
      direction: "decel",
      source: "obd",
      status: "aborted",
      abortReason: "disconnect",
      durationMs: 500,
      uncertaintyMs: null,
      qualityFlags: ["wheelSlip"],
    });
  });

  test("has a best time only for the complete run", async () => {
    expect(await database.select().from(runGroups).orderBy(runGroups.vehicleId)).toMatchObject([
      { vehicleId: FIRST_VEHICLE_ID, runCount: 1, bestRunId: COMPLETE_RUN_ID },
      { vehicleId: SECOND_VEHICLE_ID, runCount: 1, bestRunId: null },
    ]);
  });
});

test("version 1 database has its sensor and caster", async () => {
  const database = await openDatabaseFixture();

  expect(await database.select().from(sensors)).toMatchObject([
    { id: SENSOR_ID, bleId: "AA:BB:CC:00:11:22", kind: "rtk", preferred: true },
  ]);
  expect(await database.select().from(ntripConfigs)).toMatchObject([
    {
      sensorId: SENSOR_ID,
      host: "caster.example",
      port: 2101,
      mountpoint: "BASE1",
      username: "driver",
      enabled: true,
      isPositionUploadEnabled: true,
    },
  ]);
});
