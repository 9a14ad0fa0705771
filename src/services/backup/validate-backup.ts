import type { Database } from "@/database/client";
import { getSnapshot, type Snapshot } from "@/database/queries/backup";
import { MAX_PRESET_COUNT } from "@/database/queries/range-presets";
import type { AppSettings, RangePreset, Vehicle } from "@/database/schema";
import type { PickedDocument } from "@/services/device/files";
import {
  runFileTask,
  withFailureCause,
  type FileTaskOptions,
  type FileTaskResult,
} from "@/services/export/file-task";
import { planRestore, summarizePlan, type RestoreSummary } from "./plan-restore";
import {
  createInvalidRecordError,
  readBackup,
  type BackupFileFailure,
  type DataRecord,
} from "./read-backup";

export interface ValidatedBackup {
  document: PickedDocument;
  createdAt: string;
  contents: Snapshot;
  /** What restoring would change in the database as it was during validation. */
  preview: RestoreSummary;
}

interface ValidateOptions extends FileTaskOptions {
  database: Database;
  document: PickedDocument;
}

interface SeenRecords {
  vehicles: Map<string, Vehicle>;
  presets: Map<string, RangePreset>;
  runIds: Set<string>;
  settings: AppSettings | null;
}

/** Returns the field that repeats an earlier record, exceeds a limit or refers to no record. */
function findInconsistentField(record: DataRecord, seen: SeenRecords): string | null {
  switch (record.type) {
    case "vehicle":
      return seen.vehicles.has(record.vehicle.id) ? "vehicle.id" : null;
    case "preset":
      if (seen.presets.size === MAX_PRESET_COUNT) return "preset";
      return seen.presets.has(record.preset.id) ? "preset.id" : null;
    case "settings": {
      const { activeVehicleId, activeRangeId } = record.settings;
      if (seen.settings) return "settings";
      if (activeVehicleId && !seen.vehicles.has(activeVehicleId)) return "settings.activeVehicleId";
      return activeRangeId && !seen.presets.has(activeRangeId) ? "settings.activeRangeId" : null;
    }
    case "run":
      if (seen.runIds.has(record.run.id)) return "run.id";
      return seen.vehicles.has(record.run.vehicleId) ? null : "run.vehicleId";
  }
}

function addSeenRecord(record: DataRecord, seen: SeenRecords): void {
  if (record.type === "vehicle") seen.vehicles.set(record.vehicle.id, record.vehicle);
  if (record.type === "preset") seen.presets.set(record.preset.id, record.preset);
  if (record.type === "settings") seen.settings = record.settings;
  if (record.type === "run") seen.runIds.add(record.run.id);
}

/** Checks the whole document and changes nothing. Progress counts bytes. */
export function validateBackup(
  options: ValidateOptions,
): Promise<FileTaskResult<ValidatedBackup, BackupFileFailure>> {
  const { database, document } = options;
  return runFileTask(async () => {
    const seen: SeenRecords = {
      vehicles: new Map(),
      presets: new Map(),
      runIds: new Set(),
      settings: null,
    };
    const { header, endLineNumber } = await readBackup(document, options, (record, lineNumber) => {
      const field = findInconsistentField(record, seen);
      if (field) throw createInvalidRecordError(lineNumber, field);
      addSeenRecord(record, seen);
    });
    if (!seen.settings) throw createInvalidRecordError(endLineNumber, "settings");

    const contents = {
      vehicles: [...seen.vehicles.values()],
      presets: [...seen.presets.values()],
      runIds: [...seen.runIds],
      settings: seen.settings,
    };
    const stored = await withFailureCause("readFailed", () => getSnapshot(database));
    const preview = summarizePlan(planRestore(stored, contents));
    return { document, createdAt: header.createdAt, contents, preview };
  });
}
