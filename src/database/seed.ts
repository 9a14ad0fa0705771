import type { BatchItem } from "drizzle-orm/batch";
import { DEFAULT_TIMING_SETTINGS } from "@/timing/timing-settings";
import type { SpeedUnit } from "@/timing/units";
import type { Database } from "./client";
import { createRangePreset } from "./queries/range-presets";
import { appSettings, rangePresets, sensors, vehicles } from "./schema";

export interface SeedOptions {
  regionCode: string | null;
  createId(): string;
}

/** Regions whose road signs are in mph. */
const MPH_REGION_CODES = ["US", "GB", "PR", "GU", "VI", "IM", "JE", "GG", "BS", "BZ", "LR"];

// prettier-ignore
const INITIAL_RANGES: Record<SpeedUnit, [fromSpeed: number, toSpeed: number][]> = {
  kmh: [[0, 100], [80, 120], [100, 200], [100, 0]],
  mph: [[0, 60], [50, 70], [60, 130], [60, 0]],
};

function createSeedStatements(
  database: Database,
  { regionCode, createId }: SeedOptions,
): [BatchItem<"sqlite">, BatchItem<"sqlite">] {
  const unit = MPH_REGION_CODES.includes(regionCode ?? "") ? "mph" : "kmh";
  const presets = INITIAL_RANGES[unit].map(([fromSpeed, toSpeed]) =>
    createRangePreset(createId(), { fromSpeed, toSpeed, unit }),
  );
  return [
    database.insert(rangePresets).values(presets),
    database.insert(appSettings).values({
      id: 1,
      unit,
      language: "system",
      theme: "system",
      ...DEFAULT_TIMING_SETTINGS,
      activeRangeId: presets[0].id,
      isPhoneGpsPreferred: false,
      isSoundEnabled: true,
      isAutoRearmEnabled: false,
      isSafetyNoticeAccepted: false,
    }),
  ];
}

/** Writes the default settings and presets on first launch, and does nothing afterwards. */
export async function seedDatabase(database: Database, options: SeedOptions): Promise<void> {
  if ((await database.$count(appSettings)) > 0) return;
  await database.batch(createSeedStatements(database, options));
}

/** Returns every table to its first-launch state in one transaction. */
export async function resetDatabase(database: Database, options: SeedOptions): Promise<void> {
  await database.batch([
    database.delete(appSettings),
    database.delete(vehicles),
    database.delete(sensors),
    database.delete(rangePresets),
    ...createSeedStatements(database, options),
  ]);
}
