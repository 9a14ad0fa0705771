import { and, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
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

function createFilterCondition({ vehicleId, range }: RunFilter): SQL | undefined {
  return and(
    vehicleId === undefined ? undefined : eq(runs.vehicleId, vehicleId),
    range &&
      and(
        eq(runs.fromSpeed, range.fromSpeed),
        eq(runs.toSpeed, range.toSpeed),
        eq(runs.unit, range.unit),
      ),
  );
}

/** Returns the newest runs first, without their samples. */
export function listRuns(
  database: Database,
  filter: RunFilter,
  limit: number,
): Promise<RunListItem[]> {
  return database
    .select({
      ...getTableColumns(runs),
      isBest: sql`${runGroups.bestRunId} IS NOT NULL`.mapWith(Boolean),
    })
    .from(runs)
    .leftJoin(runGroups, eq(runGroups.bestRunId, runs.id))
    .where(createFilterCondition(filter))
    .orderBy(desc(runs.startedAt), desc(runs.id))
    .limit(limit);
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
    .orderBy(desc(runs.startedAt), desc(runs.id))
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

/** Matches any number of ids with one bound parameter. */
function createIdCondition(runIds: string[]): SQL {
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
