import { randomUUID } from "node:crypto";
import type { Database } from "@/database/client";
import { insertRunRecord, type RunRecord } from "@/database/queries/run-records";
import { vehicles, type Run, type Vehicle } from "@/database/schema";
import { createBackup } from "@/services/backup/create-backup";
import { restoreBackup } from "@/services/backup/restore-backup";
import { validateBackup } from "@/services/backup/validate-backup";
import { createRunRecord } from "@/services/create-run-record";
import type { ExportFormat } from "@/services/export/export-formats";
import { exportRuns } from "@/services/export/export-runs";
import type { FileTaskOptions, FileTaskResult } from "@/services/export/file-task";
import { replaySamples } from "@/timing/replay-samples";
import type { RunConfig, SpeedSample } from "@/timing/types";
import { createMemoryDocument, createMemoryFileService } from "../../dev/files/memory-file-service";
import { openMemoryDatabase } from "./memory-database";
import { createLinearRunRecord, createVehicle } from "./run-fixtures";

export const TEST_VEHICLE = createVehicle();
export const BACKUP_CLOCK = { getEpochMs: () => Date.parse("2027-01-11T08:00:00.000Z") };

export function createTestRun(overrides: Partial<Run> = {}): RunRecord {
  return createLinearRunRecord({ vehicleId: TEST_VEHICLE.id, ...overrides });
}

export function createRunWithoutPositions(): RunRecord {
  const record = createTestRun({ source: "obd" });
  const samples = record.samples.map((sample) => ({
    ...sample,
    lat: null,
    lon: null,
    accuracyCm: null,
  }));
  return { ...record, samples };
}

/** Returns the record that the app saves for the first run in `samples`. */
export function recordFirstRun(samples: SpeedSample[], config: RunConfig): RunRecord {
  const [result] = replaySamples(samples, config);
  const startedAt = "2027-01-10T14:32:00.000Z";
  return createRunRecord(
    { id: randomUUID(), vehicleId: TEST_VEHICLE.id, startedAt },
    config,
    result,
  );
}

export async function openDatabaseWithRuns(
  records: RunRecord[],
  vehicleOverrides: Partial<Vehicle> = {},
): Promise<Database> {
  const database = await openMemoryDatabase();
  await database.insert(vehicles).values({ ...TEST_VEHICLE, ...vehicleOverrides });
  for (const record of records) await insertRunRecord(database, record);
  return database;
}

export function getSuccessValue<Value>(result: FileTaskResult<Value, unknown>): Value {
  if (result.status === "success") return result.value;
  throw new Error(`Expected status "success", received ${JSON.stringify(result)}`);
}

/** Stores the records, exports them and returns the shared file. */
export async function exportRecords(
  format: ExportFormat,
  records: RunRecord[],
  vehicleOverrides: Partial<Vehicle> = {},
) {
  const database = await openDatabaseWithRuns(records, vehicleOverrides);
  const files = createMemoryFileService();
  const runIds = records.map((record) => record.run.id);
  const summary = getSuccessValue(await exportRuns({ database, files, runIds, format }));
  const [file] = files.sharedFiles;
  return { ...file, summary, text: Buffer.from(file.bytes).toString() };
}

export async function createBackupText(database: Database): Promise<string> {
  const files = createMemoryFileService();
  getSuccessValue(await createBackup({ database, files, clock: BACKUP_CLOCK }));
  return Buffer.from(files.sharedFiles[0].bytes).toString();
}

export function validateContent(database: Database, content: string | Uint8Array) {
  const document = createMemoryDocument("backup.jsonl", Buffer.from(content));
  return validateBackup({ database, document });
}

export async function restoreContent(
  database: Database,
  content: string | Uint8Array,
  options: FileTaskOptions = {},
) {
  const backup = getSuccessValue(await validateContent(database, content));
  return restoreBackup({ database, backup, ...options });
}
