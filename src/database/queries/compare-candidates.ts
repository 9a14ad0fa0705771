import { and, desc, eq, notInArray, sql, type SQL } from "drizzle-orm";
import type { SpeedRange } from "@/timing/speed-range";
import type { Database } from "../client";
import { runs, type Run } from "../schema";

const MAX_SECTION_RUN_COUNT = 15;

export interface CompareCandidates {
  sameRangeRuns: Run[];
  otherRuns: Run[];
  /** True if a list reached its limit, so older runs may exist. */
  isTruncated: boolean;
}

/** Returns the newest complete runs other than `excludedIds`, divided by whether they have `range`. */
export async function listCompareCandidates(
  database: Database,
  range: SpeedRange | null,
  excludedIds: string[],
): Promise<CompareCandidates> {
  const listCompleteRuns = (condition?: SQL): Promise<Run[]> =>
    database
      .select()
      .from(runs)
      // The unary plus keeps SQLite from choosing the duration index, which would sort every match.
      .where(and(condition, notInArray(runs.id, excludedIds), sql`+${runs.status} = 'complete'`))
      .orderBy(desc(runs.startedAt), desc(runs.id))
      .limit(MAX_SECTION_RUN_COUNT);

  const hasRange =
    range &&
    and(
      eq(runs.fromSpeed, range.fromSpeed),
      eq(runs.toSpeed, range.toSpeed),
      eq(runs.unit, range.unit),
    );
  const sameRangeRuns = hasRange ? await listCompleteRuns(hasRange) : [];
  const otherRuns = await listCompleteRuns(hasRange ? sql`NOT ${hasRange}` : undefined);
  return {
    sameRangeRuns,
    otherRuns,
    isTruncated: Math.max(sameRangeRuns.length, otherRuns.length) === MAX_SECTION_RUN_COUNT,
  };
}
