import { getTableColumns } from "drizzle-orm";
import type { Database } from "../client";
import { appSettings, type AppSettings } from "../schema";

/** Throws until `seedDatabase` has created the settings row. */
export async function getSettings(database: Database): Promise<AppSettings> {
  const { id, ...settingsColumns } = getTableColumns(appSettings);
  const [settings] = await database.select(settingsColumns).from(appSettings);
  if (!settings) throw new Error("Table app_settings has no row");
  return settings;
}

export async function updateSettings(
  database: Database,
  changes: Partial<AppSettings>,
): Promise<void> {
  await database.update(appSettings).set(changes);
}
