import { and, eq, exists, isNotNull, type SQL } from "drizzle-orm";
import type { Database } from "../client";
import { runs, samples, vehicles, type Run, type Vehicle } from "../schema";
import { createIdCondition } from "./runs";

export interface SelectedRun extends Pick<
  Run,
  "id" | "name" | "startedAt" | "fromSpeed" | "toSpeed" | "unit"
> {
  vehicle: Vehicle;
  vehicleName: string;
  hasPositions: boolean;
}

function matchRunsWithPositions(database: Database): SQL {
  return exists(
    database
      .select({ runId: samples.runId })
      .from(samples)
      .where(and(eq(samples.runId, runs.id), isNotNull(samples.lat), isNotNull(samples.lon))),
  );
}

export async function countRunsWithPositions(
  database: Database,
  runIds: string[],
): Promise<number> {
  return database.$count(runs, and(createIdCondition(runIds), matchRunsWithPositions(database)));
}

/** Returns the runs that exist, in the order of `runIds`, without their samples. */
export async function listSelectedRuns(
  database: Database,
  runIds: string[],
): Promise<SelectedRun[]> {
  const { id, vehicleId, name, startedAt, fromSpeed, toSpeed, unit } = runs;
  const hasPositions = matchRunsWithPositions(database).mapWith(Boolean);
  const [vehicleRows, runRows] = await database.batch([
    database.select().from(vehicles),
    database
      .select({ id, vehicleId, name, startedAt, fromSpeed, toSpeed, unit, hasPositions })
      .from(runs)
      .where(createIdCondition(runIds)),
  ]);
  const vehiclesById = new Map(vehicleRows.map((vehicle) => [vehicle.id, vehicle]));
  const runsById = new Map(runRows.map((run) => [run.id, run]));
  return runIds.flatMap((runId) => {
    const run = runsById.get(runId);
    const vehicle = run && vehiclesById.get(run.vehicleId);
    return run && vehicle ? [{ ...run, vehicle, vehicleName: vehicle.name }] : [];
  });
}
