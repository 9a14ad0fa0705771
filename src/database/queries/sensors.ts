import { eq, sql } from "drizzle-orm";
import type { Database } from "../client";
import { sensors, type Sensor } from "../schema";

/** Returns the sensors in the order they were paired. */
export function listSensors(database: Database): Promise<Sensor[]> {
  return database
    .select()
    .from(sensors)
    .orderBy(sql`rowid`);
}

export async function insertSensor(database: Database, sensor: Sensor): Promise<void> {
  await database.insert(sensors).values(sensor);
}

export async function updateSensor(
  database: Database,
  id: string,
  changes: Partial<Pick<Sensor, "kind" | "lastConnectedAt">>,
): Promise<void> {
  await database.update(sensors).set(changes).where(eq(sensors.id, id));
}

/** Marks one sensor as preferred, or none if `id` is null, and unmarks all others. */
export async function setPreferredSensor(database: Database, id: string | null): Promise<void> {
  await database.update(sensors).set({ preferred: sql`${sensors.id} IS ${id}` });
}

/** Also deletes the sensor's NTRIP settings, but not the password in the secure store. */
export async function deleteSensor(database: Database, id: string): Promise<void> {
  await database.delete(sensors).where(eq(sensors.id, id));
}
