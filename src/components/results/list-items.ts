import { isSameDay } from "date-fns/isSameDay";
import type { RunListItem } from "@/database/queries/runs";
import type { Vehicle } from "@/database/schema";

export type ListItem = { key: string } & (
  | { type: "day"; startedAt: string }
  | { type: "vehicle"; name: string }
  | { type: "run"; run: RunListItem; isNested: boolean }
  | { type: "abortedRuns"; runs: RunListItem[]; isExpanded: boolean }
);

function groupAdjacentRuns(
  runs: RunListItem[],
  isSameGroup: (first: RunListItem, second: RunListItem) => boolean,
): RunListItem[][] {
  const groups: RunListItem[][] = [];
  for (const run of runs) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isSameGroup(lastGroup[0], run)) lastGroup.push(run);
    else groups.push([run]);
  }
  return groups;
}

function createRunItem(run: RunListItem, isNested = false): ListItem {
  return { type: "run", key: run.id, run, isNested };
}

function createAbortedItems(runs: RunListItem[], expandedRunIds: ReadonlySet<string>): ListItem[] {
  // Any member keeps the group expanded, so it survives a deletion or a further page.
  const isExpanded = runs.some((run) => expandedRunIds.has(run.id));
  return [
    { type: "abortedRuns", key: `aborted-${runs[0].id}`, runs, isExpanded },
    ...(isExpanded ? runs.map((run) => createRunItem(run, true)) : []),
  ];
}

/** Adds a header for each local day and collapses the consecutive aborted runs within it. */
export function createDayItems(
  runs: RunListItem[],
  expandedRunIds: ReadonlySet<string>,
): ListItem[] {
  const days = groupAdjacentRuns(runs, (first, second) =>
    isSameDay(first.startedAt, second.startedAt),
  );
  return days.flatMap((dayRuns): ListItem[] => {
    const { startedAt } = dayRuns[0];
    const rows = groupAdjacentRuns(
      dayRuns,
      (first, second) => first.status === "aborted" && second.status === "aborted",
    );
    return [
      { type: "day", key: new Date(startedAt).toDateString(), startedAt },
      ...rows.flatMap((rowRuns) =>
        rowRuns.length > 1
          ? createAbortedItems(rowRuns, expandedRunIds)
          : createRunItem(rowRuns[0]),
      ),
    ];
  });
}

/** Adds a header for each vehicle that has runs. */
export function createVehicleItems(runs: RunListItem[], vehicles: Vehicle[]): ListItem[] {
  return vehicles.flatMap(({ id, name }): ListItem[] => {
    const items = runs.filter((run) => run.vehicleId === id).map((run) => createRunItem(run));
    return items.length > 0 ? [{ type: "vehicle", key: id, name }, ...items] : [];
  });
}
