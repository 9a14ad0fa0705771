import { eq, getTableColumns, inArray } from "drizzle-orm";
import type { TracePoint } from "@/timing/types";
import type { Database } from "../client";
import { runs, runTraces, vehicles, type Run } from "../schema";

export interface RunWithTrace extends Run {
  vehicleName: string;
  trace: TracePoint[];
}

/** Returns the runs that exist, in the order of `runIds`. */
export async function listRunsWithTraces(
  database: Database,
  runIds: string[],
): Promise<RunWithTrace[]> {
  const rows = await database
    .select({ ...getTableColumns(runs), vehicleName: vehicles.name, trace: runTraces.points })
    .from(runs)
    .innerJoin(vehicles, eq(vehicles.id, runs.vehicleId))
    .innerJoin(runTraces, eq(runTraces.runId, runs.id))
    .where(inArray(runs.id, runIds));
  return runIds.flatMap((runId) => rows.filter(({ id }) => id === runId));
}
