import { createLinearRunRecord } from "../../../test/support/run-fixtures";
import { createDayItems } from "./list-items";

function createRun(id: string, status: "complete" | "aborted", localTime = "2027-01-10T12:00") {
  const startedAt = new Date(localTime).toISOString();
  return {
    ...createLinearRunRecord({ id, vehicleId: "car", status, startedAt }).run,
    isBest: false,
  };
}

function listItemTypes(runs: ReturnType<typeof createRun>[], expandedRunIds: string[] = []) {
  return createDayItems(runs, new Set(expandedRunIds)).map((item) => item.type);
}

test("starts a new day at local midnight", () => {
  const runs = [
    createRun("a", "complete", "2027-01-10T23:59"),
    createRun("b", "complete", "2027-01-10T00:00"),
    createRun("c", "complete", "2027-01-09T23:59"),
  ];

  expect(listItemTypes(runs)).toEqual(["day", "run", "run", "day", "run"]);
});

test("collapses only the aborted runs that are consecutive", () => {
  const runs = [
    createRun("a", "aborted"),
    createRun("b", "complete"),
    createRun("c", "aborted"),
    createRun("d", "aborted"),
  ];

  expect(listItemTypes(runs)).toEqual(["day", "run", "run", "abortedRuns"]);
});

test("does not collapse aborted runs across days", () => {
  const runs = [createRun("a", "aborted"), createRun("b", "aborted", "2027-01-09T12:00")];

  expect(listItemTypes(runs)).toEqual(["day", "run", "day", "run"]);
});

test("keeps a group expanded when it gains a run", () => {
  const runs = ["new", "a", "b"].map((id) => createRun(id, "aborted"));

  expect(listItemTypes(runs, ["a", "b"])).toEqual(["day", "abortedRuns", "run", "run", "run"]);
});
