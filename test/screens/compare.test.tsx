import { router } from "expo-router";
import { act, screen, within } from "expo-router/testing-library";
import { Line } from "react-native-svg";
import type { Run } from "@/database/schema";
import { createTestApp, flushUpdates, pressButton, pressElement } from "../support/render-app";

const STOCK = { name: "Stock", durationMs: 6040 };
const INTAKE = { name: "Intake", durationMs: 5560 };
const BRAKING = { fromSpeed: 100, toSpeed: 0 };

const getRow = (name: string) => screen.getByRole("button", { name: new RegExp(`^${name}`) });
const getLegendColor = (name: string) => within(getRow(name)).UNSAFE_getByType(Line).props.stroke;
const getPickerRows = () =>
  within(screen.getByTestId("sheet")).getAllByRole("button", { name: /km\/h/ });

async function pressSheetButton(name: string) {
  const sheet = within(screen.getByTestId("sheet"));
  await pressElement(sheet.getByRole("button", { name: new RegExp(`^${name}`) }));
}

async function launchCompare(runs: Partial<Run>[]) {
  const app = await createTestApp();
  const { id: vehicleId } = await app.addVehicle();
  for (const run of runs) await app.addRun({ vehicleId, ...run });
  await app.launch("/compare");
  return app;
}

async function selectRuns(runs: Partial<Run>[]) {
  for (const { name } of runs) {
    await pressButton(/^Add run/);
    await pressSheetButton(name);
  }
}

async function launchComparison(runs: Partial<Run>[]) {
  const app = await launchCompare(runs);
  await selectRuns(runs);
  return app;
}

test("offers Home when there are no runs", async () => {
  await launchCompare([]);

  expect(screen.getByText("No runs to compare yet")).toBeVisible();
  expect(screen.getByRole("button", { name: "Go to Home" })).toBeVisible();
});

test("asks for a second run when one is selected", async () => {
  await launchComparison([STOCK]);

  expect(screen.getByText("Add a second run")).toBeVisible();
});

test("shows each time and its delta against the first run", async () => {
  await launchComparison([STOCK, INTAKE]);

  expect(getRow("Stock")).toHaveTextContent(/6\.04 s.*Baseline/);
  expect(getRow("Intake")).toHaveTextContent(/5\.56 s.*−0\.48 s/);
});

test("describes each split to a screen reader", async () => {
  await launchComparison([STOCK, INTAKE]);

  expect(screen.getByLabelText(/^0–20 km\/h.*Stock.*1\.21.*Intake.*1\.11.*Fastest/)).toBeVisible();
});

test("shows the distance and its delta for braking runs", async () => {
  await launchComparison([
    { ...BRAKING, name: "Old pads", durationMs: 3600 },
    { ...BRAKING, name: "New pads", durationMs: 2880 },
  ]);

  expect(getRow("New pads")).toHaveTextContent(/40\.0 m.*−10\.0 m/);
});

test.each([
  ["Time delta", /^Chart of the time difference/],
  ["g", /^Chart of g force/],
])("switches to the %s chart", async (name, summary) => {
  await launchComparison([STOCK, INTAKE]);

  await pressElement(screen.getByRole("radio", { name }));

  expect(screen.getByRole("img", { name: summary })).toBeVisible();
});

test("measures against a new baseline", async () => {
  await launchComparison([STOCK, INTAKE]);

  await pressElement(getRow("Intake"));
  await pressSheetButton("Use as baseline");

  expect(getRow("Stock")).toHaveTextContent(/\+0\.48 s/);
});

test("a run keeps its color when it becomes the baseline", async () => {
  await launchComparison([STOCK, INTAKE]);
  const expectedColor = getLegendColor("Intake");

  await pressElement(getRow("Intake"));
  await pressSheetButton("Use as baseline");

  expect(getLegendColor("Intake")).toBe(expectedColor);
});

test("removing the baseline makes the next run the baseline", async () => {
  await launchComparison([STOCK, INTAKE]);

  await pressElement(getRow("Stock"));
  await pressSheetButton("Remove from comparison");

  expect(getRow("Intake")).toHaveTextContent(/Baseline/);
  expect(screen.queryByText("Stock")).toBeNull();
});

test("opens a run", async () => {
  await launchComparison([{ ...STOCK, id: "stock" }]);

  await pressElement(getRow("Stock"));
  await pressSheetButton("Open run");

  expect(screen).toHavePathname("/run/stock");
});

test("clears the comparison", async () => {
  await launchComparison([STOCK, INTAKE]);

  await pressButton("Clear comparison");

  expect(screen.getByText("See where you gained time")).toBeVisible();
});

test("a run that is deleted with its vehicle leaves the comparison", async () => {
  await launchComparison([STOCK]);
  act(() => router.navigate("/vehicles"));
  await flushUpdates();
  await pressButton("Edit Track car");
  await pressButton("Delete vehicle");
  await pressButton("Delete");

  act(() => router.navigate("/compare"));
  await flushUpdates();

  expect(screen.getByText("No runs to compare yet")).toBeVisible();
});

test("refuses a fifth run with the reason", async () => {
  await launchComparison(["One", "Two", "Three", "Four"].map((name) => ({ name })));

  await pressButton("Add run (4 of 4)");

  expect(screen.getByText("Compare holds up to 4 runs. Remove one first.")).toBeVisible();
  expect(screen.queryByTestId("sheet")).toBeNull();
});

test.each([
  ["different ranges", { toSpeed: 200 }, /speeds all runs share: 0–100 km\/h/],
  ["disjoint ranges", { fromSpeed: 100, toSpeed: 200 }, "These runs share no speeds"],
  ["mixed directions", BRAKING, "Acceleration and braking don’t compare"],
  ["a difference below the uncertainty", { durationMs: 6020 }, /^Too close to call/],
])("explains %s", async (_, overrides, expectedText) => {
  await launchComparison([STOCK, { ...INTAKE, ...overrides }]);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("the picker lists complete runs, those with the baseline's range first", async () => {
  await launchCompare([
    STOCK,
    INTAKE,
    { name: "Newer", toSpeed: 200, startedAt: "2027-01-11T08:00:00.000Z" },
    { name: "Failed", status: "aborted", abortReason: "disconnect" },
  ]);
  await selectRuns([STOCK]);

  await pressButton(/^Add run/);

  const rows = getPickerRows();
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/^Intake/);
  expect(rows[1]).toHaveTextContent(/^Newer/);
});

test("the picker is bounded and points to Results for older runs", async () => {
  await launchCompare(Array.from({ length: 20 }, () => ({})));

  await pressButton(/^Add run/);

  expect(getPickerRows()).toHaveLength(15);
  expect(screen.getByRole("button", { name: "Find older runs in Results" })).toBeVisible();
});

test("shows an error when the runs cannot be read", async () => {
  const app = await launchCompare([STOCK]);
  await app.database.run("DROP TABLE run_traces");

  await selectRuns([STOCK]);

  expect(screen.getByText("Couldn’t load your data")).toBeVisible();
});

test.each([
  ["Export", "/export"],
  ["Share as image", "/share"],
])("%s receives the runs with the baseline first", async (label, pathname) => {
  await launchComparison([
    { ...STOCK, id: "stock" },
    { ...INTAKE, id: "intake" },
  ]);

  await pressButton("Share or export");
  await pressSheetButton(label);

  expect(screen).toHavePathname(pathname);
  expect(screen).toHaveSearchParams({ runIds: "stock,intake" });
});
