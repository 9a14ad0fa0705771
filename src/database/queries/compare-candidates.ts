import { and, eq, getTableColumns, inArray, not, notInArray, sql, type SQL } from "drizzle-orm";
import type { SpeedRange } from "@/timing/speed-range";
import type { Database } from "../client";
import { runGroups, runs, type Run } from "../schema";
import { createFilterCondition, NEWEST_FIRST } from "./runs";

const MAX_SECTION_RUN_COUNT = 15;

export interface CompareCandidates {
  sameRangeRuns: Run[];
  otherRuns: Run[];
  /** True if a list reached its limit, so older runs may exist. */
  isTruncated: boolean;
}

/**
 * Returns the newest complete runs of the ranges in `run_groups` that match `rangeCondition`. It
 * merges the newest runs of each range, because one scan by date would read every run of the
 * other ranges on its way to an old match.
 */
function listCompleteRuns(
  database: Database,
  rangeCondition: SQL,
  excludedIds: string[],
): Promise<Run[]> {
  const { fromSpeed, toSpeed, unit } = runGroups;
  const ranges = database
    .selectDistinct({ fromSpeed, toSpeed, unit })
    .from(runGroups)
    .where(rangeCondition)
    .as("ranges");
  const newestIdsOfRange = database
    .select({ id: runs.id })
    .from(runs)
    .where(
      and(
        eq(runs.fromSpeed, ranges.fromSpeed),
        eq(runs.toSpeed, ranges.toSpeed),
        eq(runs.unit, ranges.unit),
        eq(runs.status, "complete"),
        notInArray(runs.id, excludedIds),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(MAX_SECTION_RUN_COUNT);

  return (
    database
      .select(getTableColumns(runs))
      .from(ranges)
      // CROSS JOIN makes SQLite loop over the ranges first.
      .crossJoin(runs)
      .where(inArray(runs.id, newestIdsOfRange))
      .orderBy(...NEWEST_FIRST)
      .limit(MAX_SECTION_RUN_COUNT)
  );
}

/** Returns the newest complete runs other than `excludedIds`, divided by whether they have `range`. */
export async function listCompareCandidates(
  database: Database,
  range: SpeedRange | null,
  excludedIds: string[],
): Promise<CompareCandidates> {
  const hasRange = (range && createFilterCondition({ range }, runGroups)) ?? sql`FALSE`;
  const sameRangeRuns = await listCompleteRuns(database, hasRange, excludedIds);
  const otherRuns = await listCompleteRuns(database, not(hasRange), excludedIds);
  return {
    sameRangeRuns,
    otherRuns,
    isTruncated: Math.max(sameRangeRuns.length, otherRuns.length) === MAX_SECTION_RUN_COUNT,
  };
}
