import {
  createRunWithoutPositions,
  createTestRun,
  openDatabaseWithRuns,
} from "../../../test/support/file-fixtures";
import { countRunsWithPositions, listSelectedRuns } from "./run-selection";

test("counts only the selected runs that have a position", async () => {
  const records = [createTestRun(), createRunWithoutPositions(), createTestRun()];
  const database = await openDatabaseWithRuns(records);

  expect(await countRunsWithPositions(database, [records[0].run.id, records[1].run.id])).toBe(1);
});

test("accepts more ids than SQLite has parameters", async () => {
  const record = createTestRun();
  const database = await openDatabaseWithRuns([record]);
  const unknownIds = Array.from({ length: 40_000 }, (_, index) => `unknown-${index}`);

  expect(await countRunsWithPositions(database, [...unknownIds, record.run.id])).toBe(1);
});

test("lists runs in the order of the ids", async () => {
  const database = await openDatabaseWithRuns(["a", "b", "c"].map((id) => createTestRun({ id })));

  const runs = await listSelectedRuns(database, ["b", "c", "a"]);

  expect(runs.map((run) => run.id)).toEqual(["b", "c", "a"]);
});
