import { eq, sql } from "drizzle-orm";
import { getDirection, isSameRange, type SpeedRange } from "@/timing/speed-range";
import type { Database } from "../client";
import { appSettings, rangePresets, type RangePreset } from "../schema";

export const MAX_PRESET_COUNT = 20;

export function createRangePreset(id: string, range: SpeedRange): RangePreset {
  const { fromSpeed, toSpeed, unit } = range;
  const label = `${fromSpeed}–${toSpeed} ${unit === "kmh" ? "km/h" : "mph"}`;
  return { id, fromSpeed, toSpeed, unit, direction: getDirection(range), label };
}

/** Returns the presets in the order they were added. */
export function listRangePresets(database: Database): Promise<RangePreset[]> {
  return database
    .select()
    .from(rangePresets)
    .orderBy(sql`rowid`);
}

/** Selects the preset for `range`. A new range is saved as `newId` if the preset limit allows. */
export async function activateRange(
  database: Database,
  range: SpeedRange,
  newId: string,
): Promise<void> {
  const presets = await listRangePresets(database);
  const savedPreset = presets.find((preset) => isSameRange(preset, range));
  if (savedPreset) {
    await database.update(appSettings).set({ activeRangeId: savedPreset.id });
  } else if (presets.length < MAX_PRESET_COUNT) {
    await database.batch([
      database.insert(rangePresets).values(createRangePreset(newId, range)),
      database.update(appSettings).set({ activeRangeId: newId }),
    ]);
  }
}

export async function deleteRangePreset(database: Database, id: string): Promise<void> {
  await database.delete(rangePresets).where(eq(rangePresets.id, id));
}
