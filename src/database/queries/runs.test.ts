import {
  createTestRun,
  openDatabaseWithRuns,
  TEST_VEHICLE,
} from "../../../test/support/file-fixtures";
import { openMemoryConnection, openMemoryDatabase } from "../../../test/support/memory-database";
import { createVehicle } from "../../../test/support/run-fixtures";
import type { Database } from "../client";
import { samples, type Run } from "../schema";
import { listRunGroups } from "./run-groups";
import { insertRunRecord } from "./run-records";
import {
  deleteRuns,
  findLastCompleteRun,
  listBestRuns,
  listRecentTimes,
  listRunIds,
  listRuns,
} from "./runs";
import { insertActiveVehicle } from "./vehicles";

const range = { fromSpeed: 0, toSpeed: 100, unit: "kmh" } as const;
const vehicleId = TEST_VEHICLE.id;
const ABORTED = { status: "aborted", abortReason: "disconnect" } as const;

/** Each run starts one minute after the previous one, unless it sets `startedAt`. */
function openWithRuns(...runs: Partial<Run>[]) {
  return openDatabaseWithRuns(
    runs.map((run, index) =>
      createTestRun({ startedAt: new Date(index * 60_000).toISOString(), ...run }),
    ),
  );
}

const getIds = (runs: { id: string }[]) => runs.map((run) => run.id);

describe("listRuns", () => {
  test("returns the newest runs up to the limit", async () => {
    const database = await openWithRuns({ id: "c" }, { id: "a" }, { id: "b" });

    expect(getIds(await listRuns(database, {}, 2))).toEqual(["b", "a"]);
  });

  test("continues after the cursor when start times are equal", async () => {
    const startedAt = "2027-01-10T14:32:00.000Z";
    const database = await openWithRuns(
      { id: "z" },
      ...["a", "b", "c"].map((id) => ({ id, startedAt })),
    );

    const firstPage = await listRuns(database, {}, 2);
    const secondPage = await listRuns(database, {}, 2, firstPage[1]);

    expect(getIds([...firstPage, ...secondPage])).toEqual(["c", "b", "a", "z"]);
  });

  test("filters by vehicle", async () => {
    const database = await openWithRuns({ id: "match" });
    await insertActiveVehicle(database, createVehicle({ id: "other" }));
    await insertRunRecord(database, createTestRun({ vehicleId: "other" }));

    expect(getIds(await listRuns(database, { vehicleId }, 10))).toEqual(["match"]);
  });

  test("filters by both speeds and the unit of a range", async () => {
    const database = await openWithRuns(
      { id: "match" },
      { fromSpeed: 50 },
      { toSpeed: 200 },
      { unit: "mph" },
    );

    expect(getIds(await listRuns(database, { range }, 10))).toEqual(["match"]);
  });

  test("marks only the best run", async () => {
    const database = await openWithRuns({ id: "best", durationMs: 5000 }, { durationMs: 6000 });

    const runs = await listRuns(database, {}, 10);

    expect(getIds(runs.filter((run) => run.isBest))).toEqual(["best"]);
  });
});

test("listRunIds returns the matching ids, newest first", async () => {
  const database = await openWithRuns({ id: "old" }, { toSpeed: 200 }, { id: "new" });

  expect(await listRunIds(database, { range })).toEqual(["new", "old"]);
});

describe("listBestRuns", () => {
  test("returns one run for each range and rollout", async () => {
    const database = await openWithRuns(
      { id: "braking", fromSpeed: 100, toSpeed: 0 },
      { id: "rollout", rolloutFt: 1, durationMs: 4700 },
      { id: "standing", durationMs: 5000 },
      { durationMs: 6000 },
    );

    expect(getIds(await listBestRuns(database, {}))).toEqual(["standing", "rollout", "braking"]);
  });

  test("applies the filter", async () => {
    const database = await openWithRuns({ id: "match" }, { toSpeed: 200 });

    expect(getIds(await listBestRuns(database, { vehicleId, range }))).toEqual(["match"]);
  });

  test("omits a range that has only aborted runs", async () => {
    const database = await openWithRuns(ABORTED);

    expect(await listBestRuns(database, {})).toEqual([]);
  });
});

