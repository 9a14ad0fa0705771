import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from "drizzle-orm";
import type { SpeedRange } from "@/timing/speed-range";
import type { Database } from "../client";
import { runGroups, runs, type Run } from "../schema";

export interface RunListItem extends Run {
  /** True for the best time of its vehicle, range and rollout. */
  isBest: boolean;
}

export interface RunFilter {
  vehicleId?: string;
  range?: SpeedRange;
}

/** The sort key of the last run of the previous page. */
export type RunCursor = Pick<Run, "startedAt" | "id">;

export type RunTime = Pick<Run, "startedAt" | "durationMs" | "rolloutFt">;

/** The order of the date indexes. The id breaks ties, so that a cursor skips no run. */
export const NEWEST_FIRST = [desc(runs.startedAt), desc(runs.id)];

export function createFilterCondition(
  { vehicleId, range }: RunFilter,
  table: typeof runs | typeof runGroups = runs,
): SQL | undefined {
  return and(
    vehicleId === undefined ? undefined : eq(table.vehicleId, vehicleId),
    range &&
      and(
        eq(table.fromSpeed, range.fromSpeed),
        eq(table.toSpeed, range.toSpeed),
        eq(table.unit, range.unit),
      ),
  );
}

/** Returns the newest runs first, without their samples, starting after `cursor`. */
export function listRuns(
  database: Database,
  filter: RunFilter,
  limit: number,
  cursor?: RunCursor,
): Promise<RunListItem[]> {
  return database
    .select({
      ...getTableColumns(runs),
      isBest: sql`${runGroups.bestRunId} IS NOT NULL`.mapWith(Boolean),
    })
    .from(runs)
    .leftJoin(runGroups, eq(runGroups.bestRunId, runs.id))
    .where(
      and(
        createFilterCondition(filter),
        cursor && sql`(${runs.startedAt}, ${runs.id}) < (${cursor.startedAt}, ${cursor.id})`,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

/** Returns the id of every matching run, newest first. */
export async function listRunIds(database: Database, filter: RunFilter): Promise<string[]> {
  const rows = await database
    .select({ id: runs.id })
    .from(runs)
    .where(createFilterCondition(filter))
    .orderBy(...NEWEST_FIRST);
  return rows.map(({ id }) => id);
}

/** Returns the best run of each matching vehicle, range and rollout, ordered by range. */
export async function listBestRuns(database: Database, filter: RunFilter): Promise<RunListItem[]> {
  const bestRunIds = database
    .select({ id: runGroups.bestRunId })
    .from(runGroups)
    .where(createFilterCondition(filter, runGroups));
  const bestRuns = await database
    .select()
    .from(runs)
    .where(inArray(runs.id, bestRunIds))
    .orderBy(runs.unit, runs.direction, runs.fromSpeed, runs.toSpeed, runs.rolloutFt);
  return bestRuns.map((run) => ({ ...run, isBest: true }));
}

/**
 * Returns the times of at most `limit` recent runs that can hold a best time, oldest first. Times
 * with different rollouts are not comparable, so only those with the newest run's are returned.
 */
export async function listRecentTimes(
  database: Database,
  filter: Required<RunFilter>,
  limit: number,
): Promise<RunTime[]> {
  const { startedAt, durationMs, rolloutFt } = runs;
  // The view is defined in drizzle/0001_run_group_triggers.sql.
  const isRanked = sql`EXISTS (SELECT 1 FROM ranked_runs WHERE ranked_runs.id = ${runs.id})`;
  const times = await database
    .select({ startedAt, durationMs, rolloutFt })
    .from(runs)
    .where(and(createFilterCondition(filter), isRanked))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return times.filter((time) => time.rolloutFt === times[0].rolloutFt).reverse();
}

export async function findLastCompleteRun(
  database: Database,
  filter: RunFilter,
): Promise<Run | null> {
  const [run] = await database
    .select()
    .from(runs)
    // The unary plus keeps SQLite from choosing the duration index, which would sort every match.
    .where(and(createFilterCondition(filter), sql`+${runs.status} = 'complete'`))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return run ?? null;
}

export async function updateRunText(
  database: Database,
  id: string,
  changes: Partial<Pick<Run, "name" | "note">>,
): Promise<void> {
  await database.update(runs).set(changes).where(eq(runs.id, id));
}

/** Binds the ids as one JSON array, so their number is not subject to SQLite's parameter limit. */
export function createIdCondition(runIds: string[]): SQL {
  return sql`${runs.id} IN (SELECT value FROM json_each(${JSON.stringify(runIds)}))`;
}

export async function listExistingRunIds(database: Database, runIds: string[]): Promise<string[]> {
  const rows = await database.select({ id: runs.id }).from(runs).where(createIdCondition(runIds));
  return rows.map(({ id }) => id);
}

/** Deletes the runs with their traces and samples, in one statement. */
export async function deleteRuns(database: Database, runIds: string[]): Promise<void> {
  await database.delete(runs).where(createIdCondition(runIds));
}
