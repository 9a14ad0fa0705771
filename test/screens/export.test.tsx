import { fireEvent, screen } from "expo-router/testing-library";
import { insertRunRecord, type RunRecord } from "@/database/queries/run-records";
import { deleteRuns } from "@/database/queries/runs";
import { createRunWithoutPositions, createTestRun, TEST_VEHICLE } from "../support/file-fixtures";
import { advanceTime, createTestApp, pressButton, pressElement } from "../support/render-app";

/** Long enough for every yield between the progress reports of these exports. */
const EXPORT_DURATION_MS = 500;

async function launchExport(records: RunRecord[], extraRunIds: string[] = []) {
  const app = await createTestApp();
  await app.addVehicle(TEST_VEHICLE);
  for (const record of records) await insertRunRecord(app.database, record);
  const runIds = [...records.map(({ run }) => run.id), ...extraRunIds];
  await app.launch(`/export?runIds=${runIds.join(",")}`);
  return { ...app, files: app.services.files };
}

const createRuns = (runCount: number) => Array.from({ length: runCount }, () => createTestRun());
const getFormat = (name: string) => screen.getByRole("radio", { name });

/** The task stays pending at its first progress report until the timers advance. */
function startExport() {
  fireEvent.press(screen.getByRole("button", { name: /^Export as/ }));
}

async function completeExport() {
  startExport();
  await advanceTime(EXPORT_DURATION_MS);
}

test.each(["CSV", "JSON", "GPX", "VBO"])("shares one run as a %s file", async (format) => {
  const { files } = await launchExport(createRuns(1));

  await pressElement(getFormat(format));
  await completeExport();

  expect(files.sharedFiles[0].name.split(".").at(-1)).toBe(format.toLowerCase());
});

test("says that several runs as CSV are a ZIP", async () => {
  await launchExport(createRuns(2));

  expect(getFormat("CSV")).toHaveTextContent(/ZIP/);
});

test("says that the file contains positions when any run has them", async () => {
  await launchExport([createRunWithoutPositions(), createTestRun()]);

  expect(screen.getByText("Contains GPS positions")).toBeVisible();
});

test("says that the file contains no positions when no run has them", async () => {
  await launchExport([createRunWithoutPositions()]);

  expect(screen.getByText("Contains no positions")).toBeVisible();
});

test("GPX is disabled with the reason when no run has positions", async () => {
  await launchExport([createRunWithoutPositions()]);

  expect(getFormat("GPX")).toBeDisabled();
  expect(getFormat("GPX")).toHaveTextContent(/Needs GPS positions/);
});

test("GPX says how many runs it omits", async () => {
  await launchExport([createRunWithoutPositions(), createTestRun()]);

  expect(getFormat("GPX")).toHaveTextContent(/Leaves out 1 run without positions/);
});

test("repeated taps share one file", async () => {
  const { files } = await launchExport(createRuns(1));

  startExport();
  await completeExport();

  expect(files.sharedFiles).toHaveLength(1);
});

test("Cancel stops the export and leaves no file", async () => {
  const { files } = await launchExport(createRuns(2));
  startExport();
  expect(screen.getByRole("progressbar")).toBeVisible();

  await pressButton("Cancel");

  expect(screen.getByText("Export cancelled")).toBeVisible();
  expect(files.getCacheFileCount()).toBe(0);
});

test("leaving the screen cancels the export", async () => {
  const { files } = await launchExport(createRuns(2));
  startExport();

  await pressButton("Back");
  await advanceTime(EXPORT_DURATION_MS);

  expect(files.sharedFiles).toEqual([]);
});

describe("failures", () => {
  test("names full storage", async () => {
    const { files } = await launchExport(createRuns(1));
    files.setMaxFileSize(10);

    await completeExport();

    expect(screen.getByRole("alert")).toHaveTextContent(/free storage/);
  });

  test("names an unavailable share sheet", async () => {
    const { files } = await launchExport(createRuns(1));
    files.setShareAvailable(false);

    await completeExport();

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t open the share sheet/);
  });

  test("names a failed read", async () => {
    const { connection } = await launchExport(createRuns(1));
    jest.spyOn(connection, "queryRows").mockRejectedValueOnce(new Error("disk I/O error"));

    await completeExport();

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t read your runs/);
  });

  test("names a run that was deleted after the screen opened", async () => {
    const { database } = await launchExport([createTestRun({ id: "deleted" })]);
    await deleteRuns(database, ["deleted"]);

    await completeExport();

    expect(screen.getByRole("alert")).toHaveTextContent(/was deleted/);
  });

  test("a second attempt can succeed", async () => {
    const { files } = await launchExport(createRuns(1));
    files.setShareAvailable(false);
    await completeExport();
    files.setShareAvailable(true);

    await completeExport();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Created splitline_.*\.csv$/);
  });
});

test("a route that also names a deleted run offers the remaining runs", async () => {
  await launchExport(createRuns(2), ["deleted"]);

  expect(screen.getByText("2 runs")).toBeVisible();
});

test("a route that names only deleted runs leads back to Results", async () => {
  await launchExport([], ["deleted"]);
  expect(screen.getByText("Nothing to export")).toBeVisible();

  await pressButton("Results");

  expect(screen).toHavePathname("/results");
});

test("Share as image opens the image of up to four runs", async () => {
  const records = createRuns(4);
  await launchExport(records);

  await pressButton("Share as image");

  expect(screen).toHavePathname("/share");
  expect(screen).toHaveSearchParams({ runIds: records.map(({ run }) => run.id).join(",") });
});

test("Share as image is not offered for five runs", async () => {
  await launchExport(createRuns(5));

  expect(screen.queryByText("Share as image")).toBeNull();
});
