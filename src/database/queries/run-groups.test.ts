import {
  createTestRun,
  openDatabaseWithRuns,
  TEST_VEHICLE,
} from "../../../test/support/file-fixtures";
import { createVehicle } from "../../../test/support/run-fixtures";
import type { Run } from "../schema";
import { listRunGroups } from "./run-groups";
import { insertRunRecord } from "./run-records";
import { deleteRuns } from "./runs";
import { deleteVehicle, insertActiveVehicle } from "./vehicles";

const FAST_RUN = { id: "fast", durationMs: 5000 };
const SLOW_RUN = { id: "slow", durationMs: 6000 };

function openWithRuns(...runs: Partial<Run>[]) {
  return openDatabaseWithRuns(runs.map((run) => createTestRun(run)));
}

test.each([
  { order: "first", runs: [FAST_RUN, SLOW_RUN] },
  { order: "last", runs: [SLOW_RUN, FAST_RUN] },
])("the fastest run is the best when it is inserted $order", async ({ runs }) => {
  const database = await openWithRuns(...runs);

  expect(await listRunGroups(database)).toMatchObject([{ runCount: 2, bestRun: FAST_RUN }]);
});

test.each<Partial<Run>>([{ fromSpeed: 50 }, { toSpeed: 200 }, { unit: "mph" }, { rolloutFt: 1 }])(
  "a run with %j forms its own group",
  async (difference) => {
    const database = await openWithRuns({}, difference);

    expect(await listRunGroups(database)).toMatchObject([{ runCount: 1 }, { runCount: 1 }]);
  },
);

test.each<Partial<Run>>([
  { status: "aborted" },
  { qualityFlags: ["fewSamples"] },
  { qualityFlags: ["poorAccuracy", "wheelSlip"] },
])("a run with %j is counted but is not the best", async (defect) => {
  const database = await openWithRuns(defect);

  expect(await listRunGroups(database)).toMatchObject([{ runCount: 1, bestRun: null }]);
});

test("a run flagged only for accuracy can be the best", async () => {
  const database = await openWithRuns(SLOW_RUN, { ...FAST_RUN, qualityFlags: ["poorAccuracy"] });

  expect(await listRunGroups(database)).toMatchObject([{ bestRun: FAST_RUN }]);
});

test("the earlier run wins a tie, regardless of insertion order", async () => {
  const database = await openWithRuns(
    { id: "later", startedAt: "2027-01-10T10:00:00.000Z" },
    { id: "earlier", startedAt: "2027-01-09T10:00:00.000Z" },
  );

  expect(await listRunGroups(database)).toMatchObject([{ bestRun: { id: "earlier" } }]);
});

test("deleting the best run promotes the next fastest", async () => {
  const database = await openWithRuns(FAST_RUN, SLOW_RUN, { durationMs: 7000 });

  await deleteRuns(database, [FAST_RUN.id]);

  expect(await listRunGroups(database)).toMatchObject([{ runCount: 2, bestRun: SLOW_RUN }]);
});

test("deleting every run of a group removes the group", async () => {
  const database = await openWithRuns(FAST_RUN, SLOW_RUN, { toSpeed: 200 });

  await deleteRuns(database, [FAST_RUN.id, SLOW_RUN.id]);

  expect(await listRunGroups(database)).toMatchObject([{ toSpeed: 200 }]);
});

test("deleting a vehicle removes only its groups", async () => {
  const database = await openWithRuns(FAST_RUN, { toSpeed: 200 });
  await insertActiveVehicle(database, createVehicle({ id: "other" }));
  await insertRunRecord(database, createTestRun({ ...SLOW_RUN, vehicleId: "other" }));

  await deleteVehicle(database, TEST_VEHICLE.id);

  expect(await listRunGroups(database)).toMatchObject([
    { vehicleId: "other", runCount: 1, bestRun: SLOW_RUN },
  ]);
});
