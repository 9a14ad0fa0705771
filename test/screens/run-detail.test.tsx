import { sql } from "drizzle-orm";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { listRangePresets } from "@/database/queries/range-presets";
import { getRunRecord, insertRunRecord, type RunRecord } from "@/database/queries/run-records";
import { getSettings, updateSettings } from "@/database/queries/settings";
import type { Run } from "@/database/schema";
import { getDistanceM } from "@/timing/trace";
import {
  createTestApp,
  flushUpdates,
  pressButton,
  pressDialogButton,
  pressElement,
  typeText,
} from "../support/render-app";
import { createLinearRunRecord } from "../support/run-fixtures";

const BRAKING_RUN = { fromSpeed: 100, toSpeed: 0, durationMs: 3472 };
const ABORTED_RUN = { status: "aborted", abortReason: "disconnect", uncertaintyMs: null } as const;

/** Saves one run and returns the app before its launch. */
async function createAppWithRun(
  overrides: Partial<Run> = {},
  changeRecord = (record: RunRecord) => record,
) {
  const app = await createTestApp();
  const vehicle = await app.addVehicle();
  const record = createLinearRunRecord({ id: "run-1", vehicleId: vehicle.id, ...overrides });
  await insertRunRecord(app.database, changeRecord(record));
  return {
    ...app,
    vehicle,
    openRun: () => app.launch("/run/run-1"),
    getSavedRun: async () => (await getRunRecord(app.database, "run-1"))?.run,
  };
}

async function openRun(...parameters: Parameters<typeof createAppWithRun>) {
  const app = await createAppWithRun(...parameters);
  await app.openRun();
  return app;
}

function addSlope(percent: number) {
  return (record: RunRecord) => ({
    ...record,
    samples: record.samples.map((sample) => ({
      ...sample,
      altitudeM: 500 + (getDistanceM(record.trace, 0, sample.tMs) * percent) / 100,
      verticalAccuracyCm: 3,
    })),
  });
}

async function pressMenuItem(name: string) {
  await pressButton("Run options");
  await pressElement(screen.getAllByRole("button", { name }).at(-1));
}

async function navigateTo(path: string) {
  act(() => router.navigate(path));
  await flushUpdates();
}