describe("listRecentTimes", () => {
  async function listDurations(database: Database, limit = 10) {
    const times = await listRecentTimes(database, { vehicleId, range }, limit);
    return times.map((time) => time.durationMs);
  }

  test("returns the newest times up to the limit, oldest first", async () => {
    const database = await openWithRuns(
      { durationMs: 7000 },
      { durationMs: 5000 },
      { durationMs: 6000 },
    );

    expect(await listDurations(database, 2)).toEqual([5000, 6000]);
  });

  test("keeps only the rollout of the newest run", async () => {
    const database = await openWithRuns({ durationMs: 5000 }, { durationMs: 4700, rolloutFt: 1 });

    expect(await listDurations(database)).toEqual([4700]);
  });

  test("omits runs that cannot hold a best time", async () => {
    const database = await openWithRuns({ durationMs: 5000 }, ABORTED, {
      qualityFlags: ["wheelSlip"],
    });

    expect(await listDurations(database)).toEqual([5000]);
  });
});

test("findLastCompleteRun skips a newer aborted run", async () => {
  const database = await openWithRuns({}, { id: "last" }, ABORTED);

  expect(await findLastCompleteRun(database, { vehicleId, range })).toMatchObject({ id: "last" });
});

test("deleteRuns deletes the samples of only the given runs", async () => {
  const database = await openWithRuns({ id: "a" }, { id: "b" }, { id: "c" });

  await deleteRuns(database, ["a", "c"]);

  const rows = await database.selectDistinct({ id: samples.runId }).from(samples);
  expect(getIds(rows)).toEqual(["b"]);
});

describe("query plans", () => {
  const cursor = { startedAt: "2027-01-10T14:32:00.000Z", id: "a" };
  const FILTER_INDEXES = [
    { filter: {}, index: "runs_by_date" },
    { filter: { vehicleId }, index: "runs_by_vehicle" },
    { filter: { range }, index: "runs_by_range" },
    { filter: { vehicleId, range }, index: "runs_by_vehicle_and_range" },
  ];

  /** Returns the plan of the statement that `executeQuery` sends, one step a line. */
  async function explainQuery(executeQuery: (database: Database) => Promise<unknown>) {
    const connection = await openMemoryConnection();
    const database = await openMemoryDatabase(connection);
    const queryRows = jest.spyOn(connection, "queryRows");
    await executeQuery(database);
    const [sql, parameters] = queryRows.mock.calls[0];
    const steps = await connection.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    return steps.map((step) => step.at(-1)).join("\n");
  }

  function expectOrderedByIndex(plan: string, index: string) {
    expect(plan).toMatch(new RegExp(`runs USING (COVERING )?INDEX ${index}\\b`));
    expect(plan).not.toContain("TEMP B-TREE");
  }

  test.each(FILTER_INDEXES)(
    "the first page reads $index without sorting",
    async ({ filter, index }) => {
      expectOrderedByIndex(await explainQuery((database) => listRuns(database, filter, 50)), index);
    },
  );

  test.each(FILTER_INDEXES)(
    "a later page seeks to the cursor in $index",
    async ({ filter, index }) => {
      const plan = await explainQuery((database) => listRuns(database, filter, 50, cursor));

      expectOrderedByIndex(plan, index);
      expect(plan).toContain("(started_at,id)<(?,?)");
    },
  );

  test.each(FILTER_INDEXES)(
    "listRunIds reads $index without sorting",
    async ({ filter, index }) => {
      expectOrderedByIndex(await explainQuery((database) => listRunIds(database, filter)), index);
    },
  );

  test.each(FILTER_INDEXES)("listBestRuns looks runs up by id for $filter", async ({ filter }) => {
    const plan = await explainQuery((database) => listBestRuns(database, filter));

    expect(plan).toMatch(/SEARCH runs USING INDEX \w+ \(id=\?\)/);
  });

  test("listRunGroups looks runs up by id", async () => {
    expect(await explainQuery(listRunGroups)).toMatch(/SEARCH runs USING INDEX \w+ \(id=\?\)/);
  });

  test("listRecentTimes reads the date index without sorting", async () => {
    const plan = await explainQuery((database) =>
      listRecentTimes(database, { vehicleId, range }, 30),
    );

    expectOrderedByIndex(plan, "runs_by_vehicle_and_range");
  });

  test("findLastCompleteRun reads the date index without sorting", async () => {
    const plan = await explainQuery((database) =>
      findLastCompleteRun(database, { vehicleId, range }),
    );

    expectOrderedByIndex(plan, "runs_by_vehicle_and_range");
  });
});
