import { sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { activateRange, listRangePresets } from "@/database/queries/range-presets";
import { getRunRecord } from "@/database/queries/run-records";
import { getSettings, updateSettings } from "@/database/queries/settings";
import { runs, vehicles } from "@/database/schema";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import { GNSS_PROFILES } from "../../../dev/simulator/gnss-sensor";
import { OBD_PROFILE } from "../../../dev/simulator/obd-sensor";
import { createDriveForRange } from "../../../dev/simulator/range-drive";
import { sampleDrive } from "../../../dev/simulator/sample-drive";
import {
  createBackupText,
  createTestRun,
  getSuccessValue,
  openDatabaseWithRuns,
  recordFirstRun,
  restoreContent,
  TEST_VEHICLE,
} from "../../../test/support/file-fixtures";
import { openMemoryDatabase } from "../../../test/support/memory-database";

const TABLE_NAMES = [
  "vehicles",
  "range_presets",
  "app_settings",
  "runs",
  "run_groups",
  "run_traces",
  "samples",
];

/** Reads the rows without the queries that backup and restore use. */
async function dumpTables(database: Database): Promise<string[]> {
  const tables = await Promise.all(
    TABLE_NAMES.map((name) => database.values(sql.raw(`SELECT * FROM ${name}`))),
  );
  return tables
    .flat()
    .map((row) => JSON.stringify(row))
    .sort();
}

async function addPreset(database: Database, toSpeed: number): Promise<void> {
  await activateRange(database, { fromSpeed: 0, toSpeed, unit: "mph" }, `preset-${toSpeed}`);
}

/** Returns a database with its own presets and settings, and its backup. */
async function createSource(runCount: number) {
  const records = Array.from({ length: runCount }, (_, index) =>
    createTestRun({
      id: `run-${index}`,
      durationMs: 3000 + index,
      toSpeed: 60 + (index % 5) * 20,
      startedAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
      note: `筑波 🏁\u2028"${index}"\r\n`,
    }),
  );
  const source = await openDatabaseWithRuns(records, { name: "スカイライン", massKg: 1540.5 });
  await addPreset(source, 60);
  await updateSettings(source, { unit: "mph", language: "ja", activeVehicleId: TEST_VEHICLE.id });
  return { source, backupText: await createBackupText(source) };
}

async function failInserts(database: Database, table: string, condition: string): Promise<void> {
  await database.run(
    sql.raw(`CREATE TRIGGER fail_insert BEFORE INSERT ON ${table} WHEN ${condition}
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
  );
}

describe("into a fresh install", () => {
  test("restores 1,000 runs with identical data", async () => {
    const { source, backupText } = await createSource(1000);
    const database = await openMemoryDatabase();

    const summary = getSuccessValue(await restoreContent(database, backupText));

    expect(summary.addedRunCount).toBe(1000);
    expect(await dumpTables(database)).toEqual(await dumpTables(source));
  });

  test("keeps the order of the presets", async () => {
    const { source, backupText } = await createSource(0);
    const database = await openMemoryDatabase();

    await restoreContent(database, backupText);

    expect(await listRangePresets(database)).toEqual(await listRangePresets(source));
  });

  test.each([
    ["internal", GNSS_PROFILES.phone],
    ["rtk", GNSS_PROFILES.rtk],
    ["obd", OBD_PROFILE],
  ] as const)("restores the complete and aborted runs that %s records", async (source, profile) => {
    const range = { fromSpeed: 0, toSpeed: 100, unit: "kmh" } as const;
    const config = { ...DEFAULT_TIMING_SETTINGS, range, source, rolloutFt: 1 };
    const samples = sampleDrive(createDriveForRange(range, { seed: 1 }), profile, 1);
    const interruptedSamples = samples.filter((sample) => sample.timeMs < 6000);
    const records = [recordFirstRun(samples, config), recordFirstRun(interruptedSamples, config)];
    const sourceDatabase = await openDatabaseWithRuns(records);
    const database = await openMemoryDatabase();

    await restoreContent(database, await createBackupText(sourceDatabase));

    expect(records.map(({ run }) => run.status)).toEqual(["complete", "aborted"]);
    expect(await dumpTables(database)).toEqual(await dumpTables(sourceDatabase));
  });

  test("restores a 10-minute run at 100 Hz with numbers of maximum length", async () => {
    const longNumber = -1.2345678901234567e-6;
    const samples = Array.from({ length: 60_300 }, (_, index) => ({
      tMs: index * 10 - 2000,
      speedMps: longNumber,
      lat: longNumber,
      lon: longNumber,
      accuracyCm: longNumber,
      source: "internal" as const,
      altitudeM: longNumber,
      verticalAccuracyCm: longNumber,
      headingDeg: longNumber,
      satelliteCount: 100,
    }));
    const trace = samples.map(() => ({ tMs: longNumber, speedMps: longNumber }));
    const record = { ...createTestRun({ sampleCount: samples.length }), trace, samples };
    const backupText = await createBackupText(await openDatabaseWithRuns([record]));

    const result = await restoreContent(await openMemoryDatabase(), backupText);

    expect(result).toMatchObject({ status: "success", value: { addedRunCount: 1 } });
  });
});

describe("into an install that is in use", () => {
  test("keeps its settings", async () => {
    const database = await openDatabaseWithRuns([], { id: "other" });
    const settings = await getSettings(database);

    await restoreContent(database, (await createSource(1)).backupText);

    expect(await getSettings(database)).toEqual(settings);
  });

  test("adds the missing vehicles and runs", async () => {
    const ownRecord = createTestRun({ vehicleId: "other" });
    const database = await openDatabaseWithRuns([ownRecord], { id: "other" });

    await restoreContent(database, (await createSource(2)).backupText);

    expect([await database.$count(vehicles), await database.$count(runs)]).toEqual([2, 3]);
  });

  test("keeps its own version of a vehicle and a run with the same id", async () => {
    const ownRecord = createTestRun({ id: "run-0", name: "Renamed" });
    const database = await openDatabaseWithRuns([ownRecord]);

    await restoreContent(database, (await createSource(2)).backupText);

    expect(await database.select().from(vehicles)).toEqual([TEST_VEHICLE]);
    expect(await getRunRecord(database, "run-0")).toEqual(ownRecord);
  });

  test("adds only presets whose range is missing", async () => {
    const database = await openDatabaseWithRuns([]);

    await restoreContent(database, (await createSource(0)).backupText);

    expect((await listRangePresets(database)).map((preset) => preset.label)).toEqual([
      "0–100 km/h",
      "80–120 km/h",
      "100–200 km/h",
      "100–0 km/h",
      "0–60 mph",
    ]);
  });

  test("skips presets beyond the limit of 20", async () => {
    const database = await openDatabaseWithRuns([]);
    for (let toSpeed = 101; toSpeed <= 116; toSpeed++) await addPreset(database, toSpeed);

    const result = await restoreContent(database, (await createSource(0)).backupText);

    expect(getSuccessValue(result).skippedPresetCount).toBe(1);
    expect(await listRangePresets(database)).toHaveLength(20);
  });
});

describe("repeated or interrupted", () => {
  test("a second restore adds nothing", async () => {
    const { source, backupText } = await createSource(3);
    const database = await openMemoryDatabase();
    await restoreContent(database, backupText);

    const summary = getSuccessValue(await restoreContent(database, backupText));

    expect(summary).toMatchObject({ addedVehicleCount: 0, addedPresetCount: 0, addedRunCount: 0 });
    expect(await dumpTables(database)).toEqual(await dumpTables(source));
  });

  test("a failed catalog write changes nothing", async () => {
    const database = await openMemoryDatabase();
    const expectedRows = await dumpTables(database);
    await failInserts(database, "vehicles", "1");

    const result = await restoreContent(database, (await createSource(1)).backupText);

    expect(result).toEqual({ status: "failed", failure: { cause: "writeFailed" } });
    expect(await dumpTables(database)).toEqual(expectedRows);
  });

  test("a write that fails within a run leaves only whole runs", async () => {
    const { source, backupText } = await createSource(2);
    const database = await openMemoryDatabase();
    await failInserts(database, "samples", "NEW.run_id = 'run-1' AND NEW.sample_index = 20");

    const result = await restoreContent(database, backupText);

    await source.run(sql`DELETE FROM runs WHERE id = 'run-1'`);
    expect(result).toEqual({ status: "failed", failure: { cause: "writeFailed" } });
    expect(await dumpTables(database)).toEqual(await dumpTables(source));
  });

  test("a second restore completes one that failed", async () => {
    const { source, backupText } = await createSource(4);
    const database = await openMemoryDatabase();
    await failInserts(database, "samples", "NEW.run_id = 'run-1' AND NEW.sample_index = 20");
    await restoreContent(database, backupText);
    await database.run(sql`DROP TRIGGER fail_insert`);

    const summary = getSuccessValue(await restoreContent(database, backupText));

    expect(summary.addedRunCount).toBe(3);
    expect(await dumpTables(database)).toEqual(await dumpTables(source));
  });

  test("a second restore completes one that was cancelled half-way", async () => {
    const { source, backupText } = await createSource(100);
    const database = await openMemoryDatabase();
    const controller = new AbortController();
    const firstResult = await restoreContent(database, backupText, {
      signal: controller.signal,
      onProgress: ({ completedCount, totalCount }) => {
        if (completedCount > totalCount / 2) controller.abort();
      },
    });

    await restoreContent(database, backupText);

    expect(firstResult).toEqual({ status: "cancelled" });
    expect(await dumpTables(database)).toEqual(await dumpTables(source));
  });
});