describe("result", () => {
  test("shows the range, time, distance and peak g of an acceleration run", async () => {
    await openRun();

    expect(screen.getByText("0–100 km/h · accel")).toBeVisible();
    expect(screen.getByTestId("run-time")).toHaveTextContent("5.56");
    expect(screen.getAllByText("77.2 m")[0]).toBeVisible();
    expect(screen.getAllByText("0.51 g")[0]).toBeVisible();
  });

  test.each([
    [40, "± 0.04"],
    [41, "± 0.05"],
    [0, "± 0.01"],
  ])("rounds an uncertainty of %d ms up to %s", async (uncertaintyMs, expectedText) => {
    await openRun({ uncertaintyMs });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test("shows no interval when the uncertainty is null", async () => {
    await openRun({ uncertaintyMs: null });

    expect(screen.queryByRole("button", { name: /Plus or minus/ })).toBeNull();
  });

  test("explains the interval and what it excludes", async () => {
    await openRun();

    await pressButton(/Plus or minus/);

    expect(screen.getByText(/between 5.52 s and 5.60 s/)).toBeVisible();
    expect(screen.getAllByText(/^(Wheel slip|Tire size|Receiver filtering)$/)).toHaveLength(3);
  });

  test("marks the best run", async () => {
    await openRun();

    expect(screen.getByText("Best")).toBeVisible();
  });

  test("shows the difference to the best run with the same rollout", async () => {
    const app = await createAppWithRun();
    await app.addRun({ vehicleId: app.vehicle.id, durationMs: 5306 });
    await app.addRun({ vehicleId: app.vehicle.id, durationMs: 5000, rolloutFt: 1 });

    await app.openRun();

    expect(screen.getByText("+0.25 s vs best")).toBeVisible();
  });

  test("shows the difference to the best run as the difference of the displayed times", async () => {
    const app = await createAppWithRun();
    // 5556 ms and 5514 ms are 42 ms apart, and are shown as 5.56 s and 5.51 s.
    await app.addRun({ vehicleId: app.vehicle.id, durationMs: 5514 });

    await app.openRun();

    expect(screen.getByText("+0.05 s vs best")).toBeVisible();
  });

  test("shows the distance and MFDD of a braking run", async () => {
    await openRun(BRAKING_RUN);

    expect(screen.getByTestId("run-distance")).toHaveTextContent("48.2");
    expect(screen.getByText("8.00 m/s²")).toBeVisible();
  });

  test("shows a standing start with and without rollout", async () => {
    await openRun();

    expect(screen.root).toHaveTextContent(/Without rollout5.56 sWith 1 ft rollout5.21 s/);
  });

  test("shows no rollout times for a rolling start", async () => {
    await openRun({ fromSpeed: 80, toSpeed: 120 });

    expect(screen.queryByText("Without rollout")).toBeNull();
  });

  test("lists a split every 20 km/h", async () => {
    await openRun();

    expect(screen.getAllByLabelText(/Interval/)).toHaveLength(5);
    expect(screen.getByLabelText("0–60 km/h: 3.33 s, 27.8 m. Interval 1.11 s")).toBeVisible();
  });

  test("removes the g axis when the g curve is switched off", async () => {
    await openRun();
    const countAxisLabels = () => screen.root.findAllByType("RNSVGText").length;
    const countWithGAxis = countAxisLabels();

    await pressElement(screen.getByRole("switch", { name: "Show g curve" }));

    expect(countAxisLabels()).toBeLessThan(countWithGAxis);
  });
});

describe("quality", () => {
  test("shows no slope without altitude", async () => {
    await openRun();

    expect(screen.queryByText("Slope")).toBeNull();
  });

  test("shows a slope of 0.5 % downhill without a warning", async () => {
    await openRun({}, addSlope(-0.5));

    expect(screen.getByText("−0.5 %")).toBeVisible();
    expect(screen.queryByText("Downhill run")).toBeNull();
  });

  test("warns about a slope of 2 % downhill", async () => {
    await openRun({}, addSlope(-2));

    expect(screen.getByText("Downhill run")).toBeVisible();
  });

  test("explains each quality flag", async () => {
    await openRun({ qualityFlags: ["poorAccuracy", "fewSamples", "wheelSlip"] });

    expect(screen.getByText(/Accuracy was worse than 5 m/)).toBeVisible();
    expect(screen.getByText(/Fewer than three speed readings/)).toBeVisible();
    expect(screen.getByText(/Wheel speed jumped/)).toBeVisible();
  });

  test.each([
    [true, "GPS and accelerometer"],
    [false, "GPS only"],
  ])("labels a phone run with isAccelerometerUsed %s as '%s'", async (isUsed, expectedText) => {
    await openRun({ source: "internal", isAccelerometerUsed: isUsed });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe("aborted run", () => {
  test("shows the reason instead of a result", async () => {
    await openRun(ABORTED_RUN);

    expect(screen.getByText("Sensor disconnected")).toBeVisible();
    expect(screen.queryByTestId("run-time")).toBeNull();
  });

  test("shows a one-point trace without cursors", async () => {
    await openRun(ABORTED_RUN, (record) => ({
      run: { ...record.run, durationMs: 0, distanceM: 0, peakG: 0 },
      trace: record.trace.slice(0, 1),
      samples: record.samples.slice(0, 1),
    }));

    expect(screen.getByRole("img", { name: /from 0 km\/h to 0 km\/h/ })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Cursors" })).toBeNull();
  });

  test("cannot be marked for comparison", async () => {
    await openRun(ABORTED_RUN);

    await pressButton("Compare");

    expect(screen.getByText("An aborted run can’t be compared.")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Marked" })).toBeNull();
  });
});

describe("name and note", () => {
  test("shows a saved name as the title", async () => {
    await openRun();

    await pressMenuItem("Rename run");
    await typeText("Name", "  New intake ");
    await pressDialogButton("Save");

    expect(screen.getByRole("heading", { name: "New intake" })).toBeVisible();
  });

  test("saves an empty name as null", async () => {
    const app = await openRun({ name: "Stock" });

    await pressMenuItem("Rename run");
    await typeText("Name", " ");
    await pressDialogButton("Save");

    expect(await app.getSavedRun()).toMatchObject({ name: null });
  });

  test.each([
    { menuItem: "Rename run", label: "Name", maxLength: 40 },
    { menuItem: "Add a note", label: "Note", maxLength: 2000 },
  ])("refuses a $label over $maxLength characters", async ({ menuItem, label, maxLength }) => {
    const app = await openRun();

    await pressMenuItem(menuItem);
    await typeText(label, "x".repeat(maxLength + 1));
    await pressDialogButton("Save");

    expect(screen.getByText(`Use at most ${maxLength} characters.`)).toBeVisible();
    expect(await app.getSavedRun()).toMatchObject({ name: null, note: null });
  });

  test("shows a saved note", async () => {
    await openRun();

    await pressButton("Add a note");
    await typeText("Note", "Dry track");
    await pressDialogButton("Save");

    expect(screen.getByRole("button", { name: "Dry track" })).toBeVisible();
  });

  test("keeps typed text when discarding it is declined", async () => {
    await openRun();
    await pressButton("Add a note");
    await typeText("Note", "Dry track");

    await pressDialogButton("Cancel");
    await pressDialogButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Dry track");
  });

  test("asks again after discarding was declined once", async () => {
    await openRun();
    await pressButton("Add a note");
    await typeText("Note", "Dry track");
    await pressDialogButton("Cancel");
    await pressDialogButton("Keep editing");

    await pressDialogButton("Cancel");

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });

  test("keeps typed text and shows the cause when the write fails", async () => {
    const { database } = await openRun();
    await database.run(
      sql`CREATE TRIGGER fail BEFORE UPDATE ON runs BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );
    await pressButton("Add a note");
    await typeText("Note", "Dry track");

    await pressDialogButton("Save");

    expect(screen.getByTestId("dialog")).toHaveTextContent(/disk full/);
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Dry track");
  });
});

describe("deletion", () => {
  test("deletes the run and leaves the screen", async () => {
    const app = await openRun();

    await pressMenuItem("Delete run");

    expect(screen).toHavePathname("/");
    expect(await app.getSavedRun()).toBeUndefined();
  });

  test("opens the run again after Undo", async () => {
    await openRun();
    await pressMenuItem("Delete run");

    await pressButton("Undo");
    await navigateTo("/run/run-1");

    expect(screen.getByTestId("run-time")).toHaveTextContent("5.56");
  });

  test("says that a linked run was deleted", async () => {
    const app = await createTestApp();

    await app.launch("/run/missing");

    expect(screen.getByText("This run was deleted")).toBeVisible();
  });
});

test("loads the run on Retry after a failed read", async () => {
  const app = await createAppWithRun();
  await app.database.run(sql`ALTER TABLE samples RENAME TO unavailable`);
  await app.openRun();
  await app.database.run(sql`ALTER TABLE unavailable RENAME TO samples`);

  await pressButton("Retry");

  expect(screen.getByTestId("run-time")).toHaveTextContent("5.56");
});

describe("comparison and export", () => {
  test("offers to open Compare once two runs are marked", async () => {
    const app = await createAppWithRun();
    await app.addRun({ id: "run-2", vehicleId: app.vehicle.id });
    await app.openRun();
    await pressButton("Compare");
    await navigateTo("/run/run-2");

    await pressButton("Compare");
    await pressButton("Open Compare");

    expect(screen).toHavePathname("/compare");
  });

  test("removes the mark on a second press", async () => {
    await openRun();
    await pressButton("Compare");

    await pressButton("Marked");

    expect(screen.getByRole("button", { name: "Compare" })).toBeVisible();
  });

  test("opens Export with the run", async () => {
    await openRun();

    await pressButton("Export");

    expect(screen).toHavePathnameWithParams("/export?runIds=run-1");
  });

  test("opens the run's image", async () => {
    await openRun();

    await pressMenuItem("Share as image");

    expect(screen).toHavePathnameWithParams("/share?runIds=run-1");
  });
});

describe("Run again", () => {
  test("makes the run's vehicle and range active", async () => {
    const app = await createAppWithRun({ fromSpeed: 30, toSpeed: 70 });
    await app.addVehicle({ name: "Daily" });
    await app.openRun();

    await pressButton("Run again");

    const { activeVehicleId, activeRangeId } = await getSettings(app.database);
    const presets = await listRangePresets(app.database);
    expect(activeVehicleId).toBe(app.vehicle.id);
    expect(presets.find(({ id }) => id === activeRangeId)?.label).toBe("30–70 km/h");
  });

  test("opens Live run once on a double tap", async () => {
    await openRun();
    const button = screen.getByRole("button", { name: "Run again" });

    fireEvent.press(button);
    await pressElement(button);

    expect(screen).toHavePathname("/live");
  });

  test("waits until the safety notice is accepted", async () => {
    const app = await createAppWithRun();
    await updateSettings(app.database, { isSafetyNoticeAccepted: false });
    await app.openRun();

    await pressButton("Run again");
    expect(screen).toHavePathname("/run/run-1");
    await pressDialogButton("I understand");

    expect(screen).toHavePathname("/live");
  });

  test("leads to Home's explanation when no source is usable", async () => {
    const app = await createAppWithRun();
    app.services.location.setAccess("denied");
    await app.openRun();

    await pressButton("Run again");

    expect(screen.getByText("Location access is off")).toBeVisible();
  });
});
