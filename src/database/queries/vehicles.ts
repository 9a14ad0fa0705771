import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../client";
import { appSettings, runGroups, vehicles, type Vehicle } from "../schema";

export interface VehicleWithRunCount extends Vehicle {
  runCount: number;
}

export function listVehicles(database: Database): Promise<VehicleWithRunCount[]> {
  return database
    .select({
      ...getTableColumns(vehicles),
      runCount: sql<number>`coalesce(sum(${runGroups.runCount}), 0)`,
    })
    .from(vehicles)
    .leftJoin(runGroups, eq(runGroups.vehicleId, vehicles.id))
    .groupBy(vehicles.id)
    .orderBy(vehicles.createdAt);
}

export async function insertActiveVehicle(database: Database, vehicle: Vehicle): Promise<void> {
  await database.batch([
    database.insert(vehicles).values(vehicle),
    database.update(appSettings).set({ activeVehicleId: vehicle.id }),
  ]);
}

export async function updateVehicle(
  database: Database,
  id: string,
  changes: Partial<Vehicle>,
): Promise<void> {
  await database.update(vehicles).set(changes).where(eq(vehicles.id, id));
}

/** Deletes the vehicle with its runs and their samples. */
export async function deleteVehicle(database: Database, id: string): Promise<void> {
  await database.delete(vehicles).where(eq(vehicles.id, id));
}
