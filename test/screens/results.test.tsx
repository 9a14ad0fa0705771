import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { runs, samples, type Run } from "@/database/schema";
import {
  createTestApp,
  flushUpdates,
  pressButton,
  pressDialogButton,
  pressElement,
} from "../support/render-app";

// Views have no size in jest, so FlashList would render every row and always be at its end.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 74 }),
}));

const ABORTED = { status: "aborted", abortReason: "disconnect" } as const;
const NEWEST_EPOCH_MS = new Date("2027-01-10T12:00").getTime();

/** Adds the runs to "Track car" in list order, newest first, named "Run 0", "Run 1" and so on. */
async function createAppWithRuns(...runOverrides: Partial<Run>[]) {
  const app = await createTestApp();
  await app.addVehicle({ id: "track" });
  await app.addVehicle({ id: "daily", name: "Daily" });
  for (const [index, overrides] of runOverrides.entries()) {
    const startedAt = new Date(NEWEST_EPOCH_MS - index * 60_000).toISOString();
    await app.addRun({
      vehicleId: "track",
      id: `run-${index}`,
      name: `Run ${index}`,
      startedAt,
      ...overrides,
    });
  }
  return app;
}

async function launchWithRuns(...runOverrides: Partial<Run>[]) {
  const app = await createAppWithRuns(...runOverrides);
  await app.launch("/results");
  return app;
}

const getRow = (name: string) => screen.getByRole("button", { name });

function listRunNames() {
  const titles = within(screen.getByTestId("run-list")).queryAllByText(/^Run \d+$/);
  return titles.map((title) => title.props.children).sort();
}

async function chooseFilter(chip: string, option: string) {
  await pressButton(chip);
  await pressElement(screen.getByRole("radio", { name: option }));
}

