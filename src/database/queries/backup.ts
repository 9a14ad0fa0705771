import { getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../client";
import {
  appSettings,
  rangePresets,
  runs,
  vehicles,
  type AppSettings,
  type RangePreset,
  type Vehicle,
} from "../schema";

/** Everything in a backup except the runs. It is small enough to hold in memory. */
export interface Catalog {
  vehicles: Vehicle[];
  presets: RangePreset[];
  settings: AppSettings;
}

export interface Snapshot extends Catalog {
  /** Oldest first. */
  runIds: string[];
}

/** Reads in one transaction, so every id that a row refers to is in the snapshot. */
export async function getSnapshot(database: Database): Promise<Snapshot> {
  const { id, ...settingsColumns } = getTableColumns(appSettings);
  const insertionOrder = sql`rowid`;
  const [vehicleRows, presets, [settings], runRows] = await database.batch([
    database.select().from(vehicles).orderBy(insertionOrder),
    database.select().from(rangePresets).orderBy(insertionOrder),
    database.select(settingsColumns).from(appSettings),
    database.select({ id: runs.id }).from(runs).orderBy(runs.startedAt, runs.id),
  ]);
  return { vehicles: vehicleRows, presets, settings, runIds: runRows.map((run) => run.id) };
}

/** Adds the vehicles and replaces the presets and settings, in one transaction. */
export async function replaceCatalog(database: Database, catalog: Catalog): Promise<void> {
  await database.batch([
    database.delete(rangePresets),
    ...catalog.presets.map((preset) => database.insert(rangePresets).values(preset)),
    ...catalog.vehicles.map((vehicle) => database.insert(vehicles).values(vehicle)),
    database.update(appSettings).set(catalog.settings),
  ]);
}

/** Adds the vehicles and presets in one transaction. */
export async function extendCatalog(
  database: Database,
  additions: Omit<Catalog, "settings">,
): Promise<void> {
  const [firstInsert, ...otherInserts] = [
    ...additions.presets.map((preset) => database.insert(rangePresets).values(preset)),
    ...additions.vehicles.map((vehicle) => database.insert(vehicles).values(vehicle)),
  ];
  if (firstInsert) await database.batch([firstInsert, ...otherInserts]);
}
