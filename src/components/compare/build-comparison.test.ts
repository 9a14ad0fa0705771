import type { Run } from "@/database/schema";
import { createLinearRunRecord } from "../../../test/support/run-fixtures";
import { buildComparison } from "./build-comparison";
import { getDeltaPoints, getGPoints, getSpeedPoints } from "./comparison-curves";
import { listComparisonNotes } from "./comparison-notes";
import { listSplitRows } from "./comparison-splits";

function createRun(overrides: Partial<Run> = {}) {
  const { run, trace } = createLinearRunRecord({ vehicleId: "v", durationMs: 5000, ...overrides });
  return { ...run, trace, vehicleName: "Track car" };
}

/** A 0-100 km/h run that ended at 50 km/h. */
function createAbortedRun() {
  const run = createRun({ status: "aborted", abortReason: "disconnect", uncertaintyMs: null });
  return { ...run, durationMs: 2500, trace: run.trace.filter(({ tMs }) => tMs <= 2500) };
}

const compareRuns = (...overrides: Partial<Run>[]) => buildComparison(overrides.map(createRun));

describe("results", () => {
  test("a delta equals the difference of the displayed times", () => {
    const { entries } = compareRuns({ durationMs: 5004 }, { durationMs: 5506 });

    expect(entries[1].delta.durationMs).toBe(510);
  });

  test("runs in different units are measured over the speeds they share", () => {
    const { sharedRange, entries } = compareRuns({}, { toSpeed: 60, unit: "mph" });

    expect(sharedRange.toSpeed).toBeCloseTo(96.56, 2);
    expect(entries.map(({ result }) => result.durationMs)).toEqual([4830, 5000]);
  });

  test("the stored uncertainty is not reported for a part of a run", () => {
    const { entries } = compareRuns({}, { toSpeed: 200 });

    expect(entries.map(({ uncertaintyMs }) => uncertaintyMs)).toEqual([40, null]);
  });

  test("runs without a shared range keep their own times and have no delta", () => {
    const { entries } = compareRuns({}, { fromSpeed: 100, toSpeed: 200, durationMs: 9000 });

    expect(entries[1]).toMatchObject({ result: { durationMs: 9000 }, delta: null });
  });

  test("an aborted run has no result for a range that it did not finish", () => {
    const { entries } = buildComparison([createRun(), createAbortedRun()]);

    expect(entries[1]).toMatchObject({ result: null, delta: null });
  });
});

describe("notes", () => {
  test.each([
    ["identical settings", {}, []],
    ["a difference below the uncertainty", { durationMs: 5030 }, ["withinUncertainty"]],
    ["an unknown uncertainty", { durationMs: 5030, uncertaintyMs: null }, []],
    ["different sources", { source: "obd" }, ["sources"]],
    ["different rollout", { rolloutFt: 1 }, ["rollout"]],
    ["different ranges", { toSpeed: 200 }, ["sharedRange"]],
    ["a quality flag", { qualityFlags: ["poorAccuracy"] }, ["flagged"]],
  ])("lists the notes for %s", (_, overrides, expectedNotes) => {
    const comparison = compareRuns({}, { durationMs: 6000, ...overrides });

    expect(listComparisonNotes(comparison)).toEqual(expectedNotes);
  });

  test("omits the rollout note when the shared range has a rolling start", () => {
    const comparison = compareRuns({ rolloutFt: 1 }, { fromSpeed: 80, toSpeed: 120 });

    expect(listComparisonNotes(comparison)).toEqual(["sharedRange"]);
  });
});

describe("splits", () => {
  test("marks the fastest run of a split", () => {
    const { entries, sharedRange } = compareRuns({}, { durationMs: 4000 });

    const [row] = listSplitRows(entries, sharedRange);

    expect(row.cells.map(({ isFastest }) => isFastest)).toEqual([false, true]);
  });

  test("marks no run when all are equal", () => {
    const { entries, sharedRange } = compareRuns({}, {});

    const [row] = listSplitRows(entries, sharedRange);

    expect(row.cells.map(({ isFastest }) => isFastest)).toEqual([false, false]);
  });

  test("merges rows to respect maxRowCount and still ends at the target speed", () => {
    const { entries, sharedRange } = compareRuns({ toSpeed: 210 });

    const rows = listSplitRows(entries, sharedRange, 5);

    expect(rows.map(({ range }) => range.toSpeed)).toEqual([60, 120, 180, 210]);
  });
});

describe("curves", () => {
  test("a speed curve is cut to the shared range and starts at 0 s", () => {
    const { entries } = compareRuns({}, { fromSpeed: 80, toSpeed: 120 });

    const points = getSpeedPoints(entries[0], "kmh");

    expect(points[0]).toEqual({ x: 0, y: expect.closeTo(80) });
    expect(points.at(-1)).toEqual({ x: expect.closeTo(1), y: expect.closeTo(100) });
  });

  test("braking g is positive", () => {
    const { entries } = compareRuns({ fromSpeed: 100, toSpeed: 0 });

    expect(getGPoints(entries[0])[0].y).toBeCloseTo(0.567, 2);
  });

  test("a delta curve ends at the difference of the times", () => {
    const { entries } = compareRuns({}, { durationMs: 4000 });

    expect(getDeltaPoints(entries[1], entries[0]).at(-1)).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(-1),
    });
  });
});