async function deleteWithScreenReader(name: string) {
  fireEvent(getRow(name), "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await flushUpdates();
}

async function selectRuns(...names: string[]) {
  await pressButton("Select runs");
  for (const name of names) await pressElement(screen.getByRole("checkbox", { name }));
}

async function navigateTo(path: string) {
  act(() => router.navigate(path));
  await flushUpdates();
}

describe("list", () => {
  test("a row opens Run detail", async () => {
    await launchWithRuns({});

    await pressButton("Run 0");

    expect(screen).toHavePathname("/run/run-0");
  });

  test("rows name the vehicle when several vehicles are listed", async () => {
    await launchWithRuns({}, { vehicleId: "daily" });

    expect(getRow("Run 1")).toHaveTextContent(/Daily/);
  });

  test("rows omit the vehicle when only one is listed", async () => {
    await launchWithRuns({});

    expect(getRow("Run 0")).not.toHaveTextContent(/Track car/);
  });

  test("consecutive aborted runs are one row until it is expanded", async () => {
    await launchWithRuns({}, ABORTED, ABORTED);
    expect(listRunNames()).toEqual(["Run 0"]);

    await pressButton("2 aborted runs");

    expect(listRunNames()).toEqual(["Run 0", "Run 1", "Run 2"]);
  });

  test("the next page loads when the end of the list is visible", async () => {
    await launchWithRuns(...Array(120).fill(ABORTED), {});
    await flushUpdates();

    expect(getRow("120 aborted runs")).toBeVisible();
    expect(listRunNames()).toEqual(["Run 120"]);
  });

  test("a run deleted on another screen is gone on return", async () => {
    await launchWithRuns({}, { vehicleId: "daily" });

    await navigateTo("/vehicle/daily");
    await pressButton("Delete vehicle");
    await pressDialogButton("Delete");
    await navigateTo("/results");

    expect(listRunNames()).toEqual(["Run 0"]);
  });

  test("Retry recovers from a failed read", async () => {
    const app = await launchWithRuns({});
    jest.spyOn(app.connection, "queryRows").mockRejectedValueOnce(new Error("disk I/O error"));
    await pressButton("Best times");
    expect(screen.getByText("disk I/O error")).toBeVisible();

    await pressButton("Retry");

    expect(listRunNames()).toEqual(["Run 0"]);
  });
});

describe("filters", () => {
  test("Best times lists the fastest complete run", async () => {
    await launchWithRuns(
      { durationMs: 6000 },
      { durationMs: 5000 },
      { ...ABORTED, durationMs: 900 },
    );

    await pressButton("Best times");

    expect(listRunNames()).toEqual(["Run 1"]);
  });

  test("Best times names the rollout when a range has two bests", async () => {
    await launchWithRuns({ rolloutFt: 1 }, {}, { toSpeed: 200 });

    await pressButton("Best times");

    expect(getRow("Run 0")).toHaveTextContent(/With rollout/);
    expect(getRow("Run 1")).toHaveTextContent(/No rollout/);
    expect(getRow("Run 2")).not.toHaveTextContent(/rollout/);
  });

  test("Best times explains why aborted runs give none", async () => {
    await launchWithRuns(ABORTED);

    await pressButton("Best times");

    expect(screen.getByText("No best times yet")).toBeVisible();
  });

  test("a filter without matches offers to clear itself", async () => {
    await launchWithRuns({});
    await chooseFilter("All vehicles", "Daily");
    expect(screen.getByText("No runs match these filters")).toBeVisible();

    await pressButton("Clear filters");

    expect(listRunNames()).toEqual(["Run 0"]);
  });

  test("the vehicle filter clears when its vehicle is deleted", async () => {
    await launchWithRuns({}, { vehicleId: "daily" });
    await chooseFilter("All vehicles", "Daily");

    await navigateTo("/vehicle/daily");
    await pressButton("Delete vehicle");
    await pressDialogButton("Delete");
    await navigateTo("/results");

    expect(listRunNames()).toEqual(["Run 0"]);
  });

  test("the range filter clears when its last run is deleted", async () => {
    await launchWithRuns({}, { toSpeed: 200 });
    await chooseFilter("All ranges", "0–200 km/h");

    await deleteWithScreenReader("Run 1");

    expect(listRunNames()).toEqual(["Run 0"]);
  });

  test("one vehicle and one range show the times by date", async () => {
    await launchWithRuns({ durationMs: 5000 }, { durationMs: 6000 });
    await chooseFilter("All vehicles", "Track car");
    expect(screen.queryByText("Times by date")).toBeNull();

    await chooseFilter("All ranges", "0–100 km/h");

    expect(screen.getByRole("img", { name: /from 6.00\ss on .* to 5.00\ss on/ })).toBeVisible();
  });
});

describe("deleting one run", () => {
  test("Undo restores the run with its samples", async () => {
    const app = await launchWithRuns({}, {});
    const sampleCount = await app.database.$count(samples);
    await deleteWithScreenReader("Run 0");
    expect(listRunNames()).toEqual(["Run 1"]);

    await pressButton("Undo");

    expect(listRunNames()).toEqual(["Run 0", "Run 1"]);
    expect(await app.database.$count(samples)).toBe(sampleCount);
  });

  test("a failed deletion keeps the run and names the cause", async () => {
    const app = await launchWithRuns({});
    await app.connection.executeScript("PRAGMA query_only = ON");

    await deleteWithScreenReader("Run 0");

    expect(screen.getByText(/readonly database/)).toBeVisible();
    expect(listRunNames()).toEqual(["Run 0"]);
  });
});

describe("selection", () => {
  test("a long press selects the run", async () => {
    await launchWithRuns({}, {});

    fireEvent(getRow("Run 1"), "longPress");

    expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Run 1/);
  });

  test("Select all includes matching runs that are not loaded", async () => {
    await launchWithRuns(...Array(120).fill({}), { toSpeed: 200 });
    await chooseFilter("All ranges", "0–100 km/h");
    await selectRuns();

    await pressButton("Select all");

    expect(screen.getByText("120 selected")).toBeVisible();
  });

  test("Delete removes the selected runs after confirmation", async () => {
    const app = await launchWithRuns({}, {}, {});
    await selectRuns("Run 0", "Run 2");
    await pressButton("Delete");
    expect(await app.database.$count(runs)).toBe(3);

    await pressDialogButton("Delete");

    expect(listRunNames()).toEqual(["Run 1"]);
    expect(screen.getByText("2 runs deleted")).toBeVisible();
  });

  test("Compare opens with two complete runs", async () => {
    await launchWithRuns({}, {});
    await selectRuns("Run 1", "Run 0");

    await pressButton("Compare");

    expect(screen).toHavePathname("/compare");
  });

  test.each([1, 5])("Compare refuses %i runs and states the limits", async (runCount) => {
    await launchWithRuns(...Array(runCount).fill({}));
    await selectRuns();
    await pressButton("Select all");

    await pressButton("Compare");

    expect(screen.getByText("Select 2 to 4 runs to compare.")).toBeVisible();
    expect(screen).toHavePathname("/results");
  });

  test("Compare refuses an aborted run", async () => {
    await launchWithRuns({}, ABORTED);
    await selectRuns("Run 0", "Run 1");

    await pressButton("Compare");

    expect(screen.getByText(/Aborted runs can’t be compared/)).toBeVisible();
    expect(screen).toHavePathname("/results");
  });

  test("leaving Results ends the selection", async () => {
    await launchWithRuns({});
    await selectRuns("Run 0");

    await navigateTo("/vehicles");
    await navigateTo("/results");

    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  if (Platform.OS === "android") {
    test("the back button ends the selection", async () => {
      await launchWithRuns({});
      const addEventListener = jest.spyOn(BackHandler, "addEventListener");
      await selectRuns("Run 0");

      const [, handleBack] = addEventListener.mock.lastCall!;
      act(() => void handleBack());

      expect(screen.queryByRole("checkbox")).toBeNull();
    });
  }
});
