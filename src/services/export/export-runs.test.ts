import { sql } from "drizzle-orm";
import { runs, samples } from "@/database/schema";
import { createMemoryFileService } from "../../../dev/files/memory-file-service";
import {
  createRunWithoutPositions,
  createTestRun,
  exportRecords,
  openDatabaseWithRuns,
} from "../../../test/support/file-fixtures";
import { EXPORT_FORMATS } from "./export-formats";
import { exportRuns } from "./export-runs";

function createRuns(runCount: number) {
  return Array.from({ length: runCount }, () => createTestRun());
}

async function createExportOptions(records = createRuns(25)) {
  return {
    database: await openDatabaseWithRuns(records),
    files: createMemoryFileService(),
    runIds: records.map((record) => record.run.id),
    format: "csv" as const,
  };
}

test.each([
  ["csv", 1, "_0-100kmh.csv", "text/csv"],
  ["csv", 2, "_2-runs_csv.zip", "application/zip"],
  ["json", 2, "_2-runs.json", "application/json"],
  ["gpx", 2, "_2-runs.gpx", "application/gpx+xml"],
  ["vbo", 1, "_0-100kmh.vbo", "application/octet-stream"],
  ["vbo", 2, "_2-runs_vbo.zip", "application/zip"],
] as const)("shares %s of %i runs as *%s", async (format, runCount, suffix, mimeType) => {
  const file = await exportRecords(format, createRuns(runCount));

  expect([file.name.slice(-suffix.length), file.mimeType]).toEqual([suffix, mimeType]);
});

test("exports a repeated run id once", async () => {
  const options = await createExportOptions(createRuns(1));

  const result = await exportRuns({ ...options, runIds: [...options.runIds, ...options.runIds] });

  expect(result).toMatchObject({ status: "success", value: { runCount: 1 } });
});

test("counts the runs that GPX skips", async () => {
  const { summary } = await exportRecords("gpx", [createTestRun(), createRunWithoutPositions()]);

  expect(summary).toMatchObject({ runCount: 1, skippedRunCount: 1 });
});

test("reports progress from zero to the run count", async () => {
  const onProgress = jest.fn();

  await exportRuns({ ...(await createExportOptions()), onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 10, 20, 25].map((completedCount) => ({ completedCount, totalCount: 25 })),
  );
});

test("discards the file when a timer cancels the export part-way", async () => {
  const options = await createExportOptions();
  const controller = new AbortController();

  const result = await exportRuns({
    ...options,
    signal: controller.signal,
    onProgress: ({ completedCount }) => {
      if (completedCount === 10) setTimeout(() => controller.abort(), 0);
    },
  });

  expect(result).toEqual({ status: "cancelled" });
  expect([options.files.sharedFiles.length, options.files.getCacheFileCount()]).toEqual([0, 0]);
});

test.each(EXPORT_FORMATS)("discards a partial %s file when the disk is full", async (format) => {
  const options = await createExportOptions();
  options.files.setMaxFileSize(5000);

  const result = await exportRuns({ ...options, format });

  expect(result).toEqual({ status: "failed", failure: { cause: "writeFailed" } });
  expect([options.files.sharedFiles.length, options.files.getCacheFileCount()]).toEqual([0, 0]);
});

describe("failure causes", () => {
  test("noRuns for an empty selection", async () => {
    const result = await exportRuns(await createExportOptions([]));

    expect(result).toMatchObject({ failure: { cause: "noRuns" } });
  });

  test("noPositions for GPX when no run has a position", async () => {
    const options = await createExportOptions([createRunWithoutPositions()]);

    const result = await exportRuns({ ...options, format: "gpx" });

    expect(result).toMatchObject({ failure: { cause: "noPositions" } });
  });

  test("runDeleted for an unknown run id", async () => {
    const options = await createExportOptions();

    const result = await exportRuns({ ...options, runIds: [...options.runIds, "unknown"] });

    expect(result).toMatchObject({ failure: { cause: "runDeleted" } });
  });

  test("runDeleted when a run is deleted during the export", async () => {
    const options = await createExportOptions();

    const result = await exportRuns({
      ...options,
      onProgress: () => void options.database.delete(runs).execute(),
    });

    expect(result).toMatchObject({ failure: { cause: "runDeleted" } });
  });

  test("readFailed when a query fails", async () => {
    const options = await createExportOptions();
    await options.database.run(sql`DROP TABLE ${samples}`);

    expect(await exportRuns(options)).toMatchObject({ failure: { cause: "readFailed" } });
  });

  test("shareUnavailable when the share sheet cannot open", async () => {
    const options = await createExportOptions();
    options.files.setShareAvailable(false);

    expect(await exportRuns(options)).toMatchObject({ failure: { cause: "shareUnavailable" } });
  });
});
