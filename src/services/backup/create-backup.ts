import type { Database } from "@/database/client";
import { getSnapshot } from "@/database/queries/backup";
import { getRunRecord } from "@/database/queries/run-records";
import type { FileService } from "@/services/device/files";
import type { Clock } from "@/services/device/system";
import { formatFileTimestamp } from "@/services/export/file-names";
import {
  forEachRun,
  runFileTask,
  withFailureCause,
  type FileTaskOptions,
  type FileTaskResult,
} from "@/services/export/file-task";
import {
  writeAndShareFile,
  type AppendContent,
  type ShareFailure,
} from "@/services/export/share-file";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupHeader,
  type BackupRecord,
} from "./backup-format";

export type BackupFailure = ShareFailure | { cause: "readFailed" };

export interface BackupSummary {
  fileName: string;
  vehicleCount: number;
  runCount: number;
}

interface BackupOptions extends FileTaskOptions {
  database: Database;
  files: FileService;
  clock: Pick<Clock, "getEpochMs">;
}

function formatLine(value: BackupHeader | BackupRecord): string {
  return `${JSON.stringify(value)}\n`;
}

async function writeRecords(
  append: AppendContent,
  options: BackupOptions,
): Promise<Omit<BackupSummary, "fileName">> {
  const { database } = options;
  const { vehicles, presets, settings, runIds } = await withFailureCause("readFailed", () =>
    getSnapshot(database),
  );
  const catalogRecords: BackupRecord[] = [
    ...vehicles.map((vehicle) => ({ type: "vehicle" as const, vehicle })),
    ...presets.map((preset) => ({ type: "preset" as const, preset })),
    { type: "settings", settings },
  ];
  await append(catalogRecords.map(formatLine).join(""));

  let runCount = 0;
  await forEachRun(runIds, options, async (runId) => {
    const record = await withFailureCause("readFailed", () => getRunRecord(database, runId));
    // The run was deleted after the snapshot.
    if (!record) return;
    await append(formatLine({ type: "run", ...record }));
    runCount += 1;
  });
  await append(formatLine({ type: "end", recordCount: catalogRecords.length + runCount }));
  return { vehicleCount: vehicles.length, runCount };
}

/** Writes a backup file, one run at a time, and opens the share sheet. Progress counts runs. */
export function createBackup(
  options: BackupOptions,
): Promise<FileTaskResult<BackupSummary, BackupFailure>> {
  const createdAt = new Date(options.clock.getEpochMs()).toISOString();
  const fileName = `splitline-backup_${formatFileTimestamp(createdAt)}.jsonl`;
  // With a JSON or text type, some Android share targets append their own extension.
  const description = { name: fileName, mimeType: "application/octet-stream" };
  return runFileTask(() =>
    writeAndShareFile(options.files, description, async (append) => {
      await append(formatLine({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt }));
      return { fileName, ...(await writeRecords(append, options)) };
    }),
  );
}
