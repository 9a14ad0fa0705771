import { createTestRun, openDatabaseWithRuns } from "../../../test/support/file-fixtures";
import type { Run } from "../schema";
import { listCompareCandidates } from "./compare-candidates";

const ZERO_TO_100_KMH = { fromSpeed: 0, toSpeed: 100, unit: "kmh" } as const;

/** Stores the runs one minute apart, oldest first. Each id is the run's index. */
function openWithRuns(runs: Partial<Run>[]) {
  return openDatabaseWithRuns(
    runs.map((run, index) =>
      createTestRun({ id: `${index}`, startedAt: new Date(index * 60_000).toISOString(), ...run }),
    ),
  );
}

const getIds = (runs: Run[]) => runs.map(({ id }) => Number(id));

test("divides the runs by whether they have the range", async () => {
  const database = await openWithRuns([{}, { toSpeed: 60 }, { unit: "mph" }, { rolloutFt: 1 }]);

  const { sameRangeRuns, otherRuns } = await listCompareCandidates(database, ZERO_TO_100_KMH, []);

  expect([getIds(sameRangeRuns), getIds(otherRuns)]).toEqual([
    [3, 0],
    [2, 1],
  ]);
});

test("omits aborted and excluded runs", async () => {
  const database = await openWithRuns([{}, { status: "aborted", abortReason: "reversal" }, {}]);

  const { sameRangeRuns } = await listCompareCandidates(database, ZERO_TO_100_KMH, ["2"]);

  expect(getIds(sameRangeRuns)).toEqual([0]);
});

test("returns the 15 newest runs across all ranges when range is null", async () => {
  const database = await openWithRuns(
    Array.from({ length: 40 }, (_, index) => ({ toSpeed: index % 2 === 0 ? 100 : 60 })),
  );

  const { otherRuns } = await listCompareCandidates(database, null, []);

  expect(getIds(otherRuns)).toEqual(Array.from({ length: 15 }, (_, index) => 39 - index));
});
