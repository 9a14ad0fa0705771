import type { UseQueryResult } from "@tanstack/react-query";
import {
  countRunsWithPositions,
  listSelectedRuns,
  type SelectedRun,
} from "@/database/queries/run-selection";
import { listExistingRunIds } from "@/database/queries/runs";
import type { ExportFormat } from "@/services/export/export-formats";
import { exportRuns, type ExportFailure, type ExportSummary } from "@/services/export/export-runs";
import { useAppRuntime } from "./use-app-runtime";
import { useDatabaseQuery } from "./use-database";
import { useDeviceServices } from "./use-device-services";
import { useFileTask, type FileTask } from "./use-file-task";

const PREVIEW_RUN_COUNT = 3;

export interface ExportSelection {
  /** The requested ids that still exist, in their order. */
  runIds: string[];
  /** The first few runs, to describe the selection. */
  previewRuns: SelectedRun[];
  positionedRunCount: number;
}

export function useExportSelection(requestedIds: string[]): UseQueryResult<ExportSelection> {
  return useDatabaseQuery(["exportSelection", requestedIds], async (database) => {
    const existingIds = new Set(await listExistingRunIds(database, requestedIds));
    const runIds = [...new Set(requestedIds)].filter((id) => existingIds.has(id));
    return {
      runIds,
      previewRuns: await listSelectedRuns(database, runIds.slice(0, PREVIEW_RUN_COUNT)),
      positionedRunCount: await countRunsWithPositions(database, runIds),
    };
  });
}

export type ExportTask = FileTask<ExportSummary, ExportFailure, ExportFormat>;

export function useExportTask(runIds: string[]): ExportTask {
  const { database } = useAppRuntime();
  const { files } = useDeviceServices();
  return useFileTask((options, format: ExportFormat) =>
    exportRuns({ ...options, database, files, runIds, format }),
  );
}
