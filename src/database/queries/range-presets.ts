import { eq, sql } from "drizzle-orm";
import { getDirection, type SpeedRange } from "@/timing/speed-range";
import type { Database } from "../client";
import { appSettings, rangePresets, type RangePreset } from "../schema";

export const MAX_PRESET_COUNT = 20;

export function createRangePreset(id: string, range: SpeedRange): RangePreset {
  const label = `${range.fromSpeed}–${range.toSpeed} ${range.unit === "kmh" ? "km/h" : "mph"}`;
  return { id, ...range, direction: getDirection(range), label };
}

/** Returns the presets in the order they were added. */
export function listRangePresets(database: Database): Promise<RangePreset[]> {
  return database
    .select()
    .from(rangePresets)
    .orderBy(sql`rowid`);
}

export async function insertActivePreset(database: Database, preset: RangePreset): Promise<void> {
  await database.batch([
    database.insert(rangePresets).values(preset),
    database.update(appSettings).set({ activeRangeId: preset.id }),
  ]);
}

export async function deleteRangePreset(database: Database, id: string): Promise<void> {
  await database.delete(rangePresets).where(eq(rangePresets.id, id));
}
