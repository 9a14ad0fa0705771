import type { Database } from "@/database/client";
import { getRunRecord } from "@/database/queries/run-records";
import { listSelectedRuns, type SelectedRun } from "@/database/queries/run-selection";
import type { FileService } from "@/services/device/files";
import { getFileFormat, type ExportFormat } from "./export-formats";
import { createSelectionFileStem } from "./file-names";
import {
  FileTaskError,
  forEachRun,
  runFileTask,
  withFailureCause,
  type FileTaskOptions,
  type FileTaskResult,
} from "./file-task";
import { writeAndShareFile, type ShareFailure } from "./share-file";

export type ExportFailure =
  ShareFailure | { cause: "noRuns" | "noPositions" | "runDeleted" | "readFailed" };

export interface ExportSummary {
  fileName: string;
  runCount: number;
  /** Runs without positions, which a GPX file cannot hold. */
  skippedRunCount: number;
}

interface ExportOptions extends FileTaskOptions {
  database: Database;
  files: FileService;
  runIds: string[];
  format: ExportFormat;
}

async function selectRuns(
  database: Database,
  runIds: string[],
  format: ExportFormat,
): Promise<SelectedRun[]> {
  if (runIds.length === 0) throw new FileTaskError<ExportFailure>({ cause: "noRuns" });
  const runs = await withFailureCause("readFailed", () => listSelectedRuns(database, runIds));
  if (runs.length < runIds.length) throw new FileTaskError<ExportFailure>({ cause: "runDeleted" });
  if (format !== "gpx") return runs;

  const runsWithPositions = runs.filter((run) => run.hasPositions);
  if (runsWithPositions.length > 0) return runsWithPositions;
  throw new FileTaskError<ExportFailure>({ cause: "noPositions" });
}

/**
 * Writes the runs to one file, in the order of `runIds`, and opens the share sheet. It holds the
 * samples of one run at a time, and progress counts runs.
 */
export function exportRuns(
  options: ExportOptions,
): Promise<FileTaskResult<ExportSummary, ExportFailure>> {
  const { database, files, format } = options;
  const runIds = [...new Set(options.runIds)];
  return runFileTask(async () => {
    const runs = await selectRuns(database, runIds, format);
    const { suffix, mimeType, createWriter } = getFileFormat(format, runs.length);
    const fileName = createSelectionFileStem(runs) + suffix;

    await writeAndShareFile(files, { name: fileName, mimeType }, async (append) => {
      const writer = await createWriter(append);
      await forEachRun(runs, options, async ({ id, vehicle }) => {
        const record = await withFailureCause("readFailed", () => getRunRecord(database, id));
        if (!record) throw new FileTaskError<ExportFailure>({ cause: "runDeleted" });
        await writer.writeRun({ ...record, vehicle });
      });
      await writer.finish();
    });
    return { fileName, runCount: runs.length, skippedRunCount: runIds.length - runs.length };
  });
}
