import { resetDatabase } from "@/database/seed";
import {
  createBackup,
  type BackupFailure,
  type BackupSummary,
} from "@/services/backup/create-backup";
import type { RestoreSummary } from "@/services/backup/plan-restore";
import type { BackupFileFailure } from "@/services/backup/read-backup";
import { restoreBackup, type RestoreFailure } from "@/services/backup/restore-backup";
import { validateBackup, type ValidatedBackup } from "@/services/backup/validate-backup";
import { deleteAllNtripSettings } from "@/services/ntrip/ntrip-settings";
import { useAppRuntime } from "./use-app-runtime";
import { useDatabaseMutation, type DatabaseMutation } from "./use-database";
import { useDeviceServices } from "./use-device-services";
import { useFileTask, type FileTask } from "./use-file-task";

export function useCreateBackup(): FileTask<BackupSummary, BackupFailure> {
  const { database } = useAppRuntime();
  const { files, clock } = useDeviceServices();
  return useFileTask((options) => createBackup({ ...options, database, files, clock }));
}

/** Lets the user pick a file, and validates it. The caller discards a valid backup's document. */
export function usePickBackup(): FileTask<ValidatedBackup, BackupFileFailure> {
  const { database } = useAppRuntime();
  const { files } = useDeviceServices();
  return useFileTask<ValidatedBackup, BackupFileFailure>(async (options) => {
    const document = await files.pickDocument().catch(() => "unreadable" as const);
    if (document === null) return { status: "cancelled" };
    if (document === "unreadable") return { status: "failed", failure: { cause: "readFailed" } };
    const result = await validateBackup({ ...options, database, document });
    if (result.status !== "success") document.discard();
    return result;
  });
}

export function useRestoreBackup(): FileTask<RestoreSummary, RestoreFailure, ValidatedBackup> {
  const { database, refreshData } = useAppRuntime();
  return useFileTask(async (options, backup: ValidatedBackup) => {
    const result = await restoreBackup({ ...options, database, backup });
    backup.document.discard();
    // A failed or cancelled restore keeps the runs that it completed.
    await refreshData();
    return result;
  });
}

export function useDeleteAllData(): DatabaseMutation {
  const { sensorManager } = useAppRuntime();
  const { files, secureStore, system, createId } = useDeviceServices();
  return useDatabaseMutation(async (database) => {
    // The passwords go first, because only the database knows their keys.
    await deleteAllNtripSettings({ database, secureStore });
    await resetDatabase(database, { regionCode: system.getLocale().regionCode, createId });
    files.clearCache();
    await sensorManager.reloadSensors();
  });
}
