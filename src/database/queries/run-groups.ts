import { eq } from "drizzle-orm";
import type { SpeedRange } from "@/timing/speed-range";
import type { Database } from "../client";
import { runGroups, runs, type Run } from "../schema";

/** The runs of one vehicle, range and rollout. */
export interface RunGroup extends SpeedRange {
  vehicleId: string;
  rolloutFt: number;
  runCount: number;
  /** Null when every run is aborted, or flagged for too few samples or wheel slip. */
  bestRun: Pick<Run, "id" | "durationMs" | "uncertaintyMs"> | null;
}

export function listRunGroups(database: Database): Promise<RunGroup[]> {
  const { vehicleId, fromSpeed, toSpeed, unit, rolloutFt, runCount } = runGroups;
  const bestRun = { id: runs.id, durationMs: runs.durationMs, uncertaintyMs: runs.uncertaintyMs };
  return database
    .select({ vehicleId, fromSpeed, toSpeed, unit, rolloutFt, runCount, bestRun })
    .from(runGroups)
    .leftJoin(runs, eq(runs.id, runGroups.bestRunId))
    .orderBy(unit, fromSpeed, toSpeed);
}
