import type { Database } from "@/database/client";
import { extendCatalog, getSnapshot, replaceCatalog } from "@/database/queries/backup";
import { insertRunRecord } from "@/database/queries/run-records";
import {
  reportProgress,
  runFileTask,
  withFailureCause,
  type FileTaskOptions,
  type FileTaskResult,
} from "@/services/export/file-task";
import { planRestore, summarizePlan, type RestoreSummary } from "./plan-restore";
import { readBackup, type BackupFileFailure } from "./read-backup";
import type { ValidatedBackup } from "./validate-backup";

export type RestoreFailure = BackupFileFailure | { cause: "writeFailed" };

interface RestoreOptions extends FileTaskOptions {
  database: Database;
  backup: ValidatedBackup;
}

/**
 * Adds what the database lacks. The catalog and each run are separate transactions, so after a
 * failure or cancellation the completed ones remain and another restore adds the rest. Progress
 * counts bytes.
 */
export function restoreBackup(
  options: RestoreOptions,
): Promise<FileTaskResult<RestoreSummary, RestoreFailure>> {
  const { database, backup } = options;
  return runFileTask(async () => {
    await reportProgress(options, { completedCount: 0, totalCount: backup.document.sizeBytes });
    const stored = await withFailureCause("readFailed", () => getSnapshot(database));
    const plan = planRestore(stored, backup.contents);
    await withFailureCause("writeFailed", () =>
      plan.isFreshInstall
        ? replaceCatalog(database, backup.contents)
        : extendCatalog(database, plan),
    );
    await readBackup(backup.document, options, async (record) => {
      if (record.type !== "run" || !plan.runIds.has(record.run.id)) return;
      await withFailureCause("writeFailed", () => insertRunRecord(database, record));
    });
    return summarizePlan(plan);
  });
}
